import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useServices } from '../../hooks/useServices';
import type { NamedFile } from '../../platform/sharing';
import type { IconName } from '../../types/icon';

/** A browser decides by name and type, so the files' megabytes need not be copied at each render. */
const PROBE_FILE = { fileName: 'probe.csv', mimeType: 'text/csv', bytes: new Uint8Array() };

interface FileDelivery {
  method: 'share' | 'download';
  icon: IconName;
  deliverFile: (file: NamedFile) => Promise<void>;
}

/** On desktop, a spreadsheet is downloaded even where the browser could share it. */
export function useFileDelivery(): FileDelivery {
  const { share } = useServices();
  const isDesktop = useIsDesktop();
  return !isDesktop && share.canShareFile(PROBE_FILE)
    ? {
        method: 'share',
        icon: 'share-variant-outline',
        deliverFile: (file) => share.shareFile(file),
      }
    : { method: 'download', icon: 'tray-arrow-down', deliverFile: (file) => share.saveFile(file) };
}
