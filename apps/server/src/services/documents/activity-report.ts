import { createActivityReport } from '@suindara/shared/documents/activity-report';
import { buildActivityTrend, TREND_VISIT_COUNT } from '@suindara/shared/rules/activity-trend';
import type { ServiceLocation } from '@suindara/shared/schemas/client';

import { AppError } from '../../errors/app-error';
import type { Actor } from '../accounts/sessions';
import type { ServerDependencies } from '../dependencies';
import { readAccessibleMedia } from '../media/media-transfer';
import { type PdfFile, renderDocumentPdf } from './document-pdf';
import { listStationVisits } from './order-queries';

export async function renderActivityReportPdf(
  dependencies: ServerDependencies,
  { company, member }: Actor,
  location: ServiceLocation,
): Promise<PdfFile> {
  const trend = buildActivityTrend(
    await listStationVisits(dependencies.database, company.id, location, TREND_VISIT_COUNT),
  );
  if (!trend) {
    throw new AppError('not_found', `client ${location.clientId} has no station readings there`);
  }
  return renderDocumentPdf(
    dependencies.pdfRenderer,
    createActivityReport(trend, company),
    (mediaKey) => readAccessibleMedia(dependencies, member, mediaKey),
  );
}
