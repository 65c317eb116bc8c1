import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** A doubt about the value that does not block saving. It replaces `hint`. */
  warning?: string | null | false;
  /** Replaces `warning` and `hint`. */
  error?: string;
}

/** The label above a control and the message below it. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  warning,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const problem = error || warning;
  return (
    <View style={styles.frame}>
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="small" color="secondary">{` (${t('fields.optional')})`}</Text>
        )}
      </Text>
      {children}
      {!!problem && (
        <Text role="alert" variant="small" color={error ? 'error' : 'warning'}>
          {problem}
        </Text>
      )}
      {!problem && !!hint && (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ frame: { gap: spacing.xs } }));
