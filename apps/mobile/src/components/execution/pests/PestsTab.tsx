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

/** What a small phone shows. The other rows mount in a later, interruptible render. */
const INITIAL_ROW_COUNT = 5;

/** As the first tab, it opens with the order's overview, which scrolls away with the pests. */
export function PestsTab(): ReactElement {
  return (
    <TabScrollView>
      <OrderOverview />
      {useExecution().isEditable ? <PestChecklistLoader /> : <RecordedPests />}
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

function PestChecklistLoader(): ReactElement | null {
  const { likelyPestIds, isLoading } = useUsageDefaults();
  // Rows shown before the usage counts arrive would move under the finger.
  return isLoading ? null : <PestChecklist likelyPestIds={likelyPestIds} />;
}

function PestChecklist({ likelyPestIds }: { likelyPestIds: string[] }): ReactElement {
  const { t } = useTranslation('execution');
  const { order } = useExecution();
  const [initiallyMarkedIds] = useState(order.orderPests.map(({ pestId }) => pestId));
  const pests = sortPestsByUse(useRows('pests'), [...initiallyMarkedIds, ...likelyPestIds]);
  const choices = listPestChoices(pests, order.orderPests);
  const rowCount = useDeferredValue(choices.length, INITIAL_ROW_COUNT);
  return (
    <>
      <RepeatVisitCard />
      <PestSection emptyText={t('catalog.emptyForMember')}>
        {choices.slice(0, rowCount).map((choice) => (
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
