import { openSettings, openURL } from 'expo-linking';
import { AppState, Platform } from 'react-native';

import type { LinkOpener } from '../device';

// On Android, `geo:` lets the user choose among the installed map apps.
const MAPS_URL_PREFIX = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

async function openUrl(url: string): Promise<void> {
  try {
    await openURL(url);
  } catch (error) {
    // iOS asks before it dials, and rejects when the user cancels.
    if (Platform.OS !== 'ios' || !url.startsWith('tel:')) throw error;
  }
}

export const linkOpener: LinkOpener = {
  openUrl,
  openMaps: (address) => openUrl(MAPS_URL_PREFIX + encodeURIComponent(address)),
  openSettings,
};

/** Opens `url` in another app and resolves when this app is in the foreground again. */
export async function visitUrl(url: string): Promise<void> {
  await openUrl(url);
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}
