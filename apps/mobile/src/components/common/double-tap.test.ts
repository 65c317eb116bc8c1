import { describe, expect, it } from 'vitest';

import { acceptPress } from './double-tap';

const FIRST_TOUCH = { timestamp: 1000, pageX: 200, pageY: 800 };

function pressControl(nativeEvent: object, control: string, isRepeatable = true) {
  return acceptPress({ nativeEvent }, control, isRepeatable);
}

describe.each([
  ['touch', FIRST_TOUCH, { timestamp: 1150, pageX: 205, pageY: 795 }],
  ['click', { detail: 1 }, { detail: 2 }],
])('the second %s of a double tap', (_eventType, firstTap, secondTap) => {
  it.each([
    ['is accepted by the same repeatable control', 'first', true, true],
    ['is refused by the same control when it is not repeatable', 'first', false, false],
    ['is refused by another control', 'second', true, false],
  ])('%s', (_title, control, isRepeatable, expected) => {
    pressControl(firstTap, 'first');

    expect(pressControl(secondTap, control, isRepeatable)).toBe(expected);
  });
});

it.each([{ timestamp: 1400 }, { timestamp: 1100, pageY: 740 }])(
  'accepts the separate touch %o',
  (difference) => {
    pressControl(FIRST_TOUCH, 'first');

    expect(pressControl({ ...FIRST_TOUCH, ...difference }, 'first', false)).toBe(true);
  },
);
