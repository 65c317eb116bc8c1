import { memo, type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRow } from '../../hooks/useRow';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Touchable } from '../common/Touchable';
import { OrderActionsMenu } from '../orders/OrderActionsMenu';
import type { BoardEntry } from './board-layout';
import { BoardCardContent } from './BoardCardContent';
import { useCardDrag } from './useCardDrag';

export const BoardCard = memo(function BoardCard({ summary, flag }: BoardEntry): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const client = useRow('clients', summary.clientId);
  const { gesture, isDragging, isPressSuppressed } = useCardDrag(summary);
  // The menus of a full week cost as much as its cards, so they mount after the first paint.
  const hasMenu = useDeferredValue(summary.status !== 'completed', false);
  const stateLabel = flag ? t(`flags.${flag}`) : t(`common:statuses.${summary.status}`);

  function openOrder(): void {
    if (!isPressSuppressed.current) navigate('OrderDetail', { orderId: summary.id });
  }

  return (
    <View style={isDragging && styles.dragging}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <Touchable
            aria-label={`${summary.scheduledTime} ${client?.name ?? ''}, ${stateLabel}`}
            onPress={openOrder}
            style={styles.card}
          >
            <BoardCardContent summary={summary} flag={flag} />
          </Touchable>
        </View>
      </GestureDetector>
      {hasMenu && (
        <View style={styles.menu}>
          <OrderActionsMenu order={summary} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ spacing, radii }) => ({
  card: { borderRadius: radii.control },
  dragging: { opacity: 0.4 },
  menu: { position: 'absolute', top: 0, right: -spacing.md },
}));
