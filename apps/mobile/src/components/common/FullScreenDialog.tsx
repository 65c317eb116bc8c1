import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGuardedClose } from '../../hooks/useGuardedClose';
import { useTranslation } from '../../hooks/useTranslation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { createStyles } from '../../theme/create-styles';
import { FeedbackHost } from './FeedbackHost';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SIDE_CONTROLS_WIDTH = 260;

interface FullScreenDialogProps {
  title: string;
  /** Below the content in portrait, and beside it in landscape. */
  controls: ReactNode;
  /** Makes a dismissal ask first. */
  hasUnsavedChanges?: boolean;
  /** Must unmount the dialog. */
  onClose: () => void;
  children: ReactNode;
}

/** Gives one piece of content, such as a canvas or a photo, as much of the screen as possible. */
export function FullScreenDialog({
  title,
  controls,
  hasUnsavedChanges = false,
  onClose,
  children,
}: FullScreenDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // SafeAreaView reads a native provider, and a modal's view hierarchy has none.
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const dismiss = useGuardedClose(hasUnsavedChanges, onClose);
  useUnsavedChangesGuard(hasUnsavedChanges);

  return (
    <Overlay label={title} placement="anchored" onDismiss={dismiss}>
      <FeedbackHost>
        <View
          style={[
            styles.dialog,
            { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
          ]}
        >
          <View style={styles.header}>
            <IconButton icon="close" color="text" label={t('actions.close')} onPress={dismiss} />
            <Text
              role="heading"
              aria-level={2}
              variant="title"
              numberOfLines={2}
              style={styles.fill}
            >
              {title}
            </Text>
          </View>
          <View style={[styles.body, isLandscape && styles.landscapeBody]}>
            <View style={styles.fill}>{children}</View>
            {controls && (
              <View style={[styles.controls, isLandscape && styles.sideControls]}>{controls}</View>
            )}
          </View>
        </View>
      </FeedbackHost>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  dialog: { flex: 1, backgroundColor: colors.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.xs },
  fill: { flex: 1 },
  body: { flex: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  landscapeBody: { flexDirection: 'row' },
  controls: { gap: spacing.md },
  sideControls: { width: SIDE_CONTROLS_WIDTH, maxWidth: '35%' },
}));
