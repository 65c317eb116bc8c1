import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface PrimaryActionProps extends Pick<
  ButtonProps,
  'label' | 'icon' | 'tone' | 'isLoading' | 'onPress'
> {
  /** Disables the action and is shown above it. */
  disabledReason?: string | null;
}

/** The one main action of a screen or sheet; it belongs in the `footer`. */
export function PrimaryAction({
  disabledReason,
  ...buttonProps
}: PrimaryActionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {!!disabledReason && (
        <Text
          variant="small"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color="secondary"
          align="center"
        >
          {disabledReason}
        </Text>
      )}
      <Button {...buttonProps} variant="filled" disabled={!!disabledReason} style={styles.button} />
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  container: { gap: spacing.sm },
  button: { minHeight: sizes.primaryActionHeight, borderRadius: radii.card },
}));
