function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawScene(width: number, height: number, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="vignette" cx="45%" cy="40%" r="80%">
      <stop offset="0.4" stop-opacity="0"/><stop offset="1" stop-opacity="0.4"/>
    </radialGradient>
    ${shapes}
    <rect width="100%" height="100%" fill="url(#vignette)"/>
  </svg>`;
}

function drawTiles(tileColor: string, groutColor: string): string {
  const lines = repeatShape(8, (index) => {
    const offset = index * 190 - 265;
    return `M${offset} -300V1200M-300 ${offset - 100}H1200`;
  });
  return `<rect width="100%" height="100%" fill="${tileColor}"/>
    <path d="${lines}" stroke="${groutColor}" stroke-width="7" transform="rotate(-9 400 300)"/>`;
}

function drawCockroach(x: number, y: number, angle: number): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle})" stroke="#3f2410" stroke-width="2">
    <path d="M-24 -14L24 10M24 -14L-24 10M-22 28L0 4L22 28M0 -24Q-8 -52 -26 -58M0 -24Q8 -52 26 -58" fill="none"/>
    <ellipse rx="11" ry="24" fill="#8a5322"/><circle cy="-19" r="8" fill="#55300f"/>
  </g>`;
}

function drawTank(floorColor: string, details: string): string {
  return drawScene(
    800,
    600,
    `<rect width="800" height="600" fill="#8f8c85"/>
    <ellipse cx="420" cy="335" rx="365" ry="280" opacity="0.3"/>
    <ellipse cx="400" cy="300" rx="360" ry="280" fill="#2a6fc0"/>
    <ellipse cx="400" cy="300" rx="335" ry="256" fill="#174a8a"/>
    <ellipse cx="400" cy="325" rx="298" ry="222" fill="#1d5aa3"/>
    <ellipse cx="400" cy="352" rx="255" ry="186" fill="${floorColor}"/>
    ${details}
    <path d="M800 130H610V185" fill="none" stroke="#7a4a2b" stroke-width="24" stroke-linejoin="round"/>
    <path d="M610 180L530 225" stroke="#cfd3d6" stroke-width="6"/>
    <ellipse cx="508" cy="238" rx="38" ry="30" fill="#f08a24"/>`,
  );
}

const FLOOR_DRAIN = `${drawTiles('#ddd8cc', '#a39c8c')}
  <g transform="translate(400 300) rotate(-9)">
    <ellipse rx="230" ry="180" fill="#7c8a8f" opacity="0.18"/>
    <rect x="-110" y="-110" width="220" height="220" rx="10" fill="#aeb4b8" stroke="#6d7377" stroke-width="4"/>
    <circle r="92" fill="#c9ced1" stroke="#7d8387" stroke-width="3"/>
    ${repeatShape(14, (index) => `<rect x="-6" y="-80" width="12" height="48" rx="6" fill="#1e2224" transform="rotate(${(index * 360) / 14})"/>`)}
    <circle r="12" fill="#7d8387"/>
  </g>`;

const BAIT_STATION = `<rect width="800" height="600" fill="#cfc6b8"/>
  ${repeatShape(30, (index) => `<rect x="${(index % 6) * 170 - (Math.floor(index / 6) % 2) * 85}" y="${Math.floor(index / 6) * 68}" width="162" height="60" fill="${['#b0603c', '#a55636', '#ba6c46', '#ab5d3f'][index % 4]}"/>`)}
  <rect y="338" width="800" height="262" fill="#9b9a94"/>
  <path d="M0 520L800 480M560 338L680 600" stroke="#7f7e79" stroke-width="4"/>
  <path d="M200 470H640L690 420L600 350H240Z" opacity="0.3"/>
  <path d="M240 285H560L600 365H200Z" fill="#33373a"/>
  <rect x="200" y="362" width="400" height="104" rx="10" fill="#1f2224"/>
  <path d="M232 466V425a34 34 0 0 1 68 0V466Z" fill="#050505"/>
  <path d="M340 298H460L470 352H330Z" fill="#f7d117"/>
  <path d="M400 305L426 345H374ZM400 319V333M400 337V341" fill="none" stroke="#111" stroke-width="4"/>
  <circle cx="540" cy="392" r="9" fill="#8b9094"/>`;

const GLUE_BOARD = `${drawTiles('#b9b4aa', '#8a857b')}
  <g transform="rotate(6 300 400)">
    <rect x="130" y="150" width="360" height="530" rx="8" opacity="0.25"/>
    <rect x="120" y="135" width="360" height="530" rx="8" fill="#f6f2e6"/>
    <rect x="148" y="165" width="304" height="470" rx="22" fill="#ecd48a"/>
    <circle cx="300" cy="400" r="20" fill="#9c3d1c"/>
    ${repeatShape(5, (index) => drawCockroach(205 + ((index * 83) % 200), 240 + index * 82, index * 131))}
  </g>`;

export const PHOTO_DRAWINGS = {
  floorDrain: {
    caption: 'Ralo da produção após a aplicação',
    svg: drawScene(800, 600, FLOOR_DRAIN),
  },
  baitStation: { caption: 'Porta-isca no muro dos fundos', svg: drawScene(800, 600, BAIT_STATION) },
  glueBoard: { caption: 'Placa adesiva do estoque', svg: drawScene(600, 800, GLUE_BOARD) },
  tankBefore: {
    caption: 'Reservatório superior antes da limpeza',
    svg: drawTank(
      '#6b6238',
      repeatShape(
        22,
        (index) =>
          `<ellipse cx="${400 + Math.cos(index * 2.4) * index * 9}" cy="${352 + Math.sin(index * 2.4) * index * 6.5}" rx="${22 + (index % 4) * 9}" ry="${12 + (index % 3) * 7}" fill="#3f3617" opacity="0.4"/>`,
      ),
    ),
  },
  tankAfter: {
    caption: 'Reservatório superior após a desinfecção',
    svg: drawTank(
      '#4a9be6',
      '<path d="M215 330Q260 225 390 208M250 365Q280 290 350 262" fill="none" stroke="#fff" stroke-width="10" stroke-linecap="round" opacity="0.4"/>',
    ),
  },
};
export type PhotoKey = keyof typeof PHOTO_DRAWINGS;
