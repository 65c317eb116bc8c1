import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import type { ConfirmRequest } from '../../providers/FeedbackProvider';
import { createStyles } from '../../theme/create-styles';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: ConfirmRequest): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay label={title} placement="center" onDismiss={() => resolve(false)}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {!!message && <Text color="secondary">{message}</Text>}
        </ScrollView>
        <ButtonRow>
          <Button
            tone="neutral"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={() => resolve(false)}
          />
          <Button
            variant="filled"
            tone={isDestructive ? 'error' : 'primary'}
            label={confirmLabel}
            onPress={() => resolve(true)}
          />
        </ButtonRow>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  dialog: {
    width: '100%',
    maxWidth: sizes.cardMaxWidth,
    maxHeight: '80%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  texts: { gap: spacing.sm },
}));
