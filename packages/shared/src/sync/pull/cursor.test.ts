import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ROLES } from '../../schemas/member';
import { encodeCursor, parseCursor, type PullCursor } from './cursor';

const count = fc.maxSafeNat();
const position = fc.record({
  untilVersion: count,
  today: fc.constant('2026-03-10'),
  sectionIndex: fc.nat(9),
  lastKey: fc.option(fc.record({ syncVersion: count, id: fc.uuid() })),
});
const cursor = fc.record({
  syncEpoch: fc.uuid(),
  memberId: fc.uuid(),
  role: fc.constantFrom(...ROLES),
  sinceVersion: fc.option(count),
  position: fc.option(position),
  progress: fc.option(fc.record({ pulledOrderCount: count, totalOrderCount: count })),
});

describe('pull cursor', () => {
  it('round-trips through text that needs no URL escaping', () => {
    fc.assert(
      fc.property(cursor, (value) => {
        expect(encodeCursor(value)).toMatch(/^[\w-]+$/);
        expect(parseCursor(encodeCursor(value))).toEqual(value);
      }),
      { seed: 1 },
    );
  });

  it('rejects other text and other JSON without throwing', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.json().map(btoa));
    fc.assert(
      fc.property(text, (value) => parseCursor(value) === undefined),
      { seed: 1 },
    );
  });

  it.each([
    { sectionIndex: 99 },
    { untilVersion: 1e30 },
    { today: '2026-02-30' },
    { lastKey: { syncVersion: 1, id: 'not-a-uuid' } },
  ])('rejects a position with %o', (fields) => {
    const [[validCursor, validPosition]] = fc.sample(fc.tuple(cursor, position), {
      seed: 1,
      numRuns: 1,
    });
    const value: PullCursor = { ...validCursor, position: { ...validPosition, ...fields } };

    expect(parseCursor(encodeCursor(value))).toBeUndefined();
  });
});
