import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createApiClient } from '@suindara/shared/api/client';

import { createMemoryPlatform } from '../../../../dev/memory-platform';
import type { createMemoryServer } from '../../../../dev/memory-server';
import { App } from '../../src/App';
import { documentService } from '../../src/platform/native/document-service';
import { shareService } from '../../src/platform/native/share-service';
import { dropRequest, FaultyNetwork } from '../device/faulty-network';

export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export async function selectOption(label: string, name: RegExp) {
  await pressControl(label, 'combobox');
  await pressControl(name, 'radio');
}

/** Presses a sheet's main button and waits until the sheet has closed. */
export async function submitSheet(label = 'Save') {
  await pressControl(label);
  await waitFor(() => expect(screen.queryAllByText(label)).toHaveLength(0));
}

/** Renders the whole app over in-memory storage, and signs in through its screens. */
export async function startPhone(server: ReturnType<typeof createMemoryServer>, email: string) {
  const network = new FaultyNetwork(server.adapter);
  const services = {
    ...createMemoryPlatform(),
    api: createApiClient({ baseUrl: '', adapter: network.adapter }),
    documents: documentService,
    share: shareService,
    haptics: { triggerFeedback: jest.fn() },
    links: { openSettings: jest.fn() },
    photoPicker: { pickPhotos: jest.fn(), recoverPendingPhotos: jest.fn() },
    shortcuts: { subscribe: () => jest.fn() },
  };
  render(<App services={services} />);
  await fillFields({ 'E-mail': email });
  await submitSheet('Send code');
  await fillFields({ Code: server.getSignInCode(email) });
  await pressControl('Sign in');

  return {
    ...services,
    network,
    async setOnline(isOnline: boolean) {
      if (isOnline) network.clearFaults();
      else network.interceptRequests('/', dropRequest);
      await act(async () => services.connectivity.setOnline(isOnline));
    },
    /** Drops everything that the app holds in memory, and keeps what it stored. */
    async restartApp() {
      await screen.unmountAsync();
      render(<App services={services} />);
    },
  };
}
