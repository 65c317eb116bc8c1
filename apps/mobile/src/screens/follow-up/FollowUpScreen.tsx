import { type ReactElement, useState } from 'react';

import { FOLLOW_UP_KINDS, type FollowUpKind } from '@suindara/shared/rules/follow-up';

import { Banner } from '../../components/common/Banner';
import { ChoiceChips } from '../../components/common/ChoiceChips';
import { EmptyState } from '../../components/common/EmptyState';
import { List } from '../../components/common/List';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { FollowUpCard } from '../../components/follow-up/FollowUpCard';
import { useFollowUps } from '../../components/follow-up/useFollowUps';
import { HeldWorkBanner } from '../../components/orders/HeldWorkBanner';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRows } from '../../hooks/useRows';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSyncStatus } from '../../store/sync-status';

export function FollowUpScreen(): ReactElement {
  const { t } = useTranslation(['followUp', 'common']);
  const followUps = useFollowUps();
  const heldWorkRows = useRows('heldWork');
  const isHistoryPartial = useAppSelector((state) => !!selectSyncStatus(state).historyProgress);
  const [selectedKind, setSelectedKind] = useState<FollowUpKind | null>(null);
  const groups = FOLLOW_UP_KINDS.map((kind) => ({
    kind,
    items: followUps?.filter((followUp) => followUp.kind === kind) ?? [],
  })).filter(({ items }) => items.length > 0);
  const selectedGroup = groups.find(({ kind }) => kind === selectedKind);
  const emptyState =
    heldWorkRows.length > 0 ? null : (
      <EmptyState icon="check-all" tone="success" title={t('empty.title')} hint={t('empty.hint')} />
    );

  return (
    <Screen
      title={t('title')}
      width="wide"
      hasList
      toolbar={
        groups.length > 1 && (
          <ChoiceChips
            isScrollable
            label={t('filter')}
            value={selectedGroup?.kind ?? null}
            options={[
              { value: null, label: t('common:all') },
              ...groups.map(({ kind, items }) => ({
                value: kind,
                label: `${t(`kinds.${kind}`)} (${items.length})`,
              })),
            ]}
            onChange={setSelectedKind}
          />
        )
      }
    >
      <List
        key={selectedGroup?.kind}
        variant="cards"
        data={selectedGroup?.items ?? groups.flatMap(({ items }) => items)}
        keyExtractor={({ kind, order }) => `${kind}:${order.id}`}
        renderItem={({ item }) => <FollowUpCard followUp={item} />}
        header={
          <>
            {isHistoryPartial && <Banner tone="neutral" message={t('incompleteHistory')} />}
            {!selectedGroup &&
              heldWorkRows.map((row) => <HeldWorkBanner key={row.id} heldWork={row} showOrder />)}
          </>
        }
        emptyState={followUps ? emptyState : <LoadingState />}
      />
    </Screen>
  );
}
