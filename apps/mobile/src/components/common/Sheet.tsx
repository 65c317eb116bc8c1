import { NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGuardedClose } from '../../hooks/useGuardedClose';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useTranslation } from '../../hooks/useTranslation';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { createStyles } from '../../theme/create-styles';
import { SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { BottomBar } from './BottomBar';
import { FeedbackHost } from './FeedbackHost';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.8;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** For the `aria-controls` of the control that opens the sheet. */
  id?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Makes a dismissal ask first. */
  hasUnsavedChanges?: boolean;
  /** Stays below the title while the content scrolls. */
  toolbar?: ReactNode;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** When false, the sheet takes its full height, and the children fill it without padding. */
  isScrollable?: boolean;
  /** False for ListRow children, which pad themselves. */
  isPadded?: boolean;
  children: ReactNode;
}

/** A bottom sheet on phones and a centered dialog on desktop. It is open while it is mounted. */
export function Sheet({
  hasUnsavedChanges = false,
  onClose,
  ...panelProps
}: SheetProps): ReactElement {
  const isInsideRoute = !!use(NavigationRouteContext);
  const placement = useIsDesktop() ? 'center' : 'bottom';
  const [isVisible, setIsVisible] = useState(true);
  const dismiss = useGuardedClose(hasUnsavedChanges, () => setIsVisible(false));
  useUnloadWarning(hasUnsavedChanges);

  return (
    <>
      <Overlay
        label={panelProps.title}
        placement={placement}
        isVisible={isVisible}
        onDismiss={dismiss}
        onHidden={onClose}
      >
        <FeedbackHost>
          <SheetPanel {...panelProps} onClose={dismiss} />
        </FeedbackHost>
      </Overlay>
      {isInsideRoute && hasUnsavedChanges && <RouteRemovalGuard />}
    </>
  );
}

/** A browser's Back button removes the screen below the sheet, and the sheet with it. */
function RouteRemovalGuard(): null {
  useUnsavedChangesGuard(true);
  return null;
}

function SheetPanel({
  id,
  title,
  subtitle,
  onClose,
  toolbar,
  footer,
  isScrollable = true,
  isPadded = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  const bottomInset = isDesktop ? 0 : insets.bottom;
  // Relative to the window, so that the sheet may use all the room that a keyboard leaves.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const closeButton = (
    <IconButton
      icon="close"
      label={t('actions.close')}
      onPress={onClose}
      style={styles.closeButton}
    />
  );

  // A browser focuses the dialog's first control. On desktop that should be the first field; on a
  // phone a focused field would open the keyboard, so the close button comes first.
  return (
    <View
      id={id}
      style={[
        styles.panel,
        isDesktop
          ? styles.dialog
          : { marginTop: insets.top, paddingBottom: footer ? 0 : bottomInset },
        isScrollable ? { maxHeight } : { height: maxHeight },
      ]}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          numberOfLines={3}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="small"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            color="secondary"
            numberOfLines={3}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {!isDesktop && closeButton}
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={isPadded ? styles.content : styles.rowContent}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && (
        <BottomBar style={[styles.footer, { paddingBottom: SPACING.lg + bottomInset }]}>
          {footer}
        </BottomBar>
      )}
      {isDesktop && closeButton}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  panel: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialog: { maxWidth: sizes.dialogMaxWidth, borderRadius: radii.sheet, boxShadow: shadows.raised },
  header: {
    gap: spacing.xxs,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    paddingRight: sizes.touchTarget + spacing.md,
  },
  closeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xs },
  rowContent: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
