import { type ReactElement, useState } from 'react';

import { formatDate } from '@suindara/shared/formats/calendar-date';
import { listOrderServices } from '@suindara/shared/rules/completion-snapshot';
import type { Client } from '@suindara/shared/schemas/client';
import type { ServicePlan } from '@suindara/shared/schemas/service-plan';

import { useClientRows } from '../../hooks/useClientRows';
import { useLocale } from '../../hooks/useLocale';
import { useRowReader } from '../../hooks/useRowReader';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { getDayOfMonth } from '../agenda/day-labels';
import { ListRow } from '../common/ListRow';
import { EditableSection } from './EditableSection';
import { PlanSheet } from './PlanSheet';
import { RowMenu } from './RowMenu';

export function PlansSection({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('clients');
  const plans = useClientRows('servicePlans', client.id);
  const [editor, setEditor] = useState<{ plan?: ServicePlan } | null>(null);
  return (
    <>
      <EditableSection
        title={t('plans.title')}
        addLabel={t('plans.add')}
        emptyHint={t('plans.emptyHint')}
        onAdd={() => setEditor({})}
      >
        {plans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} onEdit={() => setEditor({ plan })} />
        ))}
      </EditableSection>
      {editor && <PlanSheet client={client} plan={editor.plan} onClose={() => setEditor(null)} />}
    </>
  );
}

function PlanRow({ plan, onEdit }: { plan: ServicePlan; onEdit: () => void }): ReactElement {
  const { t } = useTranslation('clients');
  const locale = useLocale();
  const today = useToday();
  const rows = useRowReader();
  const { deleteRow } = useRowWriter('servicePlans');
  const name = listOrderServices(plan, rows)
    .map((service) => service.name)
    .join(', ');
  const hasEnded = plan.endDate !== null && plan.endDate < today;
  const details = [
    t(`plans.every.${plan.intervalUnit}`, {
      count: plan.intervalCount,
      weekday: formatDate(plan.startDate, locale, 'weekday'),
      day: getDayOfMonth(plan.startDate),
    }),
    plan.scheduledTime,
    rows.getRow('members', plan.technicianId)?.name,
    plan.clientSiteId && rows.getRow('clientSites', plan.clientSiteId)?.name,
    plan.endDate &&
      t(hasEnded ? 'plans.endedOn' : 'plans.endsOn', { date: formatDate(plan.endDate, locale) }),
  ];
  return (
    <ListRow
      icon="calendar-sync-outline"
      tone={hasEnded ? 'neutral' : 'primary'}
      title={name}
      description={details.filter(Boolean).join(' · ')}
      actions={
        <RowMenu
          name={name}
          deletePrompt={{
            title: t('plans.endTitle', { name }),
            message: t('plans.endMessage'),
            confirmLabel: t('plans.end'),
          }}
          onEdit={onEdit}
          onDelete={() => deleteRow(plan.id)}
        />
      }
    />
  );
}
