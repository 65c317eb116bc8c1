import { memo, type ReactElement } from 'react';

import { createStyles } from '../../theme/create-styles';
import type { ContentColor } from '../../theme/theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_SIZE = 24;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ContentColor;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, touchableProps.disabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} size={ICON_SIZE} />
    </Touchable>
  );
});

const useStyles = createStyles(({ radii }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  disabled: { opacity: 0.4 },
}));
