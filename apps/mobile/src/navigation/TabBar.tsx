import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomBar } from '../components/common/BottomBar';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useMember } from '../hooks/useMember';
import { useTranslation } from '../hooks/useTranslation';
import { createStyles } from '../theme/create-styles';
import { DESTINATION_ICONS } from '../theme/destination-icons';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { isOverflowTab, TAB_ROUTE_NAMES, type TabRouteName } from '../types/routes';
import { canOpenRoute } from './routes';

export function TabBar({
  state,
  navigation,
  insets,
}: Omit<BottomTabBarProps, 'descriptors'>): ReactElement | null {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const { role } = useMember();
  const focusedName = state.routes[state.index]?.name ?? '';
  const activeName = isOverflowTab(focusedName) ? 'More' : focusedName;
  if (useIsKeyboardVisible()) return null;

  return (
    <BottomBar
      role="tablist"
      aria-label={t('mainNavigation')}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {TAB_ROUTE_NAMES.filter((name) => !isOverflowTab(name) && canOpenRoute(role, name)).map(
        (name) => (
          <TabButton
            key={name}
            name={name}
            label={t(`titles.${name}`)}
            isActive={name === activeName}
            navigation={navigation}
          />
        ),
      )}
    </BottomBar>
  );
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabRouteName;
  label: string;
  isActive: boolean;
}

const TabButton = memo(function TabButton({
  name,
  label,
  isActive,
  navigation,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      // Returning to a tab keeps its parameters; pressing the active tab resets them.
      onPress={() => navigation.navigate(name, undefined, { merge: !isActive })}
      style={styles.tab}
    >
      <View style={[styles.indicator, isActive && styles.activeIndicator]}>
        <Icon name={DESTINATION_ICONS[name]} color={color} />
      </View>
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, tones, spacing, radii }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    outlineOffset: -spacing.xxs,
  },
  indicator: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  activeIndicator: { backgroundColor: tones.primary.tint },
}));
