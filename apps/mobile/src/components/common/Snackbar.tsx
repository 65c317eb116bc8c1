import type { ReactElement } from 'react';
import { Snackbar as PaperSnackbar } from 'react-native-paper';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { SnackbarRequest } from '../../providers/FeedbackProvider';
import { createStyles } from '../../theme/create-styles';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and a footer with the primary action. */
const BOTTOM_OFFSET = 80;

export function Snackbar({ message, action, isError, dismiss }: SnackbarRequest): ReactElement {
  const styles = useStyles();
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
      wrapperStyle={[styles.wrapper, !action && styles.passiveWrapper]}
      style={styles.snackbar}
    >
      {message}
    </PaperSnackbar>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes, shadows }) => ({
  wrapper: {
    bottom: BOTTOM_OFFSET,
    alignSelf: 'center',
    maxWidth: sizes.dialogMaxWidth,
  },
  passiveWrapper: { pointerEvents: 'none' },
  snackbar: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.raised,
  },
  action: { minHeight: sizes.touchTarget },
}));
