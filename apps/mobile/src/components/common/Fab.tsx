import { memo, type ReactElement } from 'react';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActionHandler } from '../../hooks/useActionHandler';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import type { IconName } from '../../types/icon';
import { BottomBar } from './BottomBar';

const MemoizedFab = memo(FAB);

export interface FabProps {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export function Fab({ label, icon = 'plus', onPress }: FabProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const handlePress = useActionHandler(() => onPress());
  return (
    <BottomBar style={[styles.area, { paddingBottom: insets.bottom, right: insets.right }]}>
      <MemoizedFab
        icon={icon}
        mode="flat"
        color={tones.primary.onColor}
        accessibilityLabel={label}
        onPress={handlePress}
        style={styles.button}
      />
    </BottomBar>
  );
}

const useStyles = createStyles(({ tones, spacing, radii, shadows }) => ({
  area: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
  button: {
    marginRight: spacing.lg,
    marginBottom: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: tones.primary.color,
    boxShadow: shadows.raised,
  },
}));
