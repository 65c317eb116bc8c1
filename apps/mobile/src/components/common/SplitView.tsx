import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsDesktop } from '../../hooks/useIsDesktop';
import { createStyles } from '../../theme/create-styles';

/** True inside the detail pane, where a Screen has no Back button and does not name the route. */
export const DetailPaneContext = createContext(false);

interface SplitViewProps {
  list: ReactNode;
  /** The selected item's Screen, or an EmptyState. It is rendered at desktop width only. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  return (
    <View style={styles.container}>
      <View style={isDesktop ? styles.listPane : styles.flexiblePane}>{list}</View>
      {isDesktop && (
        <View style={styles.flexiblePane}>
          <DetailPaneContext value>{detail}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  listPane: { width: sizes.listPaneWidth, borderRightWidth: 1, borderRightColor: colors.border },
  flexiblePane: { flex: 1 },
}));
