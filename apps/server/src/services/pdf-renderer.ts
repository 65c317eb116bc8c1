import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { Browser, Page } from 'puppeteer-core';

import { findChromium } from './find-chromium';

const MAX_CONCURRENT_RENDERS = 2;
const MAX_QUEUED_RENDERS = 50;
const RENDER_TIMEOUT_MS = 45_000;

export interface PdfRenderer {
  /** The page size and margins come from the `@page` rule of `html`. */
  renderPdf(html: string): Promise<Uint8Array>;
  /** Renders in progress and later ones reject. */
  close(): Promise<void>;
}

interface PdfRendererOptions {
  chromiumPath?: string;
  logger: Pick<Logger, 'warn'>;
}

async function launchBrowser(chromiumPath: string | undefined): Promise<Browser> {
  // Imported on first use: loading puppeteer-core slows the start and adds resident memory.
  const { launch } = await import('puppeteer-core');
  return launch({
    executablePath: findChromium(chromiumPath),
    // Unlike a debugging port, a pipe admits no other process and ends Chromium with the server.
    pipe: true,
    args: [
      // The sandbox fails to start in most containers. Pages have neither scripts nor network.
      '--no-sandbox',
      '--disable-component-update',
      // Even without a window, Chromium loads the address bar's pop-ups in a process of their own.
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
      // Hinting snaps glyphs to the pixel grid, which makes letter spacing uneven in print.
      '--font-render-hinting=none',
    ],
    // The server's graceful shutdown closes the renderer after the last request.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}

async function printPage(page: Page, html: string): Promise<Uint8Array> {
  page.setDefaultTimeout(RENDER_TIMEOUT_MS);
  await Promise.all([page.setJavaScriptEnabled(false), page.setOfflineMode(true)]);
  await page.setContent(html);
  return page.pdf({
    preferCSSPageSize: true,
    printBackground: true,
    tagged: true,
    waitForFonts: false,
  });
}

async function printHtml(browser: Browser, html: string): Promise<Uint8Array> {
  // Killing a hung browser rejects its pending calls, and the retry launches another.
  const timeout = setTimeout(() => browser.process()?.kill('SIGKILL'), RENDER_TIMEOUT_MS);
  try {
    const page = await browser.newPage();
    return await printPage(page, html).finally(() => page.close());
  } finally {
    clearTimeout(timeout);
  }
}

/** Launches Chromium on the first render and again after it exits. */
export function createPdfRenderer({ chromiumPath, logger }: PdfRendererOptions): PdfRenderer {
  const limitRenders = pLimit(MAX_CONCURRENT_RENDERS);
  // Serializes launch and close, so that concurrent renders never start two processes.
  const lockBrowser = pLimit(1);
  let browser: Browser | undefined;
  let isClosed = false;

  function getBrowser(): Promise<Browser> {
    return lockBrowser(async () => {
      if (isClosed) throw new Error('the PDF renderer is closed');
      if (!browser?.connected) browser = await launchBrowser(chromiumPath);
      return browser;
    });
  }

  async function printWithRetry(html: string): Promise<Uint8Array> {
    const currentBrowser = await getBrowser();
    try {
      return await printHtml(currentBrowser, html);
    } catch (error) {
      logger.warn({ error }, 'PDF render failed; retrying once');
      return printHtml(await getBrowser(), html);
    }
  }

  return {
    async renderPdf(html) {
      if (limitRenders.pendingCount >= MAX_QUEUED_RENDERS) {
        throw new Error(`render queue has reached MAX_QUEUED_RENDERS (${MAX_QUEUED_RENDERS})`);
      }
      return limitRenders(printWithRetry, html);
    },
    close() {
      isClosed = true;
      return lockBrowser(async () => browser?.close());
    },
  };
}
