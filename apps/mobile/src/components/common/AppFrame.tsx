import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';

import { useListTabOrder } from '../../hooks/useListTabOrder';
import { WindowProvider } from '../../providers/WindowProvider';
import { createStyles } from '../../theme/create-styles';
import { ErrorBoundary } from './ErrorBoundary';
import { FeedbackHost } from './FeedbackHost';
import { WebPressableStyles } from './WebPressable';

/**
 * The root view. It avoids the keyboard for every screen, because KeyboardAvoidingView needs no
 * offset only when it starts at the top of the window.
 */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  useListTabOrder();
  return (
    <WindowProvider>
      {Platform.OS === 'web' && <WebPressableStyles />}
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View style={styles.frame}>
          <FeedbackHost>
            <ErrorBoundary>{children}</ErrorBoundary>
          </FeedbackHost>
        </View>
      </KeyboardAvoidingView>
    </WindowProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.page },
}));
