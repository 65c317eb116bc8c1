import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { usePagePadding } from '../../hooks/usePagePadding';
import { createStyles } from '../../theme/create-styles';

export function TabScrollView({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingHorizontal: usePagePadding() }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.md },
}));
