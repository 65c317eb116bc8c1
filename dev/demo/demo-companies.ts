import { addDays } from '@suindara/shared/formats/calendar-date';
import type { CompanyFields } from '@suindara/shared/schemas/company';

export const DEMO_TIME_ZONE = 'America/Sao_Paulo';

export const DEMO_COMPANIES = {
  main: {
    name: 'Ipê Controle de Pragas',
    legalName: 'Ipê Controle de Pragas Urbanas Ltda.',
    taxId: '99.120.345/0001-46',
    address: 'Rua dos Jacarandás, 245 – Vila Nova, Campinas/SP',
    phone: '(19) 5550-0100',
    license: 'CEVS 000000001-812-000001-1-0',
    environmentalLicense: 'LO 00000001',
    techManagerName: 'Helena Vasconcelos',
    techManagerRegistry: 'CRBio 000001/01-D',
    representativeName: 'Marina Albuquerque',
  },
  /** Has no technical manager signature, so its certificates are blocked. */
  second: {
    name: 'Dedetizadora Vale Verde',
    legalName: 'Vale Verde Serviços de Imunização Ltda.',
    taxId: '99.765.098/0001-35',
    address: 'Av. das Videiras, 1130 – Centro, Vinhedo/SP',
    phone: '(19) 5550-0200',
    license: 'CEVS 000000002-812-000002-1-0',
    environmentalLicense: 'LO 00000002',
    techManagerName: 'Ricardo Amaral',
    techManagerRegistry: 'CRQ-IV 00000002',
    representativeName: 'Paulo Siqueira',
  },
} satisfies Record<string, Partial<CompanyFields>>;
export type CompanyKey = keyof typeof DEMO_COMPANIES;

/** The second company's sanitary license is close enough to expiry to raise the warning. */
export function buildLicenseExpiryDates(
  companyKey: CompanyKey,
  today: string,
): Pick<CompanyFields, 'licenseExpiryDate' | 'environmentalLicenseExpiryDate'> {
  return {
    licenseExpiryDate: addDays(today, companyKey === 'main' ? 240 : 21),
    environmentalLicenseExpiryDate: addDays(today, 520),
  };
}
