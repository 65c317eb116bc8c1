import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildStrokePath, fitStrokes, getInkFrame, isSignatureBlank } from './strokes';

function createStroke(...coordinates: [number, number][]) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

test('buildStrokePath curves through the midpoints and keeps both ends', () => {
  expect(buildStrokePath(createStroke([0, 0], [10, 20], [30, 0]))).toBe(
    'M0.0 0.0 5.0 10.0Q10.0 20.0 20.0 10.0Q30.0 0.0 30.0 0.0',
  );
});

test('buildStrokePath gives a single sample a zero-length segment, which renders as a dot', () => {
  expect(buildStrokePath(createStroke([4, 5]))).toBe('M4.0 5.0 4.0 5.0');
});

test('isSignatureBlank is true for no ink and for isolated taps', () => {
  expect(isSignatureBlank([])).toBe(true);
  expect(isSignatureBlank([createStroke([0, 0], [2, 2]), createStroke([200, 200])])).toBe(true);
  expect(isSignatureBlank([createStroke([0, 0], [30, 40])])).toBe(false);
});

test('getInkFrame centers the ink in the requested aspect ratio', () => {
  const frame = getInkFrame([createStroke([100, 100], [190, 190])], { width: 300, height: 100 });
  expect(frame).toEqual({ x: -5, y: 95, width: 300, height: 100 });
});

test('fitStrokes moves a portrait signature into a landscape canvas at its own size', () => {
  const strokes = [createStroke([20, 400], [320, 500])];
  expect(fitStrokes(strokes, { width: 360, height: 600 })).toBe(strokes);
  const [[start, end]] = fitStrokes(strokes, { width: 600, height: 200 });
  expect([start.x, start.y, end.x, end.y].map(Math.round)).toEqual([150, 50, 450, 150]);
});

test('fitStrokes keeps every point inside the canvas', () => {
  const lengthArbitrary = fc.integer({ min: 1, max: 2000 });
  const strokeArbitrary = fc.array(fc.record({ x: lengthArbitrary, y: lengthArbitrary }));
  fc.assert(
    fc.property(
      fc.array(strokeArbitrary),
      lengthArbitrary,
      lengthArbitrary,
      (strokes, width, height) =>
        fitStrokes(strokes, { width, height })
          .flat()
          .every(({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height),
    ),
    { seed: 1 },
  );
});
