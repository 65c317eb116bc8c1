import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import type { IconName } from '../../types/icon';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ICON_BY_TONE: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  onDismiss?: () => unknown;
  children?: ReactNode;
}

/** An inline notice. */
export function Banner({
  tone = 'primary',
  icon = ICON_BY_TONE[tone],
  title,
  message,
  action,
  onDismiss,
  children,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tint, border } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tint, borderColor: border }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        {!!title && <Text variant="label">{title}</Text>}
        {!!message && <Text variant="small">{message}</Text>}
        {children}
        {action && (
          <Button
            {...action}
            variant="text"
            tone={tone === 'neutral' ? 'primary' : tone}
            style={styles.action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('actions.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  content: { flex: 1, gap: spacing.xxs, paddingTop: 1 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  dismiss: { margin: -spacing.md },
}));
