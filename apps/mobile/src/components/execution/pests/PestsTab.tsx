import { type ReactElement, useDeferredValue, useState } from 'react';

import { sortPestsByUse } from '@suindara/shared/rules/execution/usage-defaults';

import { useRows } from '../../../hooks/useRows';
import { useTranslation } from '../../../hooks/useTranslation';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { Section } from '../../common/Section';
import { Tag } from '../../common/Tag';
import { useExecution } from '../execution-context';
import { OrderOverview } from '../overview/OrderOverview';
import { RepeatVisitCard } from '../repeat/RepeatVisitCard';
import { TabScrollView } from '../TabScrollView';
import { useUsageDefaults } from '../useUsageDefaults';
import { listPestChoices } from './pest-choices';
import { PestRow } from './PestRow';

/** As the first tab, it opens with the order's overview, which scrolls away with the pests. */
export function PestsTab(): ReactElement {
  return (
    <TabScrollView>
      <OrderOverview />
      {useExecution().isEditable ? <PestChecklist /> : <RecordedPests />}
    </TabScrollView>
  );
}

function PestSection({
  emptyText,
  children: rows,
}: {
  emptyText: string;
  children: ReactElement[];
}): ReactElement {
  const { t } = useTranslation('execution');
  return (
    <Section title={t('pests.title')} description={rows.length === 0 ? emptyText : undefined}>
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
    </Section>
  );
}

function PestChecklist(): ReactElement | null {
  const { t } = useTranslation('execution');
  const { order } = useExecution();
  const { likelyPestIds, isLoading } = useUsageDefaults();
  const [initiallyMarkedIds] = useState(order.orderPests.map(({ pestId }) => pestId));
  const pests = sortPestsByUse(useRows('pests'), [...initiallyMarkedIds, ...likelyPestIds]);
  // Rows shown before the usage counts arrive would move under the finger. The deferral mounts
  // them in an interruptible render.
  if (useDeferredValue(isLoading, true)) return null;
  return (
    <>
      <RepeatVisitCard />
      <PestSection emptyText={t('catalog.emptyForMember')}>
        {listPestChoices(pests, order.orderPests).map((choice) => (
          <PestRow key={choice.pestId} orderId={order.id} {...choice} />
        ))}
      </PestSection>
    </>
  );
}

function RecordedPests(): ReactElement {
  const { t } = useTranslation('execution');
  const { orderPests, status } = useExecution().order;
  return (
    <PestSection emptyText={t(status === 'scheduled' ? 'order.startHint' : 'pests.empty')}>
      {orderPests.map(({ id, pestName, scientificName, warrantyDays }) => (
        <ListRow
          key={id}
          title={pestName}
          description={scientificName}
          trailing={
            <Tag icon="shield-check-outline" label={t('pests.warranty', { count: warrantyDays })} />
          }
        />
      ))}
    </PestSection>
  );
}
