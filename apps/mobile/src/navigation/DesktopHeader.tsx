import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountMenu } from '../components/account/AccountMenu';
import { OwlMark } from '../components/common/OwlMark';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useMember } from '../hooks/useMember';
import { useTranslation } from '../hooks/useTranslation';
import { createStyles } from '../theme/create-styles';
import { TAB_ROUTE_NAMES } from '../types/routes';
import { HeaderSearch } from './HeaderSearch';
import { canOpenRoute } from './routes';

const MARK_SIZE = 32;

export function DesktopHeader({ state }: { state: NavigationState }): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { navigate } = useAppNavigation();
  const { role } = useMember();
  const [tabsRoute] = state.routes;
  const activeName = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? TAB_ROUTE_NAMES[0];

  return (
    <View role="banner" style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.brand}>
        <OwlMark size={MARK_SIZE} />
        <Text variant="heading">{t('common:appName')}</Text>
      </View>
      <ScrollView
        horizontal
        role="tablist"
        aria-label={t('mainNavigation')}
        showsHorizontalScrollIndicator={false}
      >
        {TAB_ROUTE_NAMES.filter((name) => canOpenRoute(role, name)).map((name) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === activeName}
            onPress={() => navigate(name)}
            style={[styles.destination, name === activeName && styles.activeDestination]}
          >
            <Text variant="label" color={name === activeName ? 'primary' : 'secondary'}>
              {t(`titles.${name}`)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      <HeaderSearch />
      <AccountMenu />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, sizes }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xxl,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: spacing.lg },
  destination: {
    justifyContent: 'center',
    minHeight: sizes.desktopHeaderHeight,
    paddingHorizontal: spacing.card,
    paddingTop: spacing.xxs,
    borderBottomWidth: spacing.xxs,
    borderBottomColor: 'transparent',
    outlineOffset: -spacing.xxs,
  },
  activeDestination: { borderBottomColor: tones.primary.color },
}));
