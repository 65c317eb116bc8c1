import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';

const DEFAULT_SIZE = 40;
const ICON_RATIO = 0.55;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconTile({
  icon,
  tone = 'primary',
  size = DEFAULT_SIZE,
}: IconTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} color={tone} size={Math.round(size * ICON_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
