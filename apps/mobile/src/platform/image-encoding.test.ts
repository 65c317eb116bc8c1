import { describe, expect, it } from 'vitest';

import { encodePhotos, fitImageSize } from './image-encoding';
import { UnreadableImageError } from './images';

describe('fitImageSize', () => {
  it.each([
    [4032, 3024, 1600, 1200],
    [3024, 4032, 1200, 1600],
    [1600, 1600, 1600, 1600],
    [800, 600, 800, 600],
    [20_000, 2, 1600, 1],
  ])('fits %ix%i as %ix%i', (width, height, expectedWidth, expectedHeight) => {
    expect(fitImageSize({ width, height }, 1600)).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});

describe('encodePhotos', () => {
  it('does not count an unreadable file against maxCount', async () => {
    const result = await encodePhotos([1, null, 2, 3], 2, async (source) => {
      if (source === null) throw new UnreadableImageError('blob:text', null);
      return Uint8Array.of(source);
    });

    expect(result).toEqual({
      photos: [Uint8Array.of(1), Uint8Array.of(2)],
      unreadableCount: 1,
      excessCount: 1,
    });
  });

  it('rejects when a readable file cannot be written', async () => {
    const diskError = new Error('ENOSPC');
    await expect(encodePhotos([1], 1, () => Promise.reject(diskError))).rejects.toBe(diskError);
  });
});
