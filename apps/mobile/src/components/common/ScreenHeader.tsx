import { useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { isOverflowTab, isTabRoute } from '../../types/routes';
import { IconButton } from './IconButton';
import { DetailPaneContext } from './SplitView';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { goBack } = useAppNavigation();
  const routeName = useRoute().name;
  const isTopLevel = isTabRoute(routeName) && (isDesktop || !isOverflowTab(routeName));
  const hasBackButton = !use(DetailPaneContext) && !isTopLevel;

  return (
    <View style={[styles.header, isDesktop ? styles.desktopHeader : styles.phoneHeader]}>
      {hasBackButton && (
        <IconButton
          icon="arrow-left"
          color="text"
          label={t('actions.back')}
          onPress={goBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="small"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.actions, isDesktop && styles.desktopActions]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  phoneHeader: {
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  desktopHeader: { paddingHorizontal: spacing.xxl, paddingTop: spacing.lg },
  backButton: { marginLeft: -spacing.md },
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
  desktopActions: { gap: spacing.sm },
}));
