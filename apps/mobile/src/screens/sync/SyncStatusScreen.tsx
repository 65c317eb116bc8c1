import { type ReactElement, useMemo } from 'react';

import { List } from '../../components/common/List';
import { PrimaryAction } from '../../components/common/PrimaryAction';
import { Screen } from '../../components/common/Screen';
import { SyncItemCard } from '../../components/sync/SyncItemCard';
import { SyncSummary } from '../../components/sync/SyncSummary';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSyncItems } from '../../hooks/useSyncItems';
import { useTranslation } from '../../hooks/useTranslation';
import { syncNow } from '../../store/sync-thunks';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const offlineReason = useOfflineReason();
  const items = useSyncItems();
  // Items that need a decision come first; the sort is stable, so each group keeps its order.
  const sortedItems = useMemo(
    () =>
      [...items].sort(
        (left, right) => Number(left.state === 'pending') - Number(right.state === 'pending'),
      ),
    [items],
  );

  return (
    <Screen
      title={t('title')}
      hasList={items.length > 0}
      footer={
        <PrimaryAction
          icon="sync"
          label={t('syncNow')}
          disabledReason={offlineReason}
          onPress={() => dispatch(syncNow())}
        />
      }
    >
      {items.length === 0 ? (
        <SyncSummary />
      ) : (
        <List
          variant="cards"
          header={<SyncSummary />}
          data={sortedItems}
          keyExtractor={({ id }) => id}
          getItemType={({ state }) => state}
          renderItem={({ item }) => <SyncItemCard item={item} />}
        />
      )}
    </Screen>
  );
}
