import type { ReactElement } from 'react';

import {
  IMPORT_LIMITS,
  ImportErrorBanner,
} from '../../components/clients/import/ImportErrorBanner';
import { ImportPreviewLayout } from '../../components/clients/import/ImportPreviewLayout';
import { ImportRowList } from '../../components/clients/import/ImportRowList';
import { getRowState } from '../../components/clients/import/row-state';
import { useClientImport } from '../../components/clients/import/useClientImport';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { PrimaryAction } from '../../components/common/PrimaryAction';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useTranslation } from '../../hooks/useTranslation';

export function ClientImportScreen(): ReactElement {
  const { t } = useTranslation('clients');
  const { navigate } = useAppNavigation();
  const HeaderButton = useIsDesktop() ? Button : IconButton;
  const offlineReason = useOfflineReason();
  const readOnlyReason = useReadOnlyReason();
  const { file, isReading, readError, importedCount, pickFile, changeMapping, importRows } =
    useClientImport();

  if (!file) {
    return (
      <Screen
        title={t('import.title')}
        footer={
          <PrimaryAction
            label={t('import.pickFile')}
            icon="file-upload-outline"
            disabledReason={readOnlyReason ?? offlineReason}
            onPress={pickFile}
          />
        }
      >
        <ImportErrorBanner error={readError} />
        <EmptyState
          icon="file-table-outline"
          title={t('import.introTitle')}
          hint={t('import.introHint', IMPORT_LIMITS)}
        />
      </Screen>
    );
  }

  const readyRows = file.rows.filter((row) => getRowState(row) === 'ready');
  if (importedCount === readyRows.length) {
    const skippedRows = file.rows.filter((row) => getRowState(row) !== 'ready');
    const hasSkippedRows = skippedRows.length > 0;
    const result = (
      <EmptyState
        icon="check"
        tone="success"
        title={t('import.imported', { count: importedCount })}
        hint={hasSkippedRows ? t('import.skipped', { count: skippedRows.length }) : undefined}
      />
    );
    return (
      <Screen
        title={t('import.title')}
        isScrollable={!hasSkippedRows}
        footer={
          <PrimaryAction label={t('import.viewClients')} onPress={() => navigate('Clients')} />
        }
      >
        {hasSkippedRows ? <ImportRowList rows={skippedRows} header={result} /> : result}
      </Screen>
    );
  }

  const progressLabel = t('import.progress', {
    importedCount: importedCount ?? 0,
    totalCount: readyRows.length,
  });
  return (
    <Screen
      title={t('import.title')}
      subtitle={file.fileName}
      width="wide"
      isScrollable={false}
      actions={
        importedCount === null && (
          <HeaderButton
            icon="file-replace-outline"
            label={t('import.changeFile')}
            onPress={pickFile}
          />
        )
      }
      footer={
        <>
          <ImportErrorBanner error={readError} />
          {importedCount !== null && (
            <ProgressBar progress={importedCount / readyRows.length} label={progressLabel} />
          )}
          <PrimaryAction
            label={
              importedCount === null
                ? t('import.submit', { count: readyRows.length })
                : progressLabel
            }
            isLoading={isReading}
            disabledReason={
              readOnlyReason ?? (readyRows.length === 0 ? t('import.nothingToImport') : null)
            }
            onPress={() => importRows(readyRows)}
          />
        </>
      }
    >
      <ImportPreviewLayout preview={file} onChangeMapping={changeMapping} />
    </Screen>
  );
}
