import type { z } from 'zod';

import { isValidTaxId } from '@suindara/shared/formats/tax-id';
import { type ClientFields, clientFieldsSchema } from '@suindara/shared/schemas/client';
import type { ImportField, ImportProblem, ImportRow } from '@suindara/shared/schemas/client-import';
import { emailSchema } from '@suindara/shared/schemas/fields';

import {
  AREA_CODE,
  cleanCell,
  hasLostDigits,
  restoreInteger,
  restorePhone,
  restorePostalCode,
  restoreTaxId,
} from './cell-values';

/** Some systems keep "Rua" and "das Flores" in two columns, which no comma should separate. */
const STREET_TYPE_COLUMN = /^((r|rua|av|avenida|al|alameda|travessa|praça|estrada|rodovia)\.?),/i;

/** Several columns can map to one field, such as "Telefone" and "Celular". */
type ValuesByField = Partial<Record<ImportField, string[]>>;

/** A "Contato" column holds a person in some offices and a phone number or an e-mail in others. */
function resolveField(mappedField: ImportField, value: string): ImportField {
  if (mappedField === 'areaCode' && !AREA_CODE.test(value)) return 'phone';
  if (mappedField !== 'contactName') return mappedField;
  if (value.includes('@')) return 'email';
  return /\p{L}/u.test(value) ? mappedField : 'phone';
}

function groupValues(
  cells: readonly string[],
  mapping: readonly (ImportField | null)[],
): ValuesByField {
  const values: ValuesByField = {};
  mapping.forEach((mappedField, index) => {
    const value = mappedField && cleanCell(cells[index] ?? '');
    if (!value) return;
    const field = resolveField(mappedField, value);
    const line =
      field === 'notes' ? value : value.replace(/,?\s*\n\s*/g, field === 'name' ? ' ' : ', ');
    const text = field === 'phone' ? restorePhone(line, values.areaCode?.at(-1)) : line;
    values[field] = [...new Set([...(values[field] ?? []), text])];
  });
  return values;
}

function joinParts(separator: string, ...parts: (string | string[] | undefined)[]): string {
  return parts.flat().filter(Boolean).join(separator);
}

/** "Rua das Flores, 120, sala 3 - Centro, Campinas - SP, 13010-000" */
function buildAddress(values: ValuesByField): string {
  const street = joinParts(
    ', ',
    values.address,
    values.streetNumber?.map(restoreInteger),
    values.complement,
  ).replace(STREET_TYPE_COLUMN, '$1');
  return joinParts(
    ', ',
    joinParts(' - ', street, values.district),
    joinParts(' - ', values.city, values.state),
    values.postalCode?.map(restorePostalCode),
  );
}

function findEmail(text: string): string | null {
  const addresses = text
    .split(/[\s,;/<>]+|mailto:/i)
    .map((part) => emailSchema.safeParse(part).data);
  return addresses.find(Boolean) ?? null;
}

function describeIssue(issue: z.core.$ZodIssue): ImportProblem {
  const field = issue.path[0] as keyof ClientFields;
  return issue.code === 'too_big'
    ? { field, code: 'too_long', message: `${field} exceeds ${issue.maximum} characters` }
    : { field, code: 'required', message: `${field} is required` };
}

/** Builds the client of one row. A value that fits no field is kept in the client's notes. */
export function parseClientRow(
  cells: readonly string[],
  mapping: readonly (ImportField | null)[],
): Pick<ImportRow, 'client' | 'errors' | 'warnings'> {
  const values = groupValues(cells, mapping);
  const [name = '', ...otherNames] = values.name ?? [];
  const [document = null, ...otherDocuments] = values.document?.map(restoreTaxId) ?? [];
  const emailText = joinParts(', ', values.email);
  const email = emailText ? findEmail(emailText) : null;
  const otherEmailText = emailText.toLowerCase() === email ? undefined : emailText;

  const client: ClientFields = {
    name: joinParts(' ', name, values.lastName),
    document,
    phone: joinParts(' / ', values.phone) || null,
    email,
    address: buildAddress(values),
    accessNotes: joinParts('\n', values.accessNotes) || null,
    notes: joinParts('\n', values.notes, otherNames, otherDocuments, otherEmailText) || null,
    contacts: (values.contactName ?? []).map((contactName) => ({
      name: contactName,
      jobTitle: null,
      phone: null,
      email: null,
    })),
  };

  const errors = clientFieldsSchema.safeParse(client).error?.issues.map(describeIssue) ?? [];
  for (const field of ['document', 'phone'] as const) {
    if (values[field]?.map(restoreInteger).some(hasLostDigits)) {
      errors.push({
        field,
        code: 'digits_lost',
        message: `${field} is rounded to scientific notation`,
      });
    }
  }
  const warnings: ImportProblem[] = [];
  if (document && !isValidTaxId(document) && !hasLostDigits(document)) {
    warnings.push({
      field: 'document',
      code: 'invalid_check_digits',
      message: 'document is not a valid CPF or CNPJ',
    });
  }
  if (client.address && !values.address) {
    warnings.push({ field: 'address', code: 'missing_street', message: 'address has no street' });
  }
  if (emailText && !email) {
    warnings.push({
      field: 'email',
      code: 'invalid_email',
      message: 'email is invalid and was moved to notes',
    });
  }
  return { client, errors, warnings };
}
