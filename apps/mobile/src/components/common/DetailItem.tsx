import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';

interface DetailItemProps {
  value: string;
  label?: string;
  icon?: IconName;
}

/** A read-only value, introduced by a label, an icon or both. */
export function DetailItem({ value, label, icon }: DetailItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      {icon && <Icon name={icon} />}
      <View style={styles.texts}>
        {!!label && (
          <Text variant="small" color="secondary">
            {label}
          </Text>
        )}
        <Text selectable>{value}</Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  item: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
}));
