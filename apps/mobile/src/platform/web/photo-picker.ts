import { encodePhotos, type ImageEncoding, LOGO_ENCODING } from '../image-encoding';
import type { PhotoPicker } from '../images';
import { selectFiles } from './file-picker';
import { encodeImage } from './image-resizer';

const INPUT_ATTRIBUTES_BY_SOURCE = {
  camera: { capture: 'environment' },
  gallery: { multiple: true },
};

function encodeFile(file: File, encoding: ImageEncoding): Promise<Uint8Array> {
  const objectUrl = URL.createObjectURL(file);
  return encodeImage(objectUrl, encoding).finally(() => URL.revokeObjectURL(objectUrl));
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const files = await selectFiles({ accept: 'image/*', ...INPUT_ATTRIBUTES_BY_SOURCE[source] });
    return encodePhotos(files, maxCount, encodeFile);
  },
  // A browser discards the selection together with the page.
  recoverPendingPhotos: () => Promise.resolve([]),
  async pickLogo() {
    const [file] = await selectFiles({ accept: 'image/*' });
    return file ? encodeFile(file, LOGO_ENCODING) : null;
  },
};
