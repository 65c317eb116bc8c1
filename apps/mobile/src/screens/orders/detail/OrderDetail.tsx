import { type ReactElement, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import { buildCompletionSnapshot } from '@suindara/shared/rules/completion-snapshot';
import { applyCorrections } from '@suindara/shared/rules/corrections';
import { canRecordWork } from '@suindara/shared/rules/execution/work-access';
import { isOpenOrder } from '@suindara/shared/rules/order-status';

import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { Screen } from '../../../components/common/Screen';
import { DetailPaneContext } from '../../../components/common/SplitView';
import { useEditorActions } from '../../../components/execution/editors/editor-context';
import { EditorHost } from '../../../components/execution/editors/EditorHost';
import { useExecution } from '../../../components/execution/execution-context';
import { ExecutionProvider } from '../../../components/execution/ExecutionProvider';
import { OrderHeader } from '../../../components/execution/overview/OrderHeader';
import { OrderActionsMenu } from '../../../components/orders/OrderActionsMenu';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useMember } from '../../../hooks/useMember';
import { useOrder } from '../../../hooks/useOrder';
import { usePermission } from '../../../hooks/usePermission';
import { useRowReader } from '../../../hooks/useRowReader';
import type { OrderTab } from '../../../types/field-routes';
import { OrderTabs } from './OrderTabs';

interface OrderDetailProps {
  orderId: string;
  selectedTab: OrderTab;
  onSelectTab: (tab: OrderTab) => void;
}

export function OrderDetail({ orderId, selectedTab, onSelectTab }: OrderDetailProps): ReactElement {
  const { t } = useTranslation(['execution', 'common']);
  const { navigate } = useAppNavigation();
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
        <OrderFrame selectedTab={selectedTab} />
      </EditorHost>
    </ExecutionProvider>
  );
}

function OrderFrame({ selectedTab }: { selectedTab: OrderTab }): ReactElement {
  const { t } = useTranslation(['execution', 'common']);
  const { goBack, navigate } = useAppNavigation();
  const isShortWindow = useIsShortWindow();
  const isPane = use(DetailPaneContext);
  const rows = useRowReader();
  const { order } = useExecution();
  const { openEditor } = useEditorActions();
  const canOpenClient =
    usePermission('manageClients') && !rows.getRow('clients', order.clientId)?.deletedAt;
  const isReadOnly = useIsReadOnly(order);
  const { clientName, serviceNames } =
    order.completionSnapshot ?? buildCompletionSnapshot(order, rows);

  return (
    <Screen
      title={clientName}
      subtitle={[
        t('common:orderNumber', { number: formatOrderNumber(order) }),
        ...serviceNames,
      ].join(' · ')}
      isScrollable={false}
      actions={
        <OrderActionsMenu
          order={order}
          onDeleted={isPane ? undefined : goBack}
          extraItems={[
            isOpenOrder(order) && {
              label: t('attempt.action'),
              icon: 'calendar-remove-outline',
              disabledReason: isReadOnly ? t('common:readOnlyReason') : null,
              onPress: () => openEditor('attempt'),
            },
            canOpenClient && {
              label: t('order.openClient'),
              icon: 'account-outline',
              onPress: () => navigate('ClientDetail', { clientId: order.clientId }),
            },
          ]}
        />
      }
    >
      {!isShortWindow && <OrderHeader isFixed />}
      <OrderTabs selectedTab={selectedTab} />
    </Screen>
  );
}
