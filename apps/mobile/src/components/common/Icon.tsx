import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement, use } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { IconFontContext } from '../../providers/IconFontProvider';
import { SIZES } from '../../theme/metrics';
import { type ContentColor, useTheme } from '../../theme/theme';
import type { IconName } from '../../types/icon';

interface IconProps {
  name: IconName;
  color?: ContentColor;
  size?: number;
  style?: TextStyle;
}

const glyphStylesBySize: Record<number, TextStyle> = {};

function getGlyphStyle(size: number): TextStyle {
  return (glyphStylesBySize[size] ??= StyleSheet.create({
    glyph: {
      flexShrink: 0,
      width: size,
      height: size,
      fontFamily: MaterialCommunityIcons.getFontFamily(),
      fontSize: size,
      lineHeight: size,
      userSelect: 'none',
    },
  }).glyph);
}

/**
 * Decorative: the text or the control beside it carries the meaning for assistive technology. It
 * draws the glyph itself, because the icon set's component checks the font's state at each mount.
 */
export const Icon = memo(function Icon({
  name,
  color = 'secondary',
  size = SIZES.icon,
  style,
}: IconProps): ReactElement {
  const { contentStyles } = useTheme();
  const isFontLoaded = use(IconFontContext);
  return (
    <Text
      aria-hidden
      accessible={false}
      allowFontScaling={false}
      style={[getGlyphStyle(size), contentStyles[color], style]}
    >
      {isFontLoaded && String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
});
