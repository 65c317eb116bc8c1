import type { ReactElement } from 'react';

import { buildCallUrl } from '@suindara/shared/formats/phone';
import type { ServiceLocation } from '@suindara/shared/schemas/client';

import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { IconButton } from '../common/IconButton';
import { useVisitContact } from './useVisitContact';

/** Call, when the client has a phone, and directions. */
export function ContactButtons({
  visit,
}: {
  visit: ServiceLocation & { address: string };
}): ReactElement {
  const { t } = useTranslation('execution');
  const styles = useStyles();
  const { links } = useServices();
  const { phone } = useVisitContact(visit);
  return (
    <>
      {!!phone && (
        <IconButton
          icon="phone"
          color="primary"
          label={t('order.call')}
          onPress={() => links.openUrl(buildCallUrl(phone))}
          style={styles.button}
        />
      )}
      <IconButton
        icon="directions"
        color="primary"
        label={t('order.directions')}
        onPress={() => links.openMaps(visit.address)}
        style={styles.button}
      />
    </>
  );
}

const useStyles = createStyles(({ tones }) => ({
  button: { backgroundColor: tones.primary.tint },
}));
