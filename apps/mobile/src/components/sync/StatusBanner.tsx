import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePagePadding } from '../../hooks/usePagePadding';
import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import type { IconName } from '../../types/icon';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export interface StatusBannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  onPress: () => void;
}

/** One line across the top of the app. */
export function StatusBanner({ tone, icon, message, onPress }: StatusBannerProps): ReactElement {
  const styles = useStyles();
  const { tint, border } = useTheme().tones[tone];
  const insets = useSafeAreaInsets();
  const paddingHorizontal = usePagePadding() + Math.max(insets.left, insets.right);
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.banner,
        { paddingHorizontal, backgroundColor: tint, borderBottomColor: border },
      ]}
    >
      <Icon name={icon} color={tone} />
      <Text
        variant="label"
        color={tone}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      <Icon name="chevron-right" color={tone} />
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    outlineOffset: -spacing.xxs,
  },
  message: { flex: 1 },
}));
