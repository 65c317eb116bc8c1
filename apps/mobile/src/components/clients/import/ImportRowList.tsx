import { type ReactElement, type ReactNode, useState } from 'react';

import type { ImportProblem, ImportRow } from '@suindara/shared/schemas/client-import';

import { useRow } from '../../../hooks/useRow';
import { useTranslation } from '../../../hooks/useTranslation';
import { ChoiceChips } from '../../common/ChoiceChips';
import { EmptyState } from '../../common/EmptyState';
import { List } from '../../common/List';
import { ListRow } from '../../common/ListRow';
import { Text } from '../../common/Text';
import { getRowState, IMPORT_ROW_STATES, type ImportRowState } from './row-state';

const ROW_APPEARANCE = {
  ready: { icon: 'check', tone: 'success' },
  duplicate: { icon: 'content-duplicate', tone: 'neutral' },
  error: { icon: 'alert-circle-outline', tone: 'error' },
} as const;

type RowFilter = ImportRowState | 'all' | 'warning';

function filterRows(rows: readonly ImportRow[], filter: RowFilter): readonly ImportRow[] {
  if (filter === 'all') return rows;
  return rows.filter((row) =>
    filter === 'warning' ? row.warnings.length > 0 : getRowState(row) === filter,
  );
}

interface ImportRowListProps {
  rows: readonly ImportRow[];
  /** Scrolls above the filter. */
  header: ReactNode;
}

export function ImportRowList({ rows, header }: ImportRowListProps): ReactElement {
  const { t } = useTranslation('clients');
  const [filter, setFilter] = useState<RowFilter>('all');
  const options = (['all', ...IMPORT_ROW_STATES, 'warning'] as const)
    .map((value) => ({ value, count: filterRows(rows, value).length }))
    .filter(({ value, count }) => count > 0 || value === filter)
    .map(({ value, count }) => ({ value, label: t(`import.filters.${value}`, { count }) }));

  return (
    <List
      data={filterRows(rows, filter)}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item }) => <ImportRowItem row={item} />}
      header={
        <>
          {header}
          <ChoiceChips
            isScrollable
            label={t('import.rows')}
            options={options}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      emptyState={<EmptyState icon="table-off" title={t('import.noRows')} />}
    />
  );
}

function ImportRowItem({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation('clients');
  const { rowNumber, client, duplicateOf } = row;
  const duplicateRowNumber = duplicateOf?.split('row:')[1];
  const storedClient = useRow('clients', duplicateOf);
  const details = [
    t('import.rowNumber', { rowNumber }),
    client.document,
    client.phone,
    client.address,
  ];

  function renderProblems(problems: ImportProblem[], color: 'error' | 'warning'): ReactElement[] {
    return problems.map(({ field, code }) => (
      <Text key={`${field}:${code}`} variant="small" color={color}>
        {t(`import.problems.${code}`, { field: t(`fields.${field}`) })}
      </Text>
    ));
  }

  return (
    <ListRow
      {...ROW_APPEARANCE[getRowState(row)]}
      title={client.name || t('import.noName')}
      description={details.filter(Boolean).join(' · ')}
    >
      {renderProblems(row.errors, 'error')}
      {renderProblems(row.warnings, 'warning')}
      {duplicateOf && (
        <Text variant="small">
          {duplicateRowNumber
            ? t('import.duplicateRow', { rowNumber: duplicateRowNumber })
            : t('import.duplicateClient', { name: (storedClient ?? client).name })}
        </Text>
      )}
    </ListRow>
  );
}
