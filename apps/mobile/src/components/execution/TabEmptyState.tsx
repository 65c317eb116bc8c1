import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import type { OrderTab } from '../../types/order-tab';
import { EmptyState } from '../common/EmptyState';
import { useExecution } from './execution-context';
import { TAB_ICONS } from './tab-icons';

interface TabEmptyStateProps {
  tab: OrderTab;
  title: string;
  /** Shown, like `children`, only while the order is editable. */
  hint: string;
  /** The actions that fill the tab. */
  children: ReactNode;
}

export function TabEmptyState({ tab, title, hint, children }: TabEmptyStateProps): ReactElement {
  const { t } = useTranslation('execution');
  const { order, isEditable } = useExecution();
  const lockedHint = order.status === 'scheduled' ? t('order.startHint') : undefined;
  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      tone={isEditable ? 'primary' : 'neutral'}
      title={title}
      hint={isEditable ? hint : lockedHint}
    >
      {isEditable && children}
    </EmptyState>
  );
}
