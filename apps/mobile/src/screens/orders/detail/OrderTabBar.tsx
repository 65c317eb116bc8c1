import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatStationProgress } from '@suindara/shared/rules/execution/station-readings';
import { isOpenOrder } from '@suindara/shared/rules/order-status';

import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useExecution } from '../../../components/execution/execution-context';
import { TAB_ICONS } from '../../../components/execution/tab-icons';
import { useIsDesktop } from '../../../hooks/useIsDesktop';
import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { ORDER_TABS, type OrderTab } from '../../../types/order-tab';

export function OrderTabBar({ selectedIndex }: { selectedIndex: number }): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { order, stationEntries, selectTab } = useExecution();
  const counts: Record<OrderTab, number | string> = {
    pests: order.orderPests.length,
    products: order.productApplications.length,
    equipment:
      isOpenOrder(order) && stationEntries.length > 0
        ? formatStationProgress(stationEntries)
        : order.equipmentInstalls.length,
    photos: order.photos.length,
    signatures: order.signatures.length,
  };

  return (
    <View role="tablist" style={isDesktop ? styles.desktopBar : styles.phoneBar}>
      {ORDER_TABS.map((tab, index) => (
        <TabButton
          key={tab}
          tab={tab}
          count={counts[tab]}
          isSelected={index === selectedIndex}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: OrderTab;
  count: number | string;
  isSelected: boolean;
  onSelect: (tab: OrderTab) => void;
}

const TabButton = memo(function TabButton({
  tab,
  count,
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation('execution');
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const label = t(`tabs.${tab}`);
  const color = isSelected ? 'primary' : 'secondary';
  const textProps = {
    color,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count ? `${label} ${count}` : label}
      onPress={() => onSelect(tab)}
      style={[
        styles.tab,
        isDesktop && styles.desktopTab,
        isDesktop && isSelected && styles.selectedDesktopTab,
      ]}
    >
      <View style={[styles.indicator, isSelected && !isDesktop && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[tab]} color={color} />
        {isDesktop && (
          <Text {...textProps} variant="label">
            {label}
          </Text>
        )}
        {!!count && (
          <Text {...textProps} variant="label" color={isSelected ? 'primary' : 'text'}>
            {count}
          </Text>
        )}
      </View>
      {!isDesktop && (
        <Text {...textProps} variant="captionStrong">
          {label}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, tones, spacing, radii }) => ({
  phoneBar: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  desktopBar: {
    flexDirection: 'row',
    marginTop: spacing.sm,
    marginHorizontal: spacing.xxl,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    outlineOffset: -spacing.xxs,
  },
  desktopTab: { marginBottom: -1, borderBottomWidth: 2, borderBottomColor: 'transparent' },
  selectedDesktopTab: { borderBottomColor: tones.primary.color },
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  selectedIndicator: { backgroundColor: tones.primary.tint },
}));
