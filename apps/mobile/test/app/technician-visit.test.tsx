import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { needsRescheduling } from '@suindara/shared/rules/order-status';
import { buildMediaKey } from '@suindara/shared/schemas/media';

import { dropRequest } from '../device/faulty-network';
import { JPEG_BYTES, PNG_BYTES } from './seed-visit';
import { fillFields, pressControl, selectOption, submitSheet } from './test-phone';
import { drawSignature, startVisitOffline, syncPhone, takePhoto } from './visit-steps';

jest.mock('expo-print');
jest.mock('expo-sharing');

jest.useFakeTimers();

test('a visit finished offline gives a certificate, survives a restart and reaches the office', async () => {
  const { phone, officeApi, pullRows } = await startVisitOffline();

  await pressControl('Finish');
  await pressControl('At least one product or piece of equipment');
  await pressControl('Add product');
  await selectOption('Product', /Deltrina/);
  await fillFields({
    Quantity: '2,5',
    Dilution: '10 ml/L',
    Batch: 'L-77',
    'Batch expiry': '132030',
    Area: 'Cozinha',
  });
  await pressControl('Save');
  await screen.findByText('Enter the expiry as MM/YYYY');
  await fillFields({ 'Batch expiry': '122030' });
  await submitSheet();

  await pressControl('Equipment', 'tab');
  await pressControl('Add equipment');
  await selectOption('Equipment type', /Placa adesiva/);
  await fillFields({ Quantity: '3', Location: 'Estoque', Value: '5' });
  await submitSheet();

  await takePhoto(phone);

  await pressControl('Signatures', 'tab');
  await pressControl('Collect signature');
  await fillFields({ 'Signer name': 'Maria Souza' });
  await pressControl('Save');
  await screen.findByText('Sign in the white area before saving');
  await drawSignature();
  await submitSheet();

  await pressControl('Finish');
  await fillFields({ 'Technician notes': 'Ralo sem tela' });
  await pressControl('Confirm and finish');
  await pressControl('Mark pests');
  await pressControl(/Aranha/, 'checkbox');
  await pressControl('Finish');
  await submitSheet('Confirm and finish');
  const preview = await screen.findByLabelText(/preview$/);
  expect(preview.props.source.html).toContain('Deltametrina');

  const pdfFile = new File(Paths.cache, 'printed.pdf');
  pdfFile.write('%PDF');
  printToFileAsync.mockResolvedValue(pdfFile);
  await pressControl('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.lastCall[0].html).toContain('Maria Souza');
  expect(shareAsync.mock.lastCall[0]).toMatch(/Certificado-OS-1-Padaria-Central\.pdf$/);

  await phone.restartApp();
  await screen.findByText('Offline · 10 pending');
  expect((await pullRows()).serviceOrders).toMatchObject([{ status: 'scheduled' }]);
  await syncPhone(phone);

  const [order] = (await pullRows()).serviceOrders;
  expect(order).toMatchObject({
    status: 'completed',
    technicianNotes: 'Ralo sem tela',
    orderPests: [{ pestName: 'Aranha' }],
    productApplications: [
      { quantity: '2.5', batchExpiry: '12/2030', appliedConcentration: '0,025%' },
    ],
    equipmentInstalls: [{ quantity: 3, location: 'Estoque', value: '5' }],
    signatures: [{ signerName: 'Maria Souza' }],
  });
  const { downloadMedia } = officeApi.media;
  expect(await downloadMedia(buildMediaKey('photos', order.photos[0].id))).toEqual(JPEG_BYTES);
  expect(await downloadMedia(order.signatures[0].imagePath)).toEqual(PNG_BYTES);
});

test('a restart reopens the order on its half-filled sheet, until the input is discarded', async () => {
  const { phone } = await startVisitOffline();
  await pressControl('Products', 'tab');
  await pressControl('Add product');
  await fillFields({ Batch: 'L-77' });

  await phone.restartApp();
  await screen.findByDisplayValue('L-77');
  await pressControl('Close');
  await pressControl('Discard');
  await waitFor(() => expect(screen.queryAllByLabelText('Batch')).toHaveLength(0));

  await phone.restartApp();
  await pressControl('Continue service');
  await screen.findByText('Target pests');
  expect(screen.queryAllByLabelText('Batch')).toHaveLength(0);
});

test('a denied camera offers the settings, and a photo survives a kill behind the camera', async () => {
  const { phone } = await startVisitOffline();
  const { pickPhotos, recoverPendingPhotos } = phone.photoPicker;
  await pressControl('Photos', 'tab');
  await pressControl('Add photo');

  pickPhotos.mockResolvedValue('permissionDenied');
  await pressControl('Take photo');
  await pressControl('Open settings');
  expect(phone.links.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeEnabled();

  pickPhotos.mockReturnValue(new Promise(() => undefined));
  await fillFields({ Caption: 'Ralo da cozinha' });
  await pressControl('Take photo');
  await waitFor(() => expect(pickPhotos).toHaveBeenCalledTimes(2));
  recoverPendingPhotos.mockResolvedValue([JPEG_BYTES]);
  await phone.restartApp();

  await screen.findByText('Photos 1/10');
  expect(screen.getByText('Ralo da cozinha')).toBeOnTheScreen();
});

test('a photo whose upload keeps failing offers Retry', async () => {
  const { phone, pullRows } = await startVisitOffline();
  await takePhoto(phone);

  phone.network.clearFaults();
  phone.network.interceptRequests('/photos', dropRequest);
  await act(async () => phone.connectivity.setOnline(true));
  await screen.findByText(/^Photo 1: upload failed/, {}, { timeout: 600_000, interval: 30_000 });
  phone.network.clearFaults();
  await pressControl('Retry');

  await screen.findByLabelText('Photo 1, Uploaded');
  expect((await pullRows()).serviceOrders[0].photos[0].remoteKey).not.toBeNull();
});

test("choosing a product fills in its last use, and never keeps another product's batch", async () => {
  await startVisitOffline();
  await pressControl('Products', 'tab');
  await pressControl('Add product');
  await selectOption('Product', /Rodebloc/);
  await pressControl('g', 'radio');
  await pressControl('Ready to use', 'radio');
  await fillFields({ Quantity: '120', Batch: 'RB-1', 'Batch expiry': '012020', Area: 'Doca' });
  await screen.findByText('This batch has expired');
  await submitSheet();

  await pressControl('Add product');
  await selectOption('Product', /Rodebloc/);
  await pressControl('Doca', 'radio');
  const labels = ['Quantity', 'Dilution', 'Batch', 'Batch expiry', 'Concentration of use', 'Area'];
  const listFieldValues = () => labels.map((label) => screen.getByLabelText(label).props.value);
  expect(listFieldValues()).toEqual(['', 'Pronto para uso', 'RB-1', '01/2020', '0,005%', 'Doca']);
  expect(screen.getByRole('radio', { name: 'g' })).toBeChecked();

  await selectOption('Product', /Deltrina/);
  expect(listFieldValues()).toEqual(['', '', '', '', '', 'Doca']);
});

test('stations are added, counted, marked in bulk and retired', async () => {
  const { phone, pullRows } = await startVisitOffline();
  await pressControl('Equipment', 'tab');
  await pressControl('Add stations');
  await selectOption('Equipment type', /Placa adesiva/);
  await fillFields({ 'How many': '3' });
  await submitSheet();

  // No save completes between these taps.
  const [increaseButton] = await screen.findAllByLabelText('Increase Capturas');
  for (let tapCount = 0; tapCount < 3; tapCount++) fireEvent.press(increaseButton);
  await screen.findByText('Stations 1/3');

  await pressControl('Mark the rest as…');
  await submitSheet('No activity');
  await pressControl('Undo');
  await pressControl('Mark the rest as…');
  await screen.findByRole('heading', { name: 'Mark the rest as…' });
  const [noAccessInSheet] = screen.getAllByText('No access');
  fireEvent.press(noAccessInSheet);
  await screen.findByText('Stations 3/3');

  await pressControl('Edit station 3');
  await fillFields({ Number: '2' });
  await pressControl('Save');
  await screen.findByText('Station 2 already exists at this address');
  await pressControl('Retire station');
  await pressControl('Retire');
  await screen.findByText('Stations 2/2');

  await syncPhone(phone);
  const { serviceOrders, monitoringStations } = await pullRows();
  expect(serviceOrders[0].equipmentInstalls).toMatchObject([
    { stationNumber: 1, value: '3', activity: 3 },
    { stationNumber: 2, value: 'Sem acesso', activity: null },
    { stationNumber: 3, value: 'Sem acesso', activity: null },
  ]);
  expect(monitoringStations.filter(({ deletedAt }) => deletedAt)).toMatchObject([{ number: 3 }]);
});

test('a visit that was not performed needs no signature and is flagged for the office', async () => {
  const { phone, pullRows } = await startVisitOffline();
  await pressControl(/^Actions for order/);
  await pressControl('Visit not performed', 'menuitem');
  await pressControl('Client absent', 'radio');
  await submitSheet();

  await syncPhone(phone);
  const [order] = (await pullRows()).serviceOrders;
  expect(order.visitAttempts).toMatchObject([{ reason: 'client_absent', memberName: 'Bruno' }]);
  expect(needsRescheduling(order)).toBe(true);
});
