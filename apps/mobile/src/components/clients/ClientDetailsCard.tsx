import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Client } from '@suindara/shared/schemas/client';

import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import type { MenuItem } from '../common/ActionMenu';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { DetailItem } from '../common/DetailItem';
import { IconButton } from '../common/IconButton';
import { useContactActions } from './useContactActions';

const ICONS_BY_FIELD = [
  ['document', 'card-account-details-outline'],
  ['address', 'map-marker-outline'],
  ['accessNotes', 'key-outline'],
  ['phone', 'phone-outline'],
  ['email', 'email-outline'],
  ['notes', 'note-text-outline'],
] as const;

interface ClientDetailsCardProps {
  client: Client;
  onEdit: () => void;
}

export function ClientDetailsCard({ client, onEdit }: ClientDetailsCardProps): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const styles = useStyles();
  const { links } = useServices();
  const actions: MenuItem[] = [
    ...useContactActions(client),
    { label: t('map'), icon: 'map-outline', onPress: () => links.openMaps(client.address) },
  ];
  const [firstDetail, ...otherDetails] = ICONS_BY_FIELD.flatMap(([field, icon]) => {
    const value = client[field];
    return value ? <DetailItem key={field} icon={icon} value={value} /> : [];
  });

  return (
    <Card>
      <View style={styles.firstLine}>
        <View style={styles.firstDetail}>{firstDetail}</View>
        <IconButton
          icon="pencil-outline"
          color="primary"
          label={t('common:actions.edit')}
          onPress={onEdit}
          style={styles.editButton}
        />
      </View>
      {otherDetails}
      <ChipRow>
        {actions.map(({ label, icon, onPress }) => (
          <Chip key={label} label={label} icon={icon} onPress={onPress} />
        ))}
      </ChipRow>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  firstLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  firstDetail: { flex: 1 },
  editButton: { margin: -spacing.md },
}));
