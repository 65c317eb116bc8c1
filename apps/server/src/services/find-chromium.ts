import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns `chromiumPath` when it is set, otherwise the first Chromium executable that exists. */
export function findChromium(chromiumPath?: string): string {
  const executablePath =
    chromiumPath ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  return executablePath;
}
