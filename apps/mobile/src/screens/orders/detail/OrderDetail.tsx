import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCompletionSnapshot } from '@suindara/shared/rules/completion-snapshot';
import { applyCorrections } from '@suindara/shared/rules/corrections';
import { canRecordWork } from '@suindara/shared/rules/execution/work-access';

import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { Screen } from '../../../components/common/Screen';
import { EditorHost } from '../../../components/execution/editors/EditorHost';
import { ExecutionProvider } from '../../../components/execution/ExecutionProvider';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMember } from '../../../hooks/useMember';
import { useOrder } from '../../../hooks/useOrder';
import { useRowReader } from '../../../hooks/useRowReader';
import { summarizeOrder } from '../../../storage/order-summary';
import type { OrderTab } from '../../../types/field-routes';
import { OrderFrame } from './OrderFrame';

interface OrderDetailProps {
  orderId: string;
  selectedTab: OrderTab;
  onSelectTab: (tab: OrderTab) => void;
}

export function OrderDetail({ orderId, selectedTab, onSelectTab }: OrderDetailProps): ReactElement {
  const { t } = useTranslation(['execution', 'common']);
  const { navigate } = useAppNavigation();
  const rows = useRowReader();
  const member = useMember();
  const { order, isLoading } = useOrder(orderId);
  const correctedOrder = useMemo(() => order && applyCorrections(order), [order]);

  if (!correctedOrder || (correctedOrder.deletedAt && !canRecordWork(member, correctedOrder))) {
    return (
      <Screen title={t('order.title')}>
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="file-search-outline"
            title={t('order.notFound')}
            hint={t('order.notFoundHint')}
            action={{ label: t('common:goToAgenda'), onPress: () => navigate('Agenda') }}
          />
        )}
      </Screen>
    );
  }

  return (
    <ExecutionProvider order={correctedOrder} selectTab={onSelectTab}>
      <EditorHost>
        <OrderFrame
          summary={summarizeOrder(correctedOrder)}
          snapshot={
            correctedOrder.completionSnapshot ?? buildCompletionSnapshot(correctedOrder, rows)
          }
          selectedTab={selectedTab}
        />
      </EditorHost>
    </ExecutionProvider>
  );
}
