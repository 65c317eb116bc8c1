import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/create-styles';

/** Buttons that share the width, and wrap when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
}));
