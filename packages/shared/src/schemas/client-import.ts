import type { ClientFields } from './client';

export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

export const IMPORT_FIELDS = [
  'name',
  'lastName',
  'document',
  'areaCode',
  'phone',
  'email',
  'address',
  'streetNumber',
  'complement',
  'district',
  'city',
  'state',
  'postalCode',
  'accessNotes',
  'contactName',
  'notes',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export interface ImportColumn {
  index: number;
  header: string;
  /** Null when the column is not imported. */
  field: ImportField | null;
  sampleValue: string;
}

export interface ImportProblem {
  field: keyof ClientFields;
  code:
    | 'required'
    | 'too_long'
    | 'missing_street'
    | 'invalid_email'
    | 'invalid_check_digits'
    | 'digits_lost';
  message: string;
}

export interface ImportRow {
  /** The row's number in the spreadsheet, counted from 1. */
  rowNumber: number;
  client: ClientFields;
  errors: ImportProblem[];
  warnings: ImportProblem[];
  /** The id of the stored client, or `row:<rowNumber>` for an earlier row of the file. */
  duplicateOf: string | null;
}

export interface ImportPreview {
  columns: ImportColumn[];
  rows: ImportRow[];
}
