import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Spinner } from './Spinner';
import { Text } from './Text';

const SPINNER_DELAY_MS = 150;
const SPINNER_SIZE = 32;

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSpinner = useDelayedFlag(true, SPINNER_DELAY_MS);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? t('loading')}
      style={styles.container}
    >
      <View style={styles.spinner}>{hasSpinner && <Spinner size={SPINNER_SIZE} />}</View>
      {!!message && (
        <Text color="secondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  spinner: { height: SPINNER_SIZE },
}));
