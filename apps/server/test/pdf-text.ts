import { extractText } from 'unpdf';

/** The text of each page, with line breaks and runs of spaces collapsed. */
export async function extractPageTexts(pdf: Uint8Array) {
  const { text: pages } = await extractText(new Uint8Array(pdf));
  return pages.map((page) => page.replace(/\s+/g, ' '));
}

export async function extractPdfText(pdf: Uint8Array) {
  return (await extractPageTexts(pdf)).join(' ');
}
