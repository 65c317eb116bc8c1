import type { QuantityUnit } from '@suindara/shared/schemas/order-children';

import type { EquipmentKey, PestKey, ProductKey, ServiceKey } from './demo-catalog';

interface Application {
  product: ProductKey;
  quantity: string;
  unit: QuantityUnit;
  dilution: string;
  appliedConcentration: string;
  batch: string;
  area: string;
}

interface Treatment {
  services: ServiceKey[];
  pests: PestKey[];
  warrantyDays: number;
  applications: Application[];
  equipment: { type: EquipmentKey; quantity: number; location: string; value: string }[];
}

const READY_TO_USE = 'Pronto para uso';

const RESIDUAL_SPRAY: Application = {
  product: 'deltamethrin',
  quantity: '50',
  unit: 'ml',
  dilution: '10 ml/L',
  appliedConcentration: '0,025%',
  batch: 'DT-4417',
  area: 'Ralos, rodapés e área externa',
};

const GEL_BAIT: Application = {
  product: 'imidacloprid',
  quantity: '12',
  unit: 'g',
  dilution: READY_TO_USE,
  appliedConcentration: '2,15%',
  batch: 'FG-0932',
  area: 'Cozinha e copa',
};

const BLOCK_BAIT: Application = {
  product: 'brodifacoum',
  quantity: '120',
  unit: 'g',
  dilution: READY_TO_USE,
  appliedConcentration: '0,005%',
  batch: 'RB-2208',
  area: 'Perímetro externo',
};

const TREATMENTS = {
  insects: {
    services: ['insects'],
    pests: ['germanCockroach', 'ant'],
    warrantyDays: 90,
    applications: [RESIDUAL_SPRAY, GEL_BAIT],
    equipment: [],
  },
  rodents: {
    services: ['rodents'],
    pests: ['brownRat', 'roofRat'],
    warrantyDays: 60,
    applications: [BLOCK_BAIT],
    equipment: [{ type: 'baitStation', quantity: 6, location: 'Área externa', value: 'Intacta' }],
  },
  insectsAndRodents: {
    services: ['insects', 'rodents'],
    pests: ['germanCockroach', 'americanCockroach', 'roofRat'],
    warrantyDays: 90,
    applications: [RESIDUAL_SPRAY, GEL_BAIT, BLOCK_BAIT],
    equipment: [
      { type: 'baitStation', quantity: 4, location: 'Área externa', value: 'Consumo parcial' },
      { type: 'glueBoard', quantity: 3, location: 'Estoque', value: '5' },
      { type: 'lightTrap', quantity: 1, location: 'Entrada de serviço', value: '14' },
    ],
  },
  termites: {
    services: ['termites'],
    pests: ['termite'],
    warrantyDays: 365,
    applications: [
      {
        product: 'fipronil',
        quantity: '1.2',
        unit: 'L',
        dilution: '15 ml/L',
        appliedConcentration: '0,0375%',
        batch: 'TF-1175',
        area: 'Barreira no solo e batentes',
      },
    ],
    equipment: [],
  },
  scorpions: {
    services: ['scorpions'],
    pests: ['scorpion', 'americanCockroach'],
    warrantyDays: 60,
    applications: [
      {
        product: 'propoxur',
        quantity: '250',
        unit: 'ml',
        dilution: '50 ml/L',
        appliedConcentration: '1%',
        batch: 'PM-3051',
        area: 'Caixas de passagem e jardim',
      },
    ],
    equipment: [],
  },
  /** The station readings are added per visit. */
  monitoring: {
    services: ['monitoring'],
    pests: ['brownRat', 'americanCockroach'],
    warrantyDays: 45,
    applications: [BLOCK_BAIT, { ...RESIDUAL_SPRAY, area: 'Docas e galerias' }],
    equipment: [],
  },
  waterTank: {
    services: ['waterTank'],
    pests: [],
    warrantyDays: 0,
    applications: [
      {
        product: 'hypochlorite',
        quantity: '2',
        unit: 'L',
        dilution: '8 ml/L',
        appliedConcentration: '0,02%',
        batch: 'CL-7740',
        area: 'Paredes, fundo e tampa',
      },
    ],
    equipment: [
      { type: 'waterTank', quantity: 1, location: 'Superior', value: '5.000 L · 0,8 mg/L' },
      { type: 'waterTank', quantity: 1, location: 'Cisterna', value: '15.000 L · 1,0 mg/L' },
    ],
  },
} satisfies Record<string, Treatment>;

export type TreatmentKey = keyof typeof TREATMENTS;
export const DEMO_TREATMENTS: Record<TreatmentKey, Treatment> = TREATMENTS;
