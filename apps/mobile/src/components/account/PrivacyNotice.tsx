import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const TOPICS = ['user', 'company', 'device', 'access', 'tracking', 'deletion'] as const;

export function PrivacyNotice(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'privacy' });
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`${topic}.title`)}>
          <Text color="secondary">{t(`${topic}.text`)}</Text>
        </Section>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ notice: { gap: spacing.lg } }));
