import { MAX_IMPORT_ROWS } from '@suindara/shared/schemas/client-import';

import { AppError } from '../../errors/app-error';

export const MAX_IMPORT_COLUMNS = 200;
/** A reader stops here. The margin is for title, header, totals and empty rows. */
export const MAX_SHEET_ROWS = 2 * MAX_IMPORT_ROWS;

export function createRowLimitError(): AppError {
  return new AppError(
    'import_too_many_rows',
    `row count exceeds MAX_IMPORT_ROWS (${MAX_IMPORT_ROWS})`,
  );
}
