import { type ReactElement, useState } from 'react';

import {
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
} from '@suindara/shared/schemas/client-import';

import { useIsDesktop } from '../../../hooks/useIsDesktop';
import { useTranslation } from '../../../hooks/useTranslation';
import { Banner } from '../../common/Banner';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { OptionSheet } from '../../common/OptionSheet';
import { RowGroup } from '../../common/RowGroup';
import { Section } from '../../common/Section';
import { Tag } from '../../common/Tag';

const COLUMN_TARGETS = [...IMPORT_FIELDS, 'ignored'] as const;
const REQUIRED_FIELDS = ['name', 'address'] as const;

interface ColumnMappingProps {
  columns: readonly ImportColumn[];
  onChange: (mapping: (ImportField | null)[]) => unknown;
}

export function ColumnMapping({ columns, onChange }: ColumnMappingProps): ReactElement {
  const { t } = useTranslation('clients');
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);
  const mappedFields = columns.flatMap((column) => column.field ?? []);
  const missingField = REQUIRED_FIELDS.find((field) => !mappedFields.includes(field));
  // On a phone the columns would push the rows, and their errors, out of view.
  const [isExpanded, setIsExpanded] = useState(missingField !== undefined);
  const isDesktop = useIsDesktop();

  function getColumnName({ header, index }: ImportColumn): string {
    return header || t('import.columnNumber', { number: index + 1 });
  }

  function changeTarget(target: (typeof COLUMN_TARGETS)[number]): void {
    const field = target === 'ignored' ? null : target;
    onChange(columns.map((column) => (column === editedColumn ? field : column.field)));
  }

  if (!isExpanded && !isDesktop) {
    return (
      <RowGroup>
        <ListRow
          title={t('import.columnCount', {
            mappedCount: mappedFields.length,
            totalCount: columns.length,
          })}
          description={[...new Set(mappedFields)].map((field) => t(`fields.${field}`)).join(', ')}
          trailing={<Icon name="chevron-down" />}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }

  return (
    <Section title={t('import.columns')} description={t('import.columnsHint')}>
      {missingField && (
        <Banner
          tone="warning"
          message={t('import.missingColumn', { field: t(`fields.${missingField}`) })}
        />
      )}
      <RowGroup>
        {columns.map((column) => (
          <ListRow
            key={column.index}
            title={getColumnName(column)}
            description={column.sampleValue || null}
            trailing={isDesktop ? <FieldTag field={column.field} /> : undefined}
            onPress={() => setEditedColumn(column)}
          >
            {!isDesktop && <FieldTag field={column.field} />}
          </ListRow>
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

function FieldTag({ field }: Pick<ImportColumn, 'field'>): ReactElement {
  const { t } = useTranslation('clients');
  return field ? (
    <Tag tone="primary" icon="arrow-right" label={t(`fields.${field}`)} />
  ) : (
    <Tag icon="close" label={t('fields.ignored')} />
  );
}
