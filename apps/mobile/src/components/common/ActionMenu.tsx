import { type ReactElement, useRef, useState } from 'react';
import { Dimensions, ScrollView, View, type ViewStyle } from 'react-native';

import { useActionHandler } from '../../hooks/useActionHandler';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import type { ContentColor } from '../../theme/theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const POPOVER_WIDTH = 280;

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  isDestructive?: boolean;
  /** Disables the item and is shown below its label. */
  disabledReason?: string | null;
}

interface ActionMenuProps {
  /** `false` entries are skipped, so that `canEdit && item` works. */
  items: readonly (MenuItem | false)[];
  /** The accessible name of the trigger. */
  label?: string;
  /** The heading of the sheet on phones: the name of what the items act on. */
  title?: string;
  color?: ContentColor;
  /** Replaces the three-dot button. */
  renderTrigger?: (openMenu: () => void) => ReactElement;
}

/** Opens toward the center of the window, where there is room. */
function getPopoverPosition(x: number, y: number, width: number, height: number): ViewStyle {
  const window = Dimensions.get('window');
  return {
    ...(x < POPOVER_WIDTH ? { left: x } : { right: window.width - x - width }),
    ...(y < window.height / 2 ? { top: y + height } : { bottom: window.height - y }),
  };
}

/** A popover on desktop and a sheet on phones. */
export function ActionMenu({
  items,
  label,
  title,
  color,
  renderTrigger,
}: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const triggerRef = useRef<View>(null);
  const [presentation, setPresentation] = useState<'sheet' | ViewStyle | null>(null);
  const menuLabel = label ?? t('actions.moreOptions');

  function openMenu(): void {
    if (!isDesktop) return setPresentation('sheet');
    triggerRef.current?.measureInWindow((...frame) =>
      setPresentation(getPopoverPosition(...frame)),
    );
  }
  const closeMenu = (): void => setPresentation(null);
  const selectItem = useActionHandler((item: MenuItem) => {
    closeMenu();
    return item.onPress();
  });

  const menu = presentation && (
    <View role="menu" aria-label={menuLabel}>
      {items.map(
        (item) => item && <MenuRow key={item.label} {...item} onPress={() => selectItem(item)} />,
      )}
    </View>
  );

  return (
    <View ref={triggerRef} collapsable={false}>
      {renderTrigger?.(openMenu) ?? (
        <IconButton icon="dots-vertical" label={menuLabel} color={color} onPress={openMenu} />
      )}
      {presentation === 'sheet' && (
        <Sheet title={title ?? menuLabel} isPadded={false} onClose={closeMenu}>
          {menu}
        </Sheet>
      )}
      {presentation && presentation !== 'sheet' && (
        <Overlay label={menuLabel} placement="anchored" onDismiss={closeMenu}>
          <ScrollView style={[styles.popover, presentation]}>{menu}</ScrollView>
        </Overlay>
      )}
    </View>
  );
}

function MenuRow({ label, icon, onPress, isDestructive, disabledReason }: MenuItem): ReactElement {
  const styles = useStyles();
  const enabledColor = isDestructive ? 'error' : 'text';
  const color = disabledReason ? 'secondary' : enabledColor;
  return (
    <Touchable role="menuitem" disabled={!!disabledReason} onPress={onPress} style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={styles.rowTexts}>
        <Text color={color}>{label}</Text>
        {!!disabledReason && (
          <Text variant="caption" color="secondary">
            {disabledReason}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  popover: {
    position: 'absolute',
    width: POPOVER_WIDTH,
    maxHeight: '45%',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    outlineOffset: -spacing.xxs,
  },
  rowTexts: { flex: 1 },
}));
