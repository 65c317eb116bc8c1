import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOrder } from '../../hooks/useOrder';
import { useServices } from '../../hooks/useServices';
import { useSessionApi } from '../../hooks/useSessionApi';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { IconButton } from '../common/IconButton';
import { PrimaryAction } from '../common/PrimaryAction';
import { EmailSheet } from './EmailSheet';
import { type PrintFallbackReason, PrintFallbackSheet } from './PrintFallbackSheet';
import { ShareSheet } from './ShareSheet';
import { useDocumentOutput } from './useDocumentOutput';
import type { OrderDocument } from './useOrderDocument';

interface DocumentActionsProps extends Omit<OrderDocument, 'images'> {
  /** The image of a signature has not reached the device. */
  lacksSignature: boolean;
}

export const DocumentActions = memo(function DocumentActions({
  order,
  type,
  revision,
  document,
  lacksSignature,
}: DocumentActionsProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { documents, share } = useServices();
  const api = useSessionApi();
  const isOnline = useIsOnline();
  const { isSynced, isMissingOnServer } = useOrder(order.id);
  const [openSheet, setOpenSheet] = useState<'share' | 'email' | null>(null);
  const [fallbackReason, setFallbackReason] = useState<PrintFallbackReason | null>(null);
  const reference = { orderId: order.id, type, revision };
  const { canShareFile, createPdfFile, printDocument } = useDocumentOutput(document, () =>
    api.documents.downloadDocument(reference),
  );
  const canCreateFile = documents.renderPdf !== null || (isOnline && isSynced);

  function getFallbackReason(): PrintFallbackReason {
    if (canCreateFile) return 'failed';
    if (isMissingOnServer) return 'missingOnServer';
    return isOnline ? 'unsynced' : 'offline';
  }

  /** Resolves with false, and offers the print dialog instead, when there is no file. */
  async function deliverFile(method: 'shareFile' | 'saveFile'): Promise<boolean> {
    const file = canCreateFile ? await createPdfFile() : null;
    setOpenSheet(null);
    if (file) await share[method](file);
    else setFallbackReason(getFallbackReason());
    return file !== null;
  }

  const shareAction = (
    <PrimaryAction
      icon="share-variant"
      label={t('common:actions.share')}
      disabledReason={lacksSignature ? t('media.shareReason') : null}
      onPress={() =>
        canCreateFile && !canShareFile ? setOpenSheet('share') : deliverFile('shareFile')
      }
    />
  );
  if (lacksSignature) return shareAction;

  const secondaryActions = [
    { icon: 'download', label: t('downloadPdf'), onPress: () => deliverFile('saveFile') },
    { icon: 'printer-outline', label: t('print'), onPress: printDocument },
  ] as const;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      {isDesktop ? (
        <View style={styles.column}>
          {shareAction}
          <ButtonRow>
            {secondaryActions.map((action) => (
              <Button key={action.icon} {...action} />
            ))}
          </ButtonRow>
        </View>
      ) : (
        <View style={styles.row}>
          {secondaryActions.map((action) => (
            <IconButton key={action.icon} color="primary" {...action} />
          ))}
          <View style={styles.primary}>{shareAction}</View>
        </View>
      )}
      {openSheet === 'share' && (
        <ShareSheet
          order={order}
          type={type}
          onDownload={() => deliverFile('saveFile')}
          onEmail={() => setOpenSheet('email')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'email' && (
        <EmailSheet reference={reference} clientId={order.clientId} onClose={closeSheet} />
      )}
      {fallbackReason && (
        <PrintFallbackSheet
          reason={fallbackReason}
          onPrint={printDocument}
          onClose={() => setFallbackReason(null)}
        />
      )}
    </>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  primary: { flexGrow: 1, marginLeft: spacing.xs },
}));
