import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import type { IconName } from '../../types/icon';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

const TILE_SIZE = 56;

interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  children?: ReactNode;
}

/** The headline of a screen that reports one state. */
export function StatusCard({
  icon,
  tone,
  title,
  description,
  children,
}: StatusCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.headline}>
        <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
        <View style={styles.texts}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text variant="small" color="secondary">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
}));
