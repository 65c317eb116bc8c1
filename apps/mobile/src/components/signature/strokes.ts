export interface Point {
  x: number;
  y: number;
}
export type Stroke = readonly Point[];

export interface Size {
  width: number;
  height: number;
}
type Rectangle = Point & Size;

/** Less ink than this, in points, is an accidental touch and not a signature. */
const MIN_INK_LENGTH = 40;
/** The share of a frame that a fitted signature fills. */
const FILL_RATIO = 0.9;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** SVG path data. Each sample is the control point of a curve between its neighboring midpoints. */
export function buildStrokePath(stroke: Stroke): string {
  return stroke
    .map((point, index) => {
      const next = stroke[index + 1] ?? point;
      const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
      return `${index === 0 ? 'M' : 'Q'}${formatPoint(point)} ${formatPoint(midpoint)}`;
    })
    .join('');
}

export function isSignatureBlank(strokes: readonly Stroke[]): boolean {
  const segmentLengths = strokes.flatMap((stroke) =>
    stroke.map((point, index) => {
      const previous = stroke[index - 1] ?? point;
      return Math.hypot(point.x - previous.x, point.y - previous.y);
    }),
  );
  return segmentLengths.reduce((total, length) => total + length, 0) < MIN_INK_LENGTH;
}

function getRange(values: number[]): [min: number, max: number] {
  const [firstValue = 0] = values;
  return [
    values.reduce((min, value) => Math.min(min, value), firstValue),
    values.reduce((max, value) => Math.max(max, value), firstValue),
  ];
}

/** The smallest rectangle with the aspect ratio of `size` that holds the ink with a margin. */
export function getInkFrame(strokes: readonly Stroke[], size: Size): Rectangle {
  const points = strokes.flat();
  const [left, right] = getRange(points.map((point) => point.x));
  const [top, bottom] = getRange(points.map((point) => point.y));
  const scale =
    Math.max((right - left || 1) / size.width, (bottom - top) / size.height) / FILL_RATIO;
  const width = size.width * scale;
  const height = size.height * scale;
  return { x: (left + right - width) / 2, y: (top + bottom - height) / 2, width, height };
}

/** Centers ink that a canvas of `size` would cut off, shrinking it only if it does not fit. */
export function fitStrokes(strokes: readonly Stroke[], size: Size): readonly Stroke[] {
  if (strokes.flat().every(({ x, y }) => x <= size.width && y <= size.height)) return strokes;
  const frame = getInkFrame(strokes, size);
  const scale = Math.min(1, size.width / frame.width);
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: (x - frame.x - frame.width / 2) * scale + size.width / 2,
      y: (y - frame.y - frame.height / 2) * scale + size.height / 2,
    })),
  );
}
