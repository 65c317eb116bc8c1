import type { ReactElement } from 'react';

import { buildCoverMessage } from '@suindara/shared/documents/cover-message';
import { buildWhatsAppUrl } from '@suindara/shared/formats/phone';

import { usePublicUrl } from '../../hooks/usePublicUrl';
import { useRow } from '../../hooks/useRow';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import type { OrderDocument } from './useOrderDocument';

interface ShareSheetProps extends Pick<OrderDocument, 'order' | 'type'> {
  /** Resolves with whether the file was saved. */
  onDownload: () => Promise<boolean>;
  onEmail: () => void;
  onClose: () => void;
}

/** Stands in for the system share sheet in a browser that cannot share files. */
export function ShareSheet({
  order,
  type,
  onDownload,
  onEmail,
  onClose,
}: ShareSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const { links } = useServices();
  const publicUrl = usePublicUrl();
  const client = useRow('clients', order.clientId);

  async function openWhatsApp(): Promise<void> {
    if (!(await onDownload())) return;
    const { text } = buildCoverMessage(type, order, publicUrl);
    await links.openUrl(buildWhatsAppUrl(client?.phone ?? null, text));
  }

  return (
    <Sheet
      title={t('share.title')}
      subtitle={`${t(`types.${type}`)} · ${order.completionSnapshot.clientName}`}
      isPadded={false}
      onClose={onClose}
    >
      <ListRow
        icon="whatsapp"
        tone="success"
        title={t('share.whatsApp')}
        description={t('share.whatsAppHint')}
        onPress={openWhatsApp}
      />
      <ListRow
        icon="email-outline"
        title={t('share.email')}
        description={t('share.emailHint')}
        onPress={onEmail}
      />
      <ListRow icon="download" title={t('downloadPdf')} onPress={onDownload} />
    </Sheet>
  );
}
