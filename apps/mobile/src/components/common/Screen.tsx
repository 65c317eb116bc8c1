import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, type Ref, use } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDesktop } from '../../hooks/useIsDesktop';
import { usePagePadding } from '../../hooks/usePagePadding';
import { BRAND_COLORS } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import { SIZES, SPACING } from '../../theme/metrics';
import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { DeferredMount } from './DeferredMount';
import { DocumentTitle } from './DocumentTitle';
import { Fab, type FabProps } from './Fab';
import { ListColumnContext } from './List';
import { ScreenHeader } from './ScreenHeader';
import { DetailPaneContext } from './SplitView';
import { Toolbar } from './Toolbar';

const FULL_COLUMN = { width: '100%', alignSelf: 'center' } as const;
const COLUMN_STYLES = StyleSheet.create({
  form: { ...FULL_COLUMN, maxWidth: SIZES.formMaxWidth },
  wide: { ...FULL_COLUMN, maxWidth: SIZES.wideMaxWidth },
  full: FULL_COLUMN,
});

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
  width?: keyof typeof COLUMN_STYLES;
  /** When false, the children fill the screen without padding and scroll themselves. */
  isScrollable?: boolean;
  /** For a List child, which then spans the window, so that it scrolls from the page margins too. */
  hasList?: boolean;
  /** For costly children. On a phone, they mount a frame after the bars have answered the tap. */
  isContentDeferred?: boolean;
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
  hasList = false,
  isScrollable = !hasList,
  isContentDeferred = false,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDetailPane = use(DetailPaneContext);
  const isDesktop = useIsDesktop();
  const isAddActionInHeader = isDesktop && !header;
  // On desktop the footer follows short content, and stays at the bottom while long content scrolls.
  const isFooterInline = isDesktop && isScrollable && !!footer;
  const padding: ViewStyle = { paddingHorizontal: usePagePadding() };
  const column = COLUMN_STYLES[width];
  const content = (
    <DeferredMount isDeferred={isContentDeferred && !isDesktop}>{children}</DeferredMount>
  );

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {!isDetailPane && <DocumentTitle title={title} />}
      {insets.top > 0 && (
        <View style={[header ? styles.brandInset : styles.surfaceInset, { height: insets.top }]}>
          {header && <LightStatusBar />}
        </View>
      )}
      <View style={(isDesktop || !!header) && column}>
        {header ?? (
          <ScreenHeader title={title} subtitle={subtitle}>
            {actions}
            {addAction && isAddActionInHeader && (
              <Button variant="filled" icon="plus" {...addAction} />
            )}
          </ScreenHeader>
        )}
      </View>
      {toolbar && <Toolbar style={column}>{toolbar}</Toolbar>}
      <View style={isFooterInline ? styles.fittedBody : styles.body}>
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            // Content without a control could not otherwise be scrolled from the keyboard.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            contentContainerStyle={[
              styles.scrollContent,
              column,
              padding,
              {
                paddingBottom:
                  (isFooterInline ? SPACING.sm : SPACING.xxl) +
                  (footer ? 0 : insets.bottom) +
                  (addAction ? SIZES.fab : 0),
              },
            ]}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[styles.body, !hasList && column]}>
            <ListColumnContext value={column}>{content}</ListColumnContext>
          </View>
        )}
        {addAction && !isAddActionInHeader && <Fab {...addAction} />}
      </View>
      {footer && (
        <BottomBar style={[!isDesktop && styles.phoneFooter, { paddingBottom: insets.bottom }]}>
          <View style={[styles.footerContent, column, padding]}>{footer}</View>
        </BottomBar>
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
  body: { flex: 1 },
  fittedBody: { flexShrink: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.lg },
  phoneFooter: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
}));
