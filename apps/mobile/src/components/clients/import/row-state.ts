import type { ImportRow } from '@suindara/shared/schemas/client-import';

export const IMPORT_ROW_STATES = ['ready', 'error', 'duplicate'] as const;
export type ImportRowState = (typeof IMPORT_ROW_STATES)[number];

export function getRowState({ errors, duplicateOf }: ImportRow): ImportRowState {
  if (errors.length > 0) return 'error';
  return duplicateOf ? 'duplicate' : 'ready';
}
