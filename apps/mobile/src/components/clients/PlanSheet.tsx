import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { formatDate } from '@suindara/shared/formats/calendar-date';
import { iterateVisitDates } from '@suindara/shared/rules/plan-orders';
import type { Client } from '@suindara/shared/schemas/client';
import {
  INTERVAL_UNITS,
  type ServicePlan,
  servicePlanFieldsSchema,
} from '@suindara/shared/schemas/service-plan';

import { useAppForm } from '../../hooks/useAppForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../i18n/i18n';
import { Banner } from '../common/Banner';
import { ChoiceField } from '../common/form/ChoiceField';
import { DateField } from '../common/form/DateField';
import { FieldRow } from '../common/form/FieldRow';
import { FormSheet } from '../common/form/FormSheet';
import { StepperField } from '../common/form/StepperField';
import { useVisitDefaults, visitFormSchema } from '../orders/visit-form';
import { VisitFields } from '../orders/VisitFields';

const recurrenceSchema = servicePlanFieldsSchema.pick({
  intervalUnit: true,
  intervalCount: true,
  startDate: true,
  endDate: true,
});

const planFormSchema = visitFormSchema
  .extend(recurrenceSchema.shape)
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    error: () => i18n.t('clients:plans.endBeforeStart'),
  });

interface PlanSheetProps {
  client: Client;
  /** Absent for a new plan. */
  plan?: ServicePlan;
  onClose: () => void;
}

export function PlanSheet({ client, plan, onClose }: PlanSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const { saveRow } = useRowWriter('servicePlans');
  const readOnlyReason = useReadOnlyReason();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const visitDefaults = useVisitDefaults({ clientId: client.id });
  const today = useToday();
  const form = useAppForm({
    schema: planFormSchema,
    defaultValues: plan ?? {
      ...visitDefaults,
      intervalUnit: 'month',
      intervalCount: 1,
      startDate: today,
      endDate: null,
    },
    async onSubmit(fields) {
      await saveRow(plan?.id, fields);
      onClose();
      showSnackbar(t(isOnline ? 'plans.saved' : 'plans.savedOffline'));
    },
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t(plan ? 'plans.edit' : 'plans.add')}
      subtitle={client.name}
      disabledReason={readOnlyReason}
      onClose={onClose}
    >
      {plan && <Banner tone="neutral" message={t('plans.editScope')} />}
      <VisitFields
        isClientFixed
        dateField={<DateField control={control} name="startDate" label={t('plans.startDate')} />}
      >
        <FieldRow>
          <StepperField
            control={control}
            name="intervalCount"
            label={t('plans.intervalCount')}
            min={1}
            max={52}
          />
          <ChoiceField
            control={control}
            name="intervalUnit"
            label={t('plans.intervalUnit')}
            options={INTERVAL_UNITS.map((value) => ({ value, label: t(`plans.units.${value}`) }))}
          />
        </FieldRow>
        <DateField control={control} name="endDate" label={t('plans.endDate')} isOptional />
        <UpcomingDates />
      </VisitFields>
    </FormSheet>
  );
}

function UpcomingDates(): ReactElement | null {
  const { t } = useTranslation('clients');
  const locale = useLocale();
  const today = useToday();
  const recurrence = recurrenceSchema.safeParse(useWatch()).data;
  if (!recurrence) return null;
  const [firstDate, secondDate, thirdDate] = iterateVisitDates(recurrence, today);
  if (!firstDate) return <Banner tone="warning" message={t('plans.noUpcomingDates')} />;
  const dates = [firstDate, secondDate, thirdDate].flatMap((date) =>
    date ? formatDate(date, locale) : [],
  );
  return (
    <Banner
      tone="primary"
      icon="calendar-sync-outline"
      title={t('plans.upcomingDates')}
      message={dates.join(' · ')}
    />
  );
}
