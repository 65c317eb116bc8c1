import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMember } from '../../hooks/useMember';
import { useSignOut } from '../../hooks/useSignOut';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { DESTINATION_ICONS } from '../../theme/destination-icons';
import { SIZES } from '../../theme/metrics';
import { ActionMenu } from '../common/ActionMenu';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const AVATAR_SIZE = 32;
const DESTINATIONS = ['Account', 'SyncStatus'] as const;

export function AccountMenu(): ReactElement {
  const { t } = useTranslation(['account', 'navigation']);
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const member = useMember();
  const signOut = useSignOut();

  return (
    <ActionMenu
      label={t('menu')}
      items={[
        ...DESTINATIONS.map((name) => ({
          label: t(`navigation:titles.${name}`),
          icon: DESTINATION_ICONS[name],
          onPress: () => navigate(name),
        })),
        { label: t('signOut'), icon: 'logout', onPress: signOut },
      ]}
      renderTrigger={(openMenu) => (
        <Touchable
          aria-label={t('menu')}
          aria-haspopup="menu"
          onPress={openMenu}
          style={styles.trigger}
        >
          <Avatar name={member.name} size={AVATAR_SIZE} />
          <Icon name="chevron-down" size={SIZES.smallIcon} />
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
}));
