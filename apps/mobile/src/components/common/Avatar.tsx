import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { useTheme } from '../../theme/theme';

const DEFAULT_SIZE = 40;
const FONT_RATIO = 0.4;

interface AvatarProps {
  name: string;
  size?: number;
}

/** The first letters of the first and the last word. */
function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export const Avatar = memo(function Avatar({
  name,
  size = DEFAULT_SIZE,
}: AvatarProps): ReactElement {
  const { tones, typography } = useTheme();
  const { fontSize: minFontSize, fontWeight } = typography.captionStrong;
  return (
    <View aria-hidden>
      <PaperAvatar.Text
        label={getInitials(name)}
        size={size}
        color={tones.primary.color}
        maxFontSizeMultiplier={1}
        style={{ backgroundColor: tones.primary.tint }}
        labelStyle={{
          fontSize: Math.max(minFontSize, size * FONT_RATIO),
          fontWeight,
          lineHeight: size,
        }}
      />
    </View>
  );
});
