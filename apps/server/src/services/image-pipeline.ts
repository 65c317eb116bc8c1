import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

// Every input is a new buffer, so the cache would hold memory without ever being hit.
sharp.cache(false);

const limitPipelines = pLimit(1);

/** Runs one pipeline at a time, because resizing a photo takes about 30 MB outside the heap. */
export function runImagePipeline(pipeline: Sharp): Promise<Buffer> {
  return limitPipelines(() => pipeline.toBuffer());
}
