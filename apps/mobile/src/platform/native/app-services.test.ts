import NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { openSettings, openURL } from 'expo-linking';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { PROTOCOL_HEADER } from '@suindara/shared/schemas/protocol';

import { createAppServices } from '..';
import { visitUrl } from './link-opener';
import { writeTemporaryFile } from './temporary-files';

jest.mock('expo-document-picker');
jest.mock('expo-linking');
jest.mock('expo-print');
jest.mock('expo-sharing');

const FILE_BYTES = Uint8Array.of(0x25, 0x50, 0x44, 0x46);

let services;

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_API_URL = 'https://suindara.example/';
  services = createAppServices();
  printToFileAsync.mockImplementation(async () => ({ uri: writeTemporaryFile(FILE_BYTES).uri }));
});

it('refuses to start without an API address', () => {
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(createAppServices).toThrow('EXPO_PUBLIC_API_URL');
});

describe('documents', () => {
  it('renders an A4 PDF that ignores the system font size', async () => {
    expect(await services.documents.renderPdf('<p>OS 128</p>')).toEqual(FILE_BYTES);
    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: '<p>OS 128</p>', width: 595, height: 842, textZoom: 100 }),
    );
    expect(services.documents.marginSource).toBe({ ios: 'engine', android: 'css' }[Platform.OS]);
  });

  it('treats a dismissed print dialog as success, and a failed job as an error', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await services.documents.printHtml('<title>Aviso-OS-128</title>');
    expect(printAsync.mock.lastCall[0].uri).toMatch(/\/Aviso-OS-128\.pdf$/);
    expect(await new File(printAsync.mock.lastCall[0].uri).bytes()).toEqual(FILE_BYTES);

    const jobError = { code: 'ERR_PRINTING_JOB_FAILED' };
    printAsync.mockRejectedValueOnce(jobError);
    await expect(services.documents.printHtml('<p>OS 128</p>')).rejects.toBe(jobError);
  });
});

describe('files', () => {
  it('shares a file under its own name and keeps it until the next launch', async () => {
    const mimeType = 'application/pdf';
    await services.share.shareFile({
      fileName: 'Certificado-OS-128.pdf',
      mimeType,
      bytes: FILE_BYTES,
    });

    const [uri, options] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/^file:.*\/Certificado-OS-128\.pdf$/);
    expect(options).toEqual({ mimeType });
    expect(await new File(uri).bytes()).toEqual(FILE_BYTES);

    createAppServices();
    expect(new File(uri).exists).toBe(false);
  });

  it('reads a picked spreadsheet whose provider reports no size', async () => {
    const { uri } = writeTemporaryFile(FILE_BYTES);
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'clientes.csv', uri }] });

    const file = await services.filePicker.pickSpreadsheet();

    expect(file).toMatchObject({ fileName: 'clientes.csv', byteCount: FILE_BYTES.length });
    expect(await file.readBytes()).toEqual(FILE_BYTES);
  });
});

describe('connectivity', () => {
  it("probes the server's health route and rejects a captive portal's response", async () => {
    const [{ reachabilityUrl, reachabilityTest, useNativeReachability }] =
      NetInfo.configure.mock.lastCall;

    expect(useNativeReachability).toBe(false);
    expect(reachabilityUrl).toBe('https://suindara.example/health');
    expect(await reachabilityTest({ headers: new Map([[PROTOCOL_HEADER, '1']]) })).toBe(true);
    expect(await reachabilityTest({ status: 200, headers: new Map() })).toBe(false);
  });

  it('reports each change once', () => {
    const listener = jest.fn();
    services.connectivity.subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected: false, isInternetReachable: false });
    emitState({ isConnected: true, isInternetReachable: null });
    emitState({ isConnected: true, isInternetReachable: true });
    emitState({ isConnected: true, isInternetReachable: false });

    expect(listener.mock.calls.flat()).toEqual([false, true, false]);
  });
});

describe('links', () => {
  it("opens an escaped address in the platform's maps, and the app's settings", async () => {
    await services.links.openMaps('Av. São João, 10 #2');
    await services.links.openSettings();

    const prefix = { ios: 'https://maps.apple.com/?daddr=', android: 'geo:0,0?q=' }[Platform.OS];
    expect(openURL).toHaveBeenCalledWith(`${prefix}Av.%20S%C3%A3o%20Jo%C3%A3o%2C%2010%20%232`);
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a link that cannot be opened, except a call that the user cancels on iOS', async () => {
    const openFailingUrl = (url) => {
      openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
      return services.links.openUrl(url).then(
        () => 'resolved',
        () => 'rejected',
      );
    };

    expect(await openFailingUrl('https://wa.me/')).toBe('rejected');
    expect(await openFailingUrl('tel:+551134567890')).toBe(
      { ios: 'resolved', android: 'rejected' }[Platform.OS],
    );
  });

  it('ends a visit when the app is active again', async () => {
    const subscription = { remove: jest.fn() };
    const registeredListener = new Promise((resolve) => {
      AppState.addEventListener.mockImplementationOnce((_eventType, listener) => {
        resolve(listener);
        return subscription;
      });
    });
    const visit = visitUrl('https://store.example/suindara');
    const emitState = await registeredListener;

    emitState('background');
    expect(subscription.remove).not.toHaveBeenCalled();

    emitState('active');
    await visit;
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
