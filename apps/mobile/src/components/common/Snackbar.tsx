import type { ReactElement } from 'react';
import { Snackbar as PaperSnackbar } from 'react-native-paper';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import type { SnackbarRequest } from '../../providers/FeedbackProvider';
import { createStyles } from '../../theme/create-styles';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Clears the primary action and, on phones, a tab bar below it. */
const BOTTOM_OFFSETS = { phone: 132, desktop: 80 };

export function Snackbar({ message, action, isError, dismiss }: SnackbarRequest): ReactElement {
  const styles = useStyles();
  const bottom = BOTTOM_OFFSETS[useIsDesktop() ? 'desktop' : 'phone'];
  const { run: runAction } = useAsyncAction(() => action?.onPress());
  return (
    <PaperSnackbar
      visible
      role={isError ? 'alert' : 'status'}
      elevation={0}
      duration={action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS}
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
  wrapper: { alignSelf: 'center', maxWidth: sizes.dialogMaxWidth },
  passiveWrapper: { pointerEvents: 'none' },
  snackbar: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.raised,
  },
  action: { minHeight: sizes.touchTarget },
}));
