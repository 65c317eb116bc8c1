import type { ReactElement } from 'react';

import { createActivityReport } from '@suindara/shared/documents/activity-report';
import type { ActivityTrend } from '@suindara/shared/rules/activity-trend';
import type { ServiceLocation } from '@suindara/shared/schemas/client';

import { useCompany } from '../../../hooks/useCompany';
import { useServices } from '../../../hooks/useServices';
import { useSessionApi } from '../../../hooks/useSessionApi';
import { useTranslation } from '../../../hooks/useTranslation';
import { Button } from '../../common/Button';
import { useDocumentOutput } from '../useDocumentOutput';

interface ActivityReportButtonProps {
  trend: ActivityTrend;
  location: ServiceLocation;
}

export function ActivityReportButton({ trend, location }: ActivityReportButtonProps): ReactElement {
  const { t } = useTranslation('documents');
  const { share } = useServices();
  const api = useSessionApi();
  const { createPdfFile, printDocument } = useDocumentOutput(
    createActivityReport(trend, useCompany()),
    () => api.documents.downloadActivityReport(location),
  );

  async function saveReport(): Promise<void> {
    const file = await createPdfFile();
    await (file ? share.saveFile(file) : printDocument());
  }

  return (
    <Button
      variant="text"
      icon="download"
      label="PDF"
      aria-label={t('trend.report')}
      onPress={saveReport}
    />
  );
}
