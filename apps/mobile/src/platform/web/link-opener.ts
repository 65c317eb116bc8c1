import type { LinkOpener } from '../device';

// Phones hand this address to their maps app.
const MAPS_URL_PREFIX = 'https://www.google.com/maps/dir/?api=1&destination=';

function openUrl(url: string): Promise<void> {
  // Another app handles `tel:` and `mailto:`, so a new tab would stay blank.
  window.open(url, /^https?:/.test(url) ? '_blank' : '_self', 'noreferrer');
  return Promise.resolve();
}

export const linkOpener: LinkOpener = {
  openUrl,
  openMaps: (address) => openUrl(MAPS_URL_PREFIX + encodeURIComponent(address)),
  openSettings: null,
};

/** Opens `url` in a new tab and resolves when this tab has the focus again. */
export function visitUrl(url: string): Promise<void> {
  const openedWindow = window.open(url, '_blank');
  if (!openedWindow) {
    // A pop-up blocker refused the tab. Back restarts the app, which then reads the server.
    window.location.assign(url);
    return Promise.resolve();
  }
  openedWindow.opener = null;
  return new Promise((resolve) =>
    window.addEventListener('focus', () => resolve(), { once: true }),
  );
}
