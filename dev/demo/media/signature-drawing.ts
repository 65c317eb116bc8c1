import { removeAccents } from '@suindara/shared/formats/search-text';

// Relative path segments. Each starts and ends on the baseline, so that they join as cursive.
const CAPITAL_STROKES = [
  'c14 -18 26 -62 30 -78c2 26 -2 56 0 72c8 -26 18 -56 26 -66c0 24 -6 62 8 72',
  'c30 -14 52 -70 30 -78c-26 -6 -34 62 -18 78c10 8 26 4 36 0',
  'c8 -26 12 -52 14 -74c44 -16 48 30 -4 38c20 4 22 34 44 36',
  'c40 6 62 -30 44 -62c-14 -22 -52 -8 -40 14c10 16 22 44 50 48',
];
const LETTER_STROKES: [letters: string, stroke: string][] = [
  ['bdfhklt', 'c14 -10 24 -56 14 -56c-10 0 -8 54 6 56'],
  ['gjpqyz', 'c6 -4 10 -14 13 -19c0 24 0 62 -11 60c-10 -4 10 -32 21 -41'],
  ['aoc', 'c4 -14 14 -22 17 -16c-12 -4 -16 18 -6 15c5 -2 7 -10 8 -14c-1 8 0 15 6 15'],
  ['mn', 'c4 -8 9 -24 11 -14l0 13c4 -12 11 -22 12 -10c0 6 0 11 5 11'],
  ['e', 'c10 -4 16 -19 9 -19c-7 1 -5 19 8 19'],
];
const DEFAULT_STROKE = 'c5 -3 8 -12 10 -19c0 8 0 19 7 19';

function drawWord(word: string): string {
  const capitalStroke = CAPITAL_STROKES[(word.charCodeAt(0) + 3) % CAPITAL_STROKES.length];
  const letterStrokes = [...word.slice(1, 8)].map(
    (letter) => LETTER_STROKES.find(([letters]) => letters.includes(letter))?.[1] ?? DEFAULT_STROKE,
  );
  return `${capitalStroke}${letterStrokes.join('')}q10 -1 18 -10m8 10`;
}

/** An SVG of a cursive scrawl that is always the same for one `signerName`. */
export function drawSignature(signerName: string): string {
  const words = removeAccents(signerName).split(' ');
  const strokes = [...words.slice(0, 1), ...words.slice(-1)].map(drawWord).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="450" height="150" viewBox="0 0 600 200">
    <g fill="none" stroke="#14213d" stroke-linecap="round" stroke-linejoin="round"
      transform="rotate(-4 300 100) skewX(-14)">
      <path d="M90 125${strokes}" stroke-width="3"/>
      <path d="M130 160q190 -26 400 -10" stroke-width="2"/>
    </g>
  </svg>`;
}
