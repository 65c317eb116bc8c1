/* global document, window */

// A reload discards typed input, so a new release takes over at once only in an untouched page.
// Any other page gets it at its next load.
let canReload = navigator.serviceWorker.controller !== null;
for (const eventType of ['pointerdown', 'keydown', 'input']) {
  window.addEventListener(eventType, () => (canReload = false), { capture: true, once: true });
}
navigator.serviceWorker.addEventListener('controllerchange', () => {
  if (canReload) window.location.reload();
});

await navigator.serviceWorker.register('/service-worker.js');
const registration = await navigator.serviceWorker.ready;

/** The request fails while offline; the next check repeats it. */
function checkForRelease() {
  if (!document.hidden) registration.update().catch(() => undefined);
}

// An installed app stays open for days without a navigation, which is when browsers check.
document.addEventListener('visibilitychange', checkForRelease);
checkForRelease();
