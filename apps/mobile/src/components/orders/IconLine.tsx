import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { SIZES } from '../../theme/metrics';
import type { IconName } from '../../types/icon';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** A secondary fact on a card. */
export const IconLine = memo(function IconLine({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={SIZES.smallIcon} style={styles.icon} />
      <Text variant="small" color="secondary" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', gap: spacing.sm },
  icon: { marginTop: spacing.xxs },
  text: { flex: 1 },
}));
