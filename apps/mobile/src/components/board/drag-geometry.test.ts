import { expect, test } from 'vitest';

import { containsPoint, getAutoScrollStep } from './drag-geometry';

const frame = { x: 20, y: 100, width: 200, height: 500 };

test.each([
  [20, 100, true],
  [219, 599, true],
  [220, 300, false],
  [100, 600, false],
  [19, 300, false],
  [100, 99, false],
])('containsPoint at (%i, %i) is %s', (x, y, expected) => {
  expect(containsPoint(frame, { x, y })).toBe(expected);
});

test.each([
  [0, -16],
  [124, -8],
  [148, 0],
  [552, 0],
  [576, 8],
  [900, 16],
])('a pointer at y %i scrolls by %i', (pointerY, expectedStep) => {
  expect(getAutoScrollStep(frame, pointerY)).toBe(expectedStep);
});
