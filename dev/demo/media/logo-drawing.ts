const PETAL_COUNT = 5;

/** An SVG of a yellow ipê flower on a shield. It has no text, so it needs no installed font. */
export function drawLogo(): string {
  const petals = Array.from(
    { length: PETAL_COUNT },
    (_, index) =>
      `<path d="M0 -10C-44 -44 -30 -86 0 -76C30 -86 44 -44 0 -10Z"
        transform="rotate(${(index * 360) / PETAL_COUNT})"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320">
    <path d="M160 10L290 52V160C290 236 232 286 160 312C88 286 30 236 30 160V52Z" fill="#14532d"/>
    <g transform="translate(160 154)" fill="#facc15">${petals.join('')}<circle r="9" fill="#fff"/></g>
  </svg>`;
}
