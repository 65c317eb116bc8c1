import { cnpj, cpf } from 'cpf-cnpj-validator';

/** Upper case without punctuation. A CNPJ may contain letters. */
export function normalizeTaxId(text: string): string {
  return text.toUpperCase().replace(/[^0-9A-Z]/g, '');
}

function findValidator(taxId: string): typeof cpf | typeof cnpj | undefined {
  if (/^\d{11}$/.test(taxId)) return cpf;
  return /^[0-9A-Z]{12}\d{2}$/.test(taxId) ? cnpj : undefined;
}

/** True for a CPF or CNPJ with correct check digits. */
export function isValidTaxId(text: string): boolean {
  const taxId = normalizeTaxId(text);
  return findValidator(taxId)?.isValid(taxId) ?? false;
}

/** Applies the CPF or CNPJ mask; text of any other shape is returned as typed. */
export function formatTaxId(text: string): string {
  const taxId = normalizeTaxId(text);
  return findValidator(taxId)?.format(taxId) ?? text;
}
