import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A passive label on a tint. */
export const Tag = memo(function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const styles = useStyles();
  const { tintStyles, sizes } = useTheme();
  return (
    <View style={[styles.tag, tintStyles[tone]]}>
      {icon && <Icon name={icon} color={tone} size={sizes.smallIcon} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const useStyles = createStyles(({ spacing, radii }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.statusChip,
  },
  label: { flexShrink: 1 },
}));
