import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import type { IconName } from '../../types/icon';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

const TILE_SIZE = 72;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  hint,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="subheading" align="center">
          {title}
        </Text>
        {!!hint && (
          <Text color="secondary" align="center">
            {hint}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { gap: spacing.xs, width: '100%', maxWidth: sizes.cardMaxWidth },
}));
