import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
} from '@suindara/shared/schemas/client-import';

import { ListRow } from '../../common/ListRow';
import { OptionSheet } from '../../common/OptionSheet';
import { RowGroup } from '../../common/RowGroup';
import { Section } from '../../common/Section';
import { Tag } from '../../common/Tag';

const COLUMN_TARGETS = [...IMPORT_FIELDS, 'ignored'] as const;

interface ColumnMappingProps {
  columns: readonly ImportColumn[];
  onChange: (mapping: (ImportField | null)[]) => unknown;
}

export function ColumnMapping({ columns, onChange }: ColumnMappingProps): ReactElement {
  const { t } = useTranslation('clients');
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);

  function getColumnName({ header, index }: ImportColumn): string {
    return header || t('import.columnNumber', { number: index + 1 });
  }

  function changeTarget(target: (typeof COLUMN_TARGETS)[number]): void {
    const field = target === 'ignored' ? null : target;
    onChange(columns.map((column) => (column === editedColumn ? field : column.field)));
  }

  return (
    <Section title={t('import.columns')} description={t('import.columnsHint')}>
      <RowGroup>
        {columns.map((column) => (
          <ListRow
            key={column.index}
            title={getColumnName(column)}
            description={column.sampleValue || null}
            trailing={
              <Tag
                tone={column.field ? 'primary' : 'neutral'}
                icon={column.field ? 'arrow-right' : 'close'}
                label={t(`fields.${column.field ?? 'ignored'}`)}
              />
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </RowGroup>
      {editedColumn && (
        <OptionSheet
          title={getColumnName(editedColumn)}
          options={COLUMN_TARGETS.map((value) => ({ value, label: t(`fields.${value}`) }))}
          value={editedColumn.field ?? 'ignored'}
          onChange={changeTarget}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Section>
  );
}
