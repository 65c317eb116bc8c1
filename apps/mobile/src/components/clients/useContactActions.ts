import { buildCallUrl, buildWhatsAppUrl } from '@suindara/shared/formats/phone';
import type { ClientContact } from '@suindara/shared/schemas/client';

import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../../types/icon';
import type { MenuItem } from '../common/ActionMenu';

/** Call, WhatsApp and e-mail, for the channels that a client or contact has. */
export function useContactActions({
  phone,
  email,
}: Pick<ClientContact, 'phone' | 'email'>): MenuItem[] {
  const { t } = useTranslation('clients');
  const { links } = useServices();

  function createAction(label: string, icon: IconName, buildUrl: () => string): MenuItem {
    return { label, icon, onPress: () => links.openUrl(buildUrl()) };
  }

  return [
    ...(phone
      ? [
          createAction(t('call'), 'phone-outline', () => buildCallUrl(phone)),
          createAction('WhatsApp', 'whatsapp', () => buildWhatsAppUrl(phone, '')),
        ]
      : []),
    ...(email ? [createAction(t('fields.email'), 'email-outline', () => `mailto:${email}`)] : []),
  ];
}
