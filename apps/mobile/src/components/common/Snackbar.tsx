import type { ReactElement } from 'react';
import { Snackbar as PaperSnackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActionHandler } from '../../hooks/useActionHandler';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import type { SnackbarRequest } from '../../providers/FeedbackProvider';
import { createStyles } from '../../theme/create-styles';

/** Clears a primary action at the bottom of any pane. */
const DESKTOP_OFFSET = 80;

interface SnackbarProps extends SnackbarRequest {
  /** The height of the bars at the bottom of a phone's screen. */
  offset: number;
}

export function Snackbar({
  message,
  action,
  isError,
  dismiss,
  offset,
}: SnackbarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = useIsDesktop() ? DESKTOP_OFFSET + insets.bottom : Math.max(offset, insets.bottom);
  const runAction = useActionHandler(() => action?.onPress());
  return (
    <PaperSnackbar
      visible
      role={isError ? 'alert' : 'status'}
      elevation={0}
      duration={Infinity}
      action={action && { label: action.label, contentStyle: styles.action, onPress: runAction }}
      onDismiss={dismiss}
      pointerEvents={action ? 'auto' : 'none'}
      wrapperStyle={[styles.wrapper, { bottom }, !action && styles.passiveWrapper]}
      style={styles.snackbar}
    >
      {message}
    </PaperSnackbar>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes, shadows }) => ({
  wrapper: { alignSelf: 'center', maxWidth: sizes.dialogMaxWidth, paddingBottom: 0 },
  passiveWrapper: { pointerEvents: 'none' },
  snackbar: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.raised,
  },
  action: { minHeight: sizes.touchTarget },
}));
