import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { ImportField, ImportPreview } from '@suindara/shared/schemas/client-import';

import { useIsDesktop } from '../../../hooks/useIsDesktop';
import { createStyles } from '../../../theme/create-styles';
import { ColumnMapping } from './ColumnMapping';
import { ImportRowList } from './ImportRowList';

interface ImportPreviewLayoutProps {
  preview: ImportPreview;
  onChangeMapping: (mapping: (ImportField | null)[]) => unknown;
}

/** The columns stand beside the rows on desktop, and above them on a phone. */
export function ImportPreviewLayout({
  preview,
  onChangeMapping,
}: ImportPreviewLayoutProps): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const columnMapping = <ColumnMapping columns={preview.columns} onChange={onChangeMapping} />;
  return (
    <View style={styles.container}>
      {isDesktop && (
        <View style={styles.columnsPane}>
          <ScrollView contentContainerStyle={styles.columns}>{columnMapping}</ScrollView>
        </View>
      )}
      <View style={styles.rowsPane}>
        <ImportRowList rows={preview.rows} header={!isDesktop && columnMapping} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: { flex: 1, flexDirection: 'row' },
  columnsPane: { width: sizes.listPaneWidth },
  columns: { paddingLeft: spacing.xxl, paddingVertical: spacing.lg },
  rowsPane: { flex: 1 },
}));
