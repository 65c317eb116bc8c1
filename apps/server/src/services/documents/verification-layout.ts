import { Html, html, type HtmlContent } from '@suindara/shared/formats/html';
import type { Locale } from '@suindara/shared/schemas/company';

const STYLE_ELEMENT = new Html(`<style>
:root { color-scheme: light dark; --page: #f5f5f5; --surface: #fff; --text: #262626; --muted: #595959; --divider: #f0f0f0; --success: #237804; --warning: #ad4e00; }
@media (prefers-color-scheme: dark) {
  :root { --page: #141414; --surface: #1f1f1f; --text: #fff; --muted: #a6a6a6; --divider: #303030; --success: #49aa19; --warning: #d87a16; }
}
* { box-sizing: border-box; margin: 0; }
body { padding: 16px; background: var(--page); color: var(--text); font: 1rem/1.4 -apple-system, 'Segoe UI', Roboto, sans-serif; overflow-wrap: anywhere; }
main { display: grid; gap: 16px; max-width: 480px; margin: 3vh auto; padding: 24px; border-radius: 12px; background: var(--surface); box-shadow: 0 1px 3px #0002; }
header { display: grid; justify-items: center; gap: 8px; text-align: center; }
h1 { font-size: 1.5rem; line-height: 1.2; }
header p, dt, small { color: var(--muted); }
dt, small { display: block; font-size: 0.875rem; font-weight: 400; }
dl > div { padding: 10px 0; border-top: 1px solid var(--divider); }
dd { font-weight: 600; }
dd p + p { margin-top: 6px; }
.success { color: var(--success); }
.warning { color: var(--warning); }
</style>`);

const ICON_PATHS = { success: 'M7 12.5l3.3 3.3L17 9', warning: 'M12 6.8v6.2m0 4v.2' };

interface PublicPage {
  locale: Locale;
  tone: keyof typeof ICON_PATHS;
  title: string;
  paragraphs: string[];
  content?: HtmlContent;
}

export function renderPublicPage({ locale, tone, title, paragraphs, content }: PublicPage): string {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <main>
          <header>
            <svg class="${tone}" width="56" height="56" viewBox="0 0 24 24" aria-hidden="true">
              <circle cx="12" cy="12" r="12" fill="currentColor" />
              <path
                d="${ICON_PATHS[tone]}"
                fill="none"
                stroke="#fff"
                stroke-width="2"
                stroke-linecap="round"
                stroke-linejoin="round"
              />
            </svg>
            <h1>${title}</h1>
            ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
          </header>
          ${content}
        </main>
      </body>
    </html>`.markup;
}
