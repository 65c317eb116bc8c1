import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import type { Tone } from '../../theme/colors';
import { DESTINATION_ICONS, type DestinationName } from '../../theme/destination-icons';
import { ListRow } from '../common/ListRow';

interface DestinationRowProps {
  name: DestinationName;
  description: string;
  tone?: Tone;
}

export function DestinationRow({ name, description, tone }: DestinationRowProps): ReactElement {
  const { t } = useTranslation('navigation');
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      icon={DESTINATION_ICONS[name]}
      tone={tone}
      title={t(`titles.${name}`)}
      description={description}
      onPress={() => navigate(name)}
    />
  );
}
