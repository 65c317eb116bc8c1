import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sortPestsByUse } from '@suindara/shared/rules/execution/usage-defaults';

import { useRows } from '../../../hooks/useRows';
import { List } from '../../common/List';
import { ListRow } from '../../common/ListRow';
import { LoadingState } from '../../common/LoadingState';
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
  return useExecution().isEditable ? <PestChecklist /> : <RecordedPests />;
}

function PestChecklist(): ReactElement {
  const { t } = useTranslation('execution');
  const { order } = useExecution();
  const usageDefaults = useUsageDefaults();
  const pests = sortPestsByUse(useRows('pests'), usageDefaults);
  // Rows that were shown before the usage counts arrive would move under the finger.
  if (usageDefaults.isLoading) return <LoadingState />;
  return (
    <List
      data={listPestChoices(pests, order.orderPests)}
      keyExtractor={(choice) => choice.pestId}
      renderItem={({ item }) => <PestRow orderId={order.id} {...item} />}
      header={
        <>
          <OrderOverview />
          <RepeatVisitCard />
          <Section
            title={t('pests.title')}
            description={pests.length === 0 ? t('catalog.emptyForMember') : undefined}
          >
            {null}
          </Section>
        </>
      }
    />
  );
}

function RecordedPests(): ReactElement {
  const { t } = useTranslation('execution');
  const { orderPests, status } = useExecution().order;
  const emptyText = t(status === 'scheduled' ? 'order.startHint' : 'pests.empty');
  return (
    <TabScrollView>
      <OrderOverview />
      <Section
        title={t('pests.title')}
        description={orderPests.length === 0 ? emptyText : undefined}
      >
        {orderPests.length > 0 && (
          <RowGroup>
            {orderPests.map(({ id, pestName, scientificName, warrantyDays }) => (
              <ListRow
                key={id}
                title={pestName}
                description={scientificName}
                trailing={
                  <Tag
                    icon="shield-check-outline"
                    label={t('pests.warranty', { count: warrantyDays })}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </Section>
    </TabScrollView>
  );
}
