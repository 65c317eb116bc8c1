import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { normalizeSearchText } from '@suindara/shared/formats/search-text';

import { useRows } from '../../hooks/useRows';
import { useTranslation } from '../../hooks/useTranslation';
import { TextField } from '../common/form/TextField';
import type { CatalogTable } from './catalog-types';

interface CatalogNameFieldProps {
  table: CatalogTable;
  rowId?: string;
}

/** A repeated name only warns, because two products may share a brand name. */
export function CatalogNameField({ table, rowId }: CatalogNameFieldProps): ReactElement {
  const { t } = useTranslation('catalogs');
  const rows = useRows(table);
  // Read once, so that a new row is not compared with itself between its save and the close.
  const [otherNames] = useState(
    () =>
      new Set(rows.filter(({ id }) => id !== rowId).map((row) => normalizeSearchText(row.name))),
  );
  const name = useWatch<{ name: string }, 'name'>({ name: 'name' });

  return (
    <TextField
      name="name"
      label={t('name')}
      warning={otherNames.has(normalizeSearchText(name)) && t('duplicateName')}
    />
  );
}
