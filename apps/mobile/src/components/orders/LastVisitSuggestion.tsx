import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { addMonths, formatDate } from '@suindara/shared/formats/calendar-date';

import { useLocale } from '../../hooks/useLocale';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { Banner } from '../common/Banner';
import { useAppFormContext } from '../common/form/form-context';
import { useOrderLabels } from './useOrderLabels';
import { buildRepeatParams, useVisitDefaults, type VisitFormValues } from './visit-form';

/** Covers yearly services, without loading the whole history for a client that has no orders. */
const MAX_AGE_MONTHS = 18;

/** Offers to copy the last visit to the form's address. */
export function LastVisitSuggestion(): ReactElement | null {
  const { control } = useAppFormContext<VisitFormValues>();
  const [clientId, clientSiteId] = useWatch({
    control,
    name: ['clientId', 'clientSiteId'],
  });
  const { summaries } = useOrderSummaries({
    clientId,
    statuses: ['completed'],
    fromDate: addMonths(useToday(), -MAX_AGE_MONTHS),
    newestFirst: true,
    limit: clientId ? undefined : 0,
  });
  const lastVisit = summaries.find((summary) => summary.clientSiteId === clientSiteId);
  return lastVisit ? <LastVisitBanner summary={lastVisit} /> : null;
}

function LastVisitBanner({ summary }: { summary: OrderSummary }): ReactElement {
  const { t } = useTranslation('orders');
  const { getValues, setValue } = useAppFormContext<VisitFormValues>();
  const { serviceNames, technicianName } = useOrderLabels(summary);
  const values = useVisitDefaults(buildRepeatParams(summary));

  function copyValues(): void {
    const changeOptions = { shouldDirty: true, shouldValidate: true };
    setValue('serviceTypeIds', values.serviceTypeIds, changeOptions);
    for (const name of ['technicianId', 'scheduledTime'] as const) {
      if (values[name] && !getValues(name)) setValue(name, values[name], changeOptions);
    }
  }

  return (
    <Banner
      icon="history"
      title={t('lastVisit.title', { date: formatDate(summary.scheduledDate, useLocale()) })}
      message={[serviceNames, technicianName, summary.scheduledTime].join(' · ')}
      action={{ label: t('lastVisit.copy'), onPress: copyValues }}
    />
  );
}
