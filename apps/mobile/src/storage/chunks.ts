import { isUserActive, yieldToInput } from '../platform/input-priority';

/** Orders or shards per step. A small step fits in one frame, but each costs a flush to disk. */
const BACKGROUND_CHUNK_SIZES = { active: 20, inactive: 50 };

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** A job of a single step runs at once, so that input never delays an ordinary sync. */
export async function yieldIfLarge(itemCount: number): Promise<void> {
  if (itemCount > BACKGROUND_CHUNK_SIZES.active) await yieldToInput();
}

/** Processes `items` in small chunks, each once the user's input has been answered. */
export async function processInBackground<Item>(
  items: readonly Item[],
  processChunk: (chunk: Item[]) => Promise<void>,
): Promise<void> {
  const chunkSize = BACKGROUND_CHUNK_SIZES[isUserActive() ? 'active' : 'inactive'];
  for (const chunk of splitIntoChunks(items, chunkSize)) {
    await yieldIfLarge(items.length);
    await processChunk(chunk);
  }
}
