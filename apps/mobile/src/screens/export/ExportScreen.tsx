import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { getPresetRange, isSameRange } from '@suindara/shared/formats/date-range';

import { Banner } from '../../components/common/Banner';
import { SubmitAction } from '../../components/common/form/SubmitAction';
import { PrimaryAction } from '../../components/common/PrimaryAction';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { DateRangeFields, dateRangeSchema } from '../../components/export/DateRangeFields';
import { ExportFileList } from '../../components/export/ExportFileList';
import { useFileDelivery } from '../../components/export/useFileDelivery';
import { useOrderExport } from '../../components/export/useOrderExport';
import { useAppForm } from '../../hooks/useAppForm';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('export');
  const today = useToday();
  const { generateFiles, progress, lastResult, isHistoryPartial } = useOrderExport();
  const { method, icon, deliverFile } = useFileDelivery();
  const form = useAppForm({
    schema: dateRangeSchema,
    defaultValues: getPresetRange('thisMonth', today),
    onSubmit: generateFiles,
  });
  const selectedRange = useWatch({ control: form.control });
  const result = lastResult && isSameRange(lastResult.range, selectedRange) ? lastResult : null;
  const files = result?.csvFiles.some(({ rowCount }) => rowCount > 0) ? result : null;

  function renderFooter(): ReactElement {
    if (files) {
      return (
        <PrimaryAction
          icon={icon}
          label={t(`${method}.archive`)}
          onPress={() => files.createArchive().then(deliverFile)}
        />
      );
    }
    if (progress !== null) {
      return (
        <>
          <Text variant="bodyStrong" align="center">
            {t('generating')}
          </Text>
          <ProgressBar progress={progress} label={t('generating')} />
        </>
      );
    }
    return (
      <>
        {result && (
          <Banner tone="neutral" title={t('noOrders.title')} message={t('noOrders.hint')} />
        )}
        <SubmitAction form={form} submitLabel={t('generate')} />
      </>
    );
  }

  return (
    <Screen title={t('title')} footer={renderFooter()}>
      {isHistoryPartial && (
        <Banner
          tone="warning"
          title={t('partialHistory.title')}
          message={t('partialHistory.message')}
        />
      )}
      {!isHistoryPartial && result?.isPartial && (
        <Banner
          tone="warning"
          title={t('partialFiles.title')}
          message={t('partialFiles.message')}
          action={{
            label: t('partialFiles.regenerate'),
            onPress: () => generateFiles(result.range),
          }}
        />
      )}
      <Section title={t('period')} description={t('periodHint')}>
        <DateRangeFields form={form} />
      </Section>
      <ExportFileList files={files?.csvFiles} />
    </Screen>
  );
}
