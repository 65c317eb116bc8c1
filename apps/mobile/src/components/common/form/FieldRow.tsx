import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../../../theme/create-styles';

const MIN_FIELD_WIDTH = 150;

/** Fields of equal width side by side. They stack on narrow screens and with large text. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
}));
