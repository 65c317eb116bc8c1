import { act, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { JPEG_BYTES, PNG_BYTES, seedVisit, TECHNICIAN_EMAIL } from './seed-visit';
import { pressControl, startPhone, submitSheet } from './test-phone';

export async function startVisitOffline() {
  const { server, ...office } = await seedVisit();
  const phone = await startPhone(server, TECHNICIAN_EMAIL);
  await screen.findByText('Start service');
  // The two company signatures are the last thing that a first sync downloads.
  await waitFor(() =>
    expect(phone.network.requestUrls.filter((url) => url.startsWith('/signatures'))).toHaveLength(
      2,
    ),
  );
  await phone.setOnline(false);
  await pressControl('Start service');
  return { phone, ...office };
}

export async function syncPhone(phone) {
  await phone.setOnline(true);
  await waitFor(() => expect(screen.getByLabelText('Sync status')).not.toBeBusy());
}

export async function takePhoto(phone) {
  phone.photoPicker.pickPhotos.mockResolvedValue({ photos: [JPEG_BYTES] });
  await pressControl('Photos', 'tab');
  await pressControl('Add photo');
  await submitSheet('Take photo');
}

export async function drawSignature() {
  NativeModules.RNSVGSvgViewModule.toDataURL.mockImplementation((_viewTag, _options, callback) =>
    callback(Buffer.from(PNG_BYTES).toString('base64')),
  );
  const points = [10, 60, 110, 160].map((x) => ({ x, y: x % 100 }));
  await act(async () => fireGestureHandler(getByGestureTestId('signature-pan'), points));
}
