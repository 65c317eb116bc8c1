import type { ReactElement } from 'react';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import type { IconName } from '../../types/icon';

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
  return (
    <FAB
      icon={icon}
      mode="flat"
      color={tones.primary.onColor}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, { marginBottom: insets.bottom, marginRight: insets.right }]}
    />
  );
}

const useStyles = createStyles(({ tones, spacing, radii, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: tones.primary.color,
    boxShadow: shadows.raised,
  },
}));
