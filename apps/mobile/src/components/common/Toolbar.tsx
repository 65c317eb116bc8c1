import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { usePagePadding } from '../../hooks/usePagePadding';
import { createStyles } from '../../theme/create-styles';

/** Controls above a screen's scrolling content. */
export function Toolbar({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.toolbar, style, { paddingHorizontal: usePagePadding() }]}>{children}</View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toolbar: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
}));
