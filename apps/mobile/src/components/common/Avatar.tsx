import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { TYPOGRAPHY } from '../../theme/typography';
import { Text } from './Text';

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
  const styles = useStyles();
  const sizeStyles = getSizeStyles(size);
  return (
    <View aria-hidden style={[styles.circle, sizeStyles.circle]}>
      <Text
        variant="captionStrong"
        color="primary"
        allowFontScaling={false}
        style={sizeStyles.initials}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
});

const getSizeStyles = weakMapMemoize((size: number) =>
  StyleSheet.create({
    circle: { width: size, height: size },
    initials: {
      fontSize: Math.max(TYPOGRAPHY.captionStrong.fontSize, size * FONT_RATIO),
      lineHeight: size,
    },
  }),
);

const useStyles = createStyles(({ tones, radii }) => ({
  circle: { alignItems: 'center', borderRadius: radii.round, backgroundColor: tones.primary.tint },
}));
