import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string | null;
  icon?: IconName;
  /** The tone of `icon`. */
  tone?: Tone;
  /** Shown in place of `icon`, such as an Avatar. */
  leading?: ReactNode;
  /** Passive content at the end of the row. A row with `onPress` defaults to a chevron. */
  trailing?: ReactNode;
  /** Controls at the end of the row, outside the area that `onPress` covers. */
  actions?: ReactNode;
  /** Passive content below the description. */
  children?: ReactNode;
  isSelected?: boolean;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  onPress,
  actions,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  trailing,
  children,
  isSelected,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const selectionStyle = isSelected && styles.selectedRow;
  const hasActionSlot = actions !== undefined;
  const contentProps = {
    ...accessibilityProps,
    style: [
      styles.content,
      hasActionSlot ? styles.flexible : selectionStyle,
      !!actions && styles.contentBeforeActions,
    ],
    children: (
      <>
        {leading}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {!!description && (
            <Text variant="small" color="secondary">
              {description}
            </Text>
          )}
          {children}
        </View>
        {trailing && <View>{trailing}</View>}
        {trailing === undefined && onPress && !actions && <Icon name="chevron-right" />}
      </>
    ),
  };
  const content = onPress ? (
    <Touchable {...contentProps} onPress={onPress} />
  ) : (
    <View {...contentProps} />
  );
  if (!hasActionSlot) return content;

  return (
    <View style={[styles.row, selectionStyle]}>
      {content}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createStyles(({ tones, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selectedRow: { backgroundColor: tones.primary.tint },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -spacing.xxs,
  },
  flexible: { flex: 1 },
  contentBeforeActions: { paddingRight: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '50%',
    paddingRight: spacing.xs,
  },
}));
