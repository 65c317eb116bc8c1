import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useServices } from '../../hooks/useServices';
import type { NamedFile } from '../../platform/sharing';
import type { IconName } from '../../types/icon';

interface FileDelivery {
  method: 'share' | 'download';
  icon: IconName;
  deliverFile: () => Promise<void>;
}

/** At a desk, a spreadsheet is downloaded even where the browser could share it. */
export function useFileDelivery(file: NamedFile): FileDelivery {
  const { share } = useServices();
  const isDesktop = useIsDesktop();
  return !isDesktop && share.canShareFile(file)
    ? { method: 'share', icon: 'share-variant-outline', deliverFile: () => share.shareFile(file) }
    : { method: 'download', icon: 'tray-arrow-down', deliverFile: () => share.saveFile(file) };
}
