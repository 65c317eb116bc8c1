import { type Html, html } from '../../formats/html';

/** Sizes in rem. */
export interface TextBox {
  width: number;
  height: number;
  maxFontSize: number;
}

/** In em: wide enough for bold capitals. */
const CHARACTER_WIDTH = 0.6;
const LINE_HEIGHT = 1.2;
const SHRINK_FACTOR = 0.95;

/**
 * The largest font size at which `paragraphs` fit `box`. It is an estimate from their lengths,
 * because a document runs no script that could measure text.
 */
export function fitFontSize(paragraphs: string[], box: TextBox): number {
  const countLines = (fontSize: number): number =>
    paragraphs.reduce(
      (lineCount, text) =>
        lineCount + Math.ceil((text.length * CHARACTER_WIDTH * fontSize) / box.width),
      0,
    );
  let fontSize = box.maxFontSize;
  while (countLines(fontSize) * LINE_HEIGHT * fontSize > box.height) fontSize *= SHRINK_FACTOR;
  return Number(fontSize.toFixed(2));
}

export function renderFittedText(text: string, box: TextBox): Html {
  const style = `display: block; font-size: ${fitFontSize([text], box)}rem`;
  return html`<span style="${style}">${text}</span>`;
}
