import { createOrder, SCHEDULE_DEFAULTS } from '../src/rules/create-order';
import { buildMediaKey } from '../src/schemas/media';
import type {
  EquipmentInstall,
  OrderPest,
  Photo,
  ProductApplication,
} from '../src/schemas/order-children';
import type { CorrectedValues, OrderCorrection } from '../src/schemas/order-correction';
import type { CompletionSnapshot, IssuerSnapshot } from '../src/schemas/order-snapshots';
import type { CompletedOrder } from '../src/schemas/service-order';

/** 22:30 on 10 March 2026 in São Paulo, which is already 11 March in UTC. */
const FINISHED_AT = '2026-03-11T01:30:00.000Z';

let lastIdNumber = 0;

export function createId() {
  lastIdNumber += 1;
  return `00000000-0000-4000-8000-${String(lastIdNumber).padStart(12, '0')}`;
}

const ORDER_ID = createId();

function createMetadata() {
  return { id: createId(), orderId: ORDER_ID, updatedAt: FINISHED_AT };
}

const PESTS = [
  ['Barata-francesinha', 'Blattella germanica', 90],
  ['Ratazana', 'Rattus norvegicus', 30],
  ['Cupim-subterrâneo', 'Coptotermes gestroi', 365],
] as const;

const PRODUCTS = [
  ['Deltamax 25 CE', 'Deltametrina', 'Piretroide', 'Tratamento sintomático', '25 g/L', '10 ml/L'],
  ['Ratibloc', 'Brodifacoum', 'Cumarínico', 'Vitamina K1', '0,005%', 'Pronto para uso'],
  [
    'Termisol 80',
    'Fipronil',
    'Fenilpirazol',
    'Tratamento sintomático',
    '800 g/kg',
    '1 sachê por bomba',
  ],
] as const;

export const ISSUER: IssuerSnapshot = {
  name: 'Ipê Controle de Pragas',
  legalName: 'Ipê Serviços Ambientais Ltda.',
  taxId: '11222333000181',
  address: 'Rua das Figueiras, 480, Jardim, Santo André – SP, 09080-300',
  phone: '(11) 4438-1200',
  license: 'CEVS 354780901-812',
  licenseExpiryDate: '2026-11-30',
  environmentalLicense: 'LO 16009421',
  environmentalLicenseExpiryDate: '2027-05-15',
  poisonCenterPhone: '0800 722 6001',
  techManagerName: 'Helena Prado Figueiredo',
  techManagerRegistry: 'CRBio 054321/01-D',
  representativeName: 'Marcos Tavares',
  repSignaturePath: buildMediaKey('signatures', createId()),
  techSignaturePath: buildMediaKey('signatures', createId()),
  logoPath: buildMediaKey('logos', createId()),
  timeZone: 'America/Sao_Paulo',
  documentLocale: 'pt-BR',
};

export function buildProductApplication(index: number): ProductApplication {
  const [name, activeIngredient, chemicalGroup, antidote, concentration, dilution] =
    PRODUCTS[index % PRODUCTS.length]!;
  return {
    ...createMetadata(),
    productId: createId(),
    productSnapshot: {
      name: index < PRODUCTS.length ? name : `${name} ${index}`,
      activeIngredient,
      registrationNumber: `3.0000.${String(index + 1).padStart(4, '0')}.001-9`,
      chemicalGroup,
      antidote,
      concentration,
    },
    quantity: '2.5',
    unit: 'L',
    dilution,
    appliedConcentration: null,
    batch: `LT${2600 + index}`,
    batchExpiry: '08/2027',
    area: 'Cozinha e depósito',
  };
}

export function buildEquipmentInstall(fields: Partial<EquipmentInstall> = {}): EquipmentInstall {
  return {
    ...createMetadata(),
    equipmentTypeId: createId(),
    equipmentSnapshot: { name: 'Porta-isca', valueLabel: 'Isca', category: 'pest_control' },
    quantity: 1,
    location: 'Doca de recebimento',
    value: 'Consumo parcial',
    stationId: null,
    stationNumber: null,
    activity: null,
    ...fields,
  };
}

export const TANK = buildEquipmentInstall({
  equipmentSnapshot: { name: 'Reservatório', valueLabel: 'Cloro residual', category: 'cleaning' },
  location: 'Cobertura, 5000 L',
  value: '1,5 mg/L',
});

export function buildPhoto(caption: string | null): Photo {
  return { ...createMetadata(), caption, remoteKey: null };
}

export function buildCorrection(reason: string, values: CorrectedValues): OrderCorrection {
  const updatedAt = '2026-03-12T12:15:00.000Z';
  return { ...createMetadata(), updatedAt, memberName: 'Ana Ribeiro', reason, values };
}

export type OrderOverrides = Partial<Omit<CompletedOrder, `${string}Snapshot`>> & {
  completionSnapshot?: Partial<CompletionSnapshot>;
  issuerSnapshot?: Partial<IssuerSnapshot>;
};

/** A pest control visit with 3 pests, 3 products and every item of article 19. */
export function buildCompletedOrder(overrides: OrderOverrides = {}): CompletedOrder {
  const address = 'Av. Dom Pedro II, 1250, Campestre, Santo André – SP';
  const order = createOrder(
    {
      id: ORDER_ID,
      companyId: createId(),
      documentCode: '7K3M9QXT2B8HWD4N',
      temporaryNumber: 'T-3',
    },
    {
      ...SCHEDULE_DEFAULTS,
      clientId: createId(),
      address,
      technicianId: createId(),
      scheduledDate: '2026-03-02',
      scheduledTime: '21:00',
      serviceTypeIds: [],
    },
    FINISHED_AT,
  );
  const imagePath = buildMediaKey('signatures', createId());
  return {
    ...order,
    number: 128,
    status: 'completed',
    startedAt: '2026-03-11T00:05:00.000Z',
    finishedAt: FINISHED_AT,
    clientInstructions: [
      'Mantenha pessoas e animais fora do local por 6 horas; crianças, gestantes, idosos e alérgicos, por 24 horas. Ventile o ambiente antes de retornar e lave os utensílios expostos.',
      'Não mova nem abra os porta-iscas. Recolha roedores mortos com luvas e avise a empresa.',
    ].join('\n'),
    orderPests: PESTS.map(([pestName, scientificName, warrantyDays]): OrderPest => ({
      ...createMetadata(),
      pestId: createId(),
      pestName,
      scientificName,
      warrantyDays,
    })),
    productApplications: PRODUCTS.map((_, index) => buildProductApplication(index)),
    signatures: [
      { ...createMetadata(), signerName: 'João Batista', imagePath, signedAt: FINISHED_AT },
    ],
    ...overrides,
    completionSnapshot: {
      clientName: 'Padaria Central',
      clientDocument: '45723174000110',
      address,
      serviceNames: ['Desinsetização', 'Desratização', 'Descupinização'],
      serviceCategories: ['pest_control'],
      cleaningIntervalMonths: null,
      teamNames: ['Carlos Mendes', 'Rita Souza'],
      ...overrides.completionSnapshot,
    },
    issuerSnapshot: { ...ISSUER, ...overrides.issuerSnapshot },
  };
}
