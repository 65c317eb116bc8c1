import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { MAX_PHOTOS_PER_ORDER } from '@suindara/shared/schemas/limits';

import { encodePhotos, type ImageEncoding, LOGO_ENCODING } from '../image-encoding';
import type { PhotoPicker, PickedPhotos } from '../images';
import { encodeImage } from './image-resizer';

/** The picker leaves a full-size copy, with its location tags, in the cache directory. */
async function consumePickedImage(uri: string, encoding: ImageEncoding): Promise<Uint8Array> {
  const bytes = await encodeImage(uri, encoding);
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  return bytes;
}

function encodeAssets(
  { assets }: ImagePicker.ImagePickerResult,
  maxCount: number,
): Promise<PickedPhotos> {
  return encodePhotos(assets?.map(({ uri }) => uri) ?? [], maxCount, consumePickedImage);
}

/** The gallery is the system's photo picker, which needs no permission. */
export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'gallery') {
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
      });
      return encodeAssets(result, maxCount);
    }
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return 'permissionDenied';
    return ImagePicker.launchCameraAsync({ mediaTypes: 'images' }).then(
      (result) => encodeAssets(result, maxCount),
      (error: Error & { code?: string }) => {
        // Android 9 and older also ask for the storage permission, at this point.
        if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'permissionDenied' as const;
        throw error;
      },
    );
  },

  async recoverPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result || 'code' in result) return [];
    return (await encodeAssets(result, MAX_PHOTOS_PER_ORDER)).photos;
  },

  async pickLogo() {
    const { assets } = await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = assets?.[0];
    return asset ? consumePickedImage(asset.uri, LOGO_ENCODING) : null;
  },
};
