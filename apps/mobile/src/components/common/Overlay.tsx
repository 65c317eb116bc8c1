import { type ReactElement, type ReactNode, use, useLayoutEffect, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import {
  MODAL_DISMISSAL_MS,
  recordModalDismissal,
  runAfterModalDismissal,
} from '../../platform/modal-dismissal';
import { WindowContext } from '../../providers/WindowProvider';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const DURATIONS = { enterMs: 180, exitMs: 120 };
// The animation library replaces a duration of 0 with its default of one second.
const REDUCED_DURATIONS = { enterMs: 1, exitMs: 1 };
const BACKDROP_OPACITY = 0.5;

interface OverlayProps {
  /** The dialog's accessible name. */
  label: string;
  /** `anchored` leaves the position to the child and does not dim the screen. */
  placement: 'bottom' | 'center' | 'anchored';
  /** Setting it to false plays the exit animation and then calls `onHidden`. */
  isVisible?: boolean;
  /** Called for a press on the backdrop, Escape and the Android back button. */
  onDismiss: () => void;
  onHidden?: () => void;
  children: ReactNode;
}

/** The modal layer under sheets, dialogs and menus. It keeps its child above the keyboard. */
export function Overlay({
  label,
  placement,
  isVisible = true,
  onDismiss,
  onHidden,
  children,
}: OverlayProps): ReactElement | null {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const { insets, isMotionReduced } = use(WindowContext);
  const { enterMs, exitMs } = isMotionReduced ? REDUCED_DURATIONS : DURATIONS;
  // The second tap of a double tap on the opening control lands on the backdrop.
  const hasEntered = useRef(false);
  const isSliding = placement === 'bottom';
  const [isPresented, setIsPresented] = useState(MODAL_DISMISSAL_MS === 0);

  // It runs after the cleanup of an overlay that the same commit removes.
  useLayoutEffect(() => {
    runAfterModalDismissal(() => setIsPresented(true));
    return recordModalDismissal;
  }, []);

  if (!isPresented) return null;
  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={enterMs}
      animationOutTiming={exitMs}
      backdropTransitionInTiming={enterMs}
      backdropTransitionOutTiming={exitMs}
      backdropOpacity={placement === 'anchored' ? 1 : BACKDROP_OPACITY}
      // The default backdrop is focusable, so it would be the dialog's first tab stop.
      customBackdrop={
        <View
          onStartShouldSetResponder={() => hasEntered.current}
          onResponderRelease={() => onDismiss()}
          style={[
            styles.backdrop,
            placement !== 'anchored' && { backgroundColor: colors.backdrop },
          ]}
        />
      }
      deviceWidth={window.width}
      deviceHeight={window.height}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      onBackButtonPress={() => onDismiss()}
      onModalShow={() => (hasEntered.current = true)}
      onModalHide={onHidden}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={[styles.keyboardArea, styles[placement]]}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
  keyboardArea: { flex: 1, pointerEvents: 'box-none' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  anchored: {},
});
