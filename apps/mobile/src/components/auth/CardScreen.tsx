import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/create-styles';
import { Card } from '../common/Card';
import { OwlMark } from '../common/OwlMark';
import { Text } from '../common/Text';

const MARK_SIZE = 64;

interface CardScreenProps {
  title: string;
  subtitle?: string;
  /** Text buttons below the card. */
  links?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of the screens that come before the navigator: one centered card with the mark. */
export function CardScreen({
  title,
  subtitle,
  links,
  footer,
  children,
}: CardScreenProps): ReactElement {
  const styles = useStyles();

  useEffect(() => {
    if (Platform.OS === 'web') document.title = title;
  }, [title]);

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.column}>
          <Card style={styles.card}>
            <View style={styles.header}>
              <OwlMark size={MARK_SIZE} />
              <Text
                role="heading"
                aria-level={1}
                variant="display"
                align="center"
                style={styles.title}
              >
                {title}
              </Text>
              {!!subtitle && (
                <Text color="secondary" align="center" style={styles.subtitle}>
                  {subtitle}
                </Text>
              )}
            </View>
            {children}
          </Card>
          <View style={styles.links}>{links}</View>
          {footer}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  column: { width: '100%', maxWidth: sizes.cardMaxWidth, gap: spacing.sm },
  card: { gap: spacing.lg, padding: spacing.xxl },
  header: { alignItems: 'center', paddingVertical: spacing.sm },
  title: { marginTop: spacing.lg },
  subtitle: { alignSelf: 'stretch', marginTop: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
