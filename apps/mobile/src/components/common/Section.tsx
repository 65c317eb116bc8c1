import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { Text } from './Text';

interface SectionProps {
  title: string;
  description?: string;
  /** Shown at the end of the title line, usually a text Button. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="bodyStrong">
            {title}
          </Text>
          {!!description && (
            <Text variant="small" color="secondary">
              {description}
            </Text>
          )}
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes, typography }) => ({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  titles: { flex: 1, gap: spacing.xxs },
  // As high as the title, so that sections side by side line up.
  action: {
    maxWidth: '60%',
    marginVertical: (typography.bodyStrong.lineHeight - sizes.touchTarget) / 2,
  },
}));
