import { Html, html, type HtmlContent } from '../../formats/html';
import { type MarginSource, PAGE_FORMAT } from '../page-format';
import { BASE_STYLES } from '../styles/base-styles';
import { SCREEN_STYLES } from '../styles/screen-styles';
import type { DocumentLanguage } from '../texts/document-texts';

export interface PageContent {
  body: HtmlContent;
  footer?: HtmlContent;
  /** CSS of this template alone. */
  styles?: string;
}

interface PageOptions extends DocumentLanguage {
  /** Print dialogs propose the title as the file name. */
  title: string;
  /** Repeated in the bottom margin of every page. It is written into CSS: never pass user text. */
  runningFooter: string;
  marginSource: MarginSource;
}

// 2 points less than the page area, so that rounding never adds a blank page.
const MIN_CONTENT_HEIGHT = PAGE_FORMAT.height - 2 * PAGE_FORMAT.margin - 2;

// WebKit has no margin boxes and ignores break rules in a flex container. It lays a page out at
// 1.25 CSS pixels per point (PrintContext::minimumShrinkFactor), where Chromium uses 4/3, so the
// root size of 8.5pt must shrink to at most 15/16 for the same pagination.
const WEBKIT_PAGE_STYLES = '@page { size: A4; } @media print { :root { font-size: 7.9pt; } }';

function buildPageStyles({ marginSource, runningFooter, texts }: PageOptions): string {
  if (marginSource === 'engine') return WEBKIT_PAGE_STYLES;
  return `
@page {
  size: A4;
  margin: ${PAGE_FORMAT.margin}pt;
  color: #52565c;
  font: 7pt Roboto, 'Liberation Sans', Arial, sans-serif;
  @bottom-left { content: '${runningFooter}'; }
  @bottom-right { content: '${texts.page} ' counter(page) '/' counter(pages); }
}
@media print {
  article { display: flex; flex-direction: column; justify-content: space-between; min-height: ${MIN_CONTENT_HEIGHT}pt; }
}
`;
}

/** A self-contained HTML document that loads no resource and runs no script. */
export function renderPage(
  { body, footer, styles = '' }: PageContent,
  options: PageOptions,
): string {
  const styleSheet = BASE_STYLES + buildPageStyles(options) + SCREEN_STYLES + styles;
  return html`<!doctype html>
    <html lang="${options.locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no, date=no, address=no" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data: blob:; style-src 'unsafe-inline'"
        />
        <title>${options.title}</title>
        ${new Html(`<style>${styleSheet}</style>`)}
      </head>
      <body>
        <article>
          <div>${body}</div>
          ${footer && html`<footer>${footer}</footer>`}
        </article>
      </body>
    </html>`.markup;
}
