import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photo-picker';
import { writeTemporaryFile } from './temporary-files';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

let outputUris;

/** `uri` names the source's size, and an output file contains its own format and size. */
function createFakeContext(uri) {
  const [, width, height] = /(\d+)x(\d+)/.exec(uri)?.map(Number) ?? [];
  let size = { width, height };
  const context = {
    release() {},
    resize(targetSize) {
      size = targetSize;
      return context;
    },
    async renderAsync() {
      if (!width) throw new Error('ImageLoadingFailedException');
      const dimensions = `${size.width}x${size.height}`;
      return {
        ...size,
        release() {},
        async saveAsync({ format }) {
          const file = writeTemporaryFile(new TextEncoder().encode(`${format} ${dimensions}`));
          outputUris.push(file.uri);
          return { uri: file.uri };
        },
      };
    },
  };
  return context;
}

function createPickerResult(...fileNames) {
  return { canceled: false, assets: fileNames.map((name) => ({ uri: `file:///cache/${name}` })) };
}

const decodeOutput = (bytes) => new TextDecoder().decode(bytes);

beforeEach(() => {
  jest.resetAllMocks();
  outputUris = [];
  ImageManipulator.manipulate.mockImplementation(createFakeContext);
});

it('reports a denied camera permission without opening the camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhotos('camera', 10)).toBe('permissionDenied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('reports the denied storage permission of Android 9 as a denied camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photoPicker.pickPhotos('camera', 10)).toBe('permissionDenied');
});

it("deletes the picker's copy of an encoded photo", async () => {
  const { uri } = writeTemporaryFile(Uint8Array.of(0xff), '4000x3000.jpg');
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri }] });

  expect((await photoPicker.pickPhotos('gallery', 10)).photos).toHaveLength(1);
  expect(new File(uri).exists).toBe(false);
});

it('converts a camera photo to a 1600 px JPEG and deletes the intermediate file', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult('3024x4032.heic'));

  const { photos } = await photoPicker.pickPhotos('camera', 10);

  expect(photos.map(decodeOutput)).toEqual(['jpeg 1200x1600']);
  expect(outputUris.map((uri) => new File(uri).exists)).toEqual([false]);
});

it('takes at most maxCount readable gallery photos and asks for no permission', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(
    createPickerResult('4000x3000.jpg', 'corrupt.jpg', '640x480.png', '100x100.jpg'),
  );

  const { photos, ...counts } = await photoPicker.pickPhotos('gallery', 2);

  expect(photos.map(decodeOutput)).toEqual(['jpeg 1600x1200', 'jpeg 640x480']);
  expect(counts).toEqual({ unreadableCount: 1, excessCount: 1 });
  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(2);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('returns nothing when the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect((await photoPicker.pickPhotos('gallery', 10)).photos).toEqual([]);
  expect(await photoPicker.pickLogo()).toBeNull();
});

it('encodes a logo as PNG', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult('2400x800.jpg'));

  expect(decodeOutput(await photoPicker.pickLogo())).toBe('png 600x200');
});

it.each([
  ['a photo', createPickerResult('4000x3000.jpg'), ['jpeg 1600x1200']],
  ['an error', { code: 'ERR_PICKER', message: 'failed' }, []],
  ['nothing', null, []],
])(
  'handles %s pending from a destroyed activity',
  async (_name, pendingResult, expectedOutputs) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect((await photoPicker.recoverPendingPhotos()).map(decodeOutput)).toEqual(expectedOutputs);
  },
);
