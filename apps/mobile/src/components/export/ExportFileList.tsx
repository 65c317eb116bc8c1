import { memo, type ReactElement } from 'react';

import { EXPORT_TABLES, type ExportTable } from '@suindara/shared/documents/csv/order-export';

import { useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../../types/icon';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import type { CsvFile } from './csv-files';
import { useFileDelivery } from './useFileDelivery';

const TABLE_ICONS: Record<ExportTable, IconName> = {
  orders: 'clipboard-text-outline',
  products: 'flask-outline',
  equipment: 'toolbox-outline',
};

/** Describes the files until they are generated, and then offers each one. */
export const ExportFileList = memo(function ExportFileList({
  files,
}: {
  files?: readonly CsvFile[];
}): ReactElement {
  const { t } = useTranslation('export');
  return (
    <Section title={t('files')} description={t('filesHint')}>
      <RowGroup>
        {files?.map((file) => <GeneratedFileRow key={file.table} file={file} />) ??
          EXPORT_TABLES.map((table) => (
            <ListRow
              key={table}
              icon={TABLE_ICONS[table]}
              tone="neutral"
              title={t(`tables.${table}.title`)}
              description={t(`tables.${table}.description`)}
            />
          ))}
      </RowGroup>
    </Section>
  );
});

function GeneratedFileRow({ file }: { file: CsvFile }): ReactElement {
  const { t } = useTranslation('export');
  const { method, icon, deliverFile } = useFileDelivery();
  const title = t(`tables.${file.table}.title`);
  const description = t('rowCount', { count: file.rowCount });
  return (
    <ListRow
      aria-label={`${t(`${method}.file`, { name: title })}, ${description}`}
      icon={TABLE_ICONS[file.table]}
      title={title}
      description={description}
      trailing={<Icon name={icon} color="primary" />}
      onPress={() => deliverFile(file)}
    />
  );
}
