import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement, use } from 'react';

import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import { isOpenOrder } from '@suindara/shared/rules/order-status';
import type { CompletionSnapshot } from '@suindara/shared/schemas/order-snapshots';

import { DeferredMount } from '../../../components/common/DeferredMount';
import { Screen } from '../../../components/common/Screen';
import { DetailPaneContext } from '../../../components/common/SplitView';
import { useEditorActions } from '../../../components/execution/editors/editor-context';
import { OrderHeader } from '../../../components/execution/overview/OrderHeader';
import { OrderActionsMenu } from '../../../components/orders/OrderActionsMenu';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { usePermission } from '../../../hooks/usePermission';
import { useReadOnlyReason } from '../../../hooks/useReadOnlyReason';
import { useRow } from '../../../hooks/useRow';
import { useTranslation } from '../../../hooks/useTranslation';
import type { OrderSummary } from '../../../storage/order-summary';
import type { OrderTab } from '../../../types/order-tab';
import { OrderTabs } from './OrderTabs';

interface OrderFrameProps {
  summary: OrderSummary;
  snapshot: CompletionSnapshot;
  selectedTab: OrderTab;
}

/** The title bar and header around the tabs. No prop holds field work, so a save skips them. */
export const OrderFrame = memo(function OrderFrame({
  summary,
  snapshot,
  selectedTab,
}: OrderFrameProps): ReactElement {
  const { t } = useTranslation(['execution', 'common']);
  const { goBack, navigate } = useAppNavigation();
  const { openEditor } = useEditorActions();
  const isShortWindow = useIsShortWindow();
  const isPane = use(DetailPaneContext);
  const readOnlyReason = useReadOnlyReason(summary);
  const client = useRow('clients', summary.clientId);
  const canOpenClient = usePermission('manageClients') && !client?.deletedAt;
  const orderName = t('common:orderNumber', { number: formatOrderNumber(summary) });

  return (
    <Screen
      title={snapshot.clientName}
      subtitle={[orderName, ...snapshot.serviceNames].join(' · ')}
      isScrollable={false}
      actions={
        <OrderActionsMenu
          order={summary}
          onDeleted={isPane ? undefined : goBack}
          extraItems={[
            isOpenOrder(summary) && {
              label: t('attempt.action'),
              icon: 'calendar-remove-outline',
              disabledReason: readOnlyReason,
              onPress: () => openEditor('attempt'),
            },
            canOpenClient && {
              label: t('order.openClient'),
              icon: 'account-outline',
              onPress: () => navigate('ClientDetail', { clientId: summary.clientId }),
            },
          ]}
        />
      }
    >
      {!isShortWindow && <OrderHeader order={{ ...summary, address: snapshot.address }} isFixed />}
      {/* Beside a list, deferred tabs would blink at each change of order. */}
      <DeferredMount isDeferred={!isPane}>
        <OrderTabs selectedTab={selectedTab} />
      </DeferredMount>
    </Screen>
  );
}, isDeepEqual);
