import { type Html, html, type HtmlContent } from '../../formats/html';
import type { DocumentImages } from '../document-images';

export type LabeledValue = [label: string, value: HtmlContent];

export interface Heading {
  title: string;
  subtitle: string;
}

/** Entries with an empty value are left out. */
export function renderDefinitions(entries: LabeledValue[]): Html[] {
  return entries
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
}

/** The summary panel below the title. The first entry of each column is emphasized. */
export function renderFacts(...columns: [LabeledValue[], LabeledValue[]]): Html {
  return html`<div class="facts">
    ${columns.map((entries) => html`<dl>${renderDefinitions(entries)}</dl>`)}
  </div>`;
}

export function renderTitle({ title, subtitle }: Heading, aside?: Html): Html {
  return html`<div class="title">
    <div>
      <h1>${title}</h1>
      <p>${subtitle}</p>
    </div>
    ${aside}
  </div>`;
}

export function renderSection(heading: string, content: HtmlContent): Html {
  return html`<section>
    <h2>${heading}</h2>
    ${content}
  </section>`;
}

/** One paragraph per line of `text`; no section when `text` is null. */
export function renderTextSection(heading: string, text: string | null): HtmlContent {
  const paragraphs = text?.split(/[\r\n]+/).map((line) => html`<p>${line}</p>`);
  return paragraphs && renderSection(heading, html`<div class="paragraphs">${paragraphs}</div>`);
}

export function renderImage(
  images: DocumentImages,
  mediaKey: string | null,
  description: string,
): HtmlContent {
  const uri = mediaKey && images[mediaKey];
  return uri && html`<img src="${uri}" alt="${description}" />`;
}
