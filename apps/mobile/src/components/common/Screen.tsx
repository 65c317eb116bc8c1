import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, type Ref, use, useEffect } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDesktop } from '../../hooks/useIsDesktop';
import { usePagePadding } from '../../hooks/usePagePadding';
import { BRAND_COLORS } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import { SIZES, SPACING } from '../../theme/metrics';
import { Button } from './Button';
import { Fab, type FabProps } from './Fab';
import { ScreenHeader } from './ScreenHeader';
import { DetailPaneContext } from './SplitView';

const MAX_WIDTHS = { form: SIZES.formMaxWidth, wide: SIZES.wideMaxWidth, full: undefined };

export interface ScreenProps {
  /** Also the title of the browser tab. */
  title: string;
  subtitle?: string;
  /** Controls at the end of the title bar. */
  actions?: ReactNode;
  /** Replaces the title bar with a block in the brand color, which the status bar then matches. */
  header?: ReactNode;
  /** Stays below the header while the content scrolls: a SearchBar, filter chips. */
  toolbar?: ReactNode;
  /** Stays above the safe area and the keyboard: the PrimaryAction. */
  footer?: ReactNode;
  /** A floating "+" button on phones, and a labeled button in the title bar on desktop. */
  addAction?: FabProps;
  width?: keyof typeof MAX_WIDTHS;
  /** When false, the children fill the screen without padding and scroll themselves. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of every signed-in screen: title bar, safe areas, content width and scrolling. */
export function Screen({
  title,
  subtitle,
  actions,
  header,
  toolbar,
  footer,
  addAction,
  width = 'form',
  isScrollable = true,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isDetailPane = use(DetailPaneContext);
  const isAddActionInHeader = useIsDesktop() && !header;
  const padding: ViewStyle = { paddingHorizontal: usePagePadding() };
  const column: ViewStyle = { width: '100%', maxWidth: MAX_WIDTHS[width], alignSelf: 'center' };

  useEffect(() => {
    if (!isDetailPane) navigation.setOptions({ title });
  }, [navigation, isDetailPane, title]);

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={[header ? styles.brandInset : styles.surfaceInset, { height: insets.top }]}>
        {header && insets.top > 0 && <LightStatusBar />}
      </View>
      <View style={!header && !isAddActionInHeader ? undefined : column}>
        {header ?? (
          <ScreenHeader title={title} subtitle={subtitle}>
            {actions}
            {addAction && isAddActionInHeader && (
              <Button variant="filled" icon="plus" {...addAction} />
            )}
          </ScreenHeader>
        )}
      </View>
      {toolbar && <View style={[styles.toolbar, column, padding]}>{toolbar}</View>}
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              column,
              padding,
              {
                paddingBottom:
                  SPACING.xxl + (footer ? 0 : insets.bottom) + (addAction ? SIZES.fab : 0),
              },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, column]}>{children}</View>
        )}
        {addAction && !isAddActionInHeader && <Fab {...addAction} />}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={[styles.footerContent, column, padding]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  surfaceInset: { backgroundColor: colors.surface },
  brandInset: { backgroundColor: BRAND_COLORS.color },
  toolbar: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
}));
