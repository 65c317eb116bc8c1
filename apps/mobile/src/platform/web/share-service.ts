import type { NamedFile, ShareService } from '../sharing';

/** The browser reads an object URL some time after the click that starts its download. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function createFile({ fileName, mimeType, bytes }: NamedFile): File {
  return new File([new Uint8Array(bytes)], fileName, { type: mimeType });
}

async function shareData(data: ShareData): Promise<void> {
  await navigator.share(data).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

function saveFile(file: NamedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(createFile(file));
  link.download = file.fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  return Promise.resolve();
}

export const shareService: ShareService = {
  canShareFile: (file) =>
    'canShare' in navigator && navigator.canShare({ files: [createFile(file)] }),
  shareFile: (file) =>
    shareData({ files: [createFile(file)] }).catch((error: Error) => {
      // `canShare` foresees neither a refused file type (ZIP) nor an expired user activation.
      if (error.name === 'NotAllowedError') return saveFile(file);
      throw error;
    }),
  saveFile,
  canShareText: () => 'share' in navigator,
  shareText: (text) => shareData({ text }),
  copyText: (text) => navigator.clipboard.writeText(text),
};
