import { getEquipmentSuggestions } from '@suindara/shared/rules/templates/equipment-suggestions';
import type { ProductApplication } from '@suindara/shared/schemas/order-children';

const SYMPTOMATIC_TREATMENT = 'Tratamento sintomático';

/** Search words that identify the pre-filled services. */
export const SERVICE_QUERIES = {
  insects: 'desinsetização',
  rodents: 'desratização',
  termites: 'descupinização',
  scorpions: 'escorpiões',
  monitoring: 'monitoramento',
  waterTank: 'caixa água',
};
export type ServiceKey = keyof typeof SERVICE_QUERIES;

/** Search words that identify the pre-filled pests. */
export const PEST_QUERIES = {
  americanCockroach: 'barata esgoto',
  germanCockroach: 'barata francesinha',
  ant: 'formiga',
  brownRat: 'ratazana',
  roofRat: 'rato telhado',
  termite: 'cupim subterrâneo',
  scorpion: 'escorpião',
};
export type PestKey = keyof typeof PEST_QUERIES;

// Brand names and registration numbers are fictitious.
export const DEMO_PRODUCTS = {
  deltamethrin: {
    name: 'Deltrina 25 CE',
    activeIngredient: 'Deltametrina',
    registrationNumber: '3.0000.0001.001-0',
    chemicalGroup: 'Piretroide',
    antidote: SYMPTOMATIC_TREATMENT,
    concentration: '25 g/L',
  },
  fipronil: {
    name: 'Terrafip 25 CE',
    activeIngredient: 'Fipronil',
    registrationNumber: '3.0000.0002.001-0',
    chemicalGroup: 'Fenilpirazol',
    antidote: SYMPTOMATIC_TREATMENT,
    concentration: '25 g/L',
  },
  imidacloprid: {
    name: 'Frestagel',
    activeIngredient: 'Imidacloprido',
    registrationNumber: '3.0000.0003.001-0',
    chemicalGroup: 'Neonicotinoide',
    antidote: SYMPTOMATIC_TREATMENT,
    concentration: '2,15%',
  },
  brodifacoum: {
    name: 'Rodebloc Parafinado',
    activeIngredient: 'Brodifacoum',
    registrationNumber: '3.0000.0004.001-0',
    chemicalGroup: 'Cumarínico',
    antidote: 'Vitamina K1',
    concentration: '0,005%',
  },
  propoxur: {
    name: 'Propomax 200 CE',
    activeIngredient: 'Propoxur',
    registrationNumber: '3.0000.0005.001-0',
    chemicalGroup: 'Carbamato',
    antidote: 'Atropina',
    concentration: '200 g/L',
  },
  hypochlorite: {
    name: 'Clorlímpido 2,5',
    activeIngredient: 'Hipoclorito de sódio',
    registrationNumber: '3.0000.0006.001-0',
    chemicalGroup: 'Composto clorado inorgânico',
    antidote: SYMPTOMATIC_TREATMENT,
    concentration: '2,5%',
  },
} satisfies Record<string, ProductApplication['productSnapshot']>;
export type ProductKey = keyof typeof DEMO_PRODUCTS;

export const DEMO_EQUIPMENT_TYPES = getEquipmentSuggestions('pt-BR');
export type EquipmentKey = keyof typeof DEMO_EQUIPMENT_TYPES;
