import { yieldToInput } from '../platform/input-priority';

/** Orders or shards per step of background work: about as many as fit in one frame. */
const BACKGROUND_CHUNK_SIZE = 20;

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Processes `items` in small chunks, each once the user's input has been answered. */
export async function processInBackground<Item>(
  items: readonly Item[],
  processChunk: (chunk: Item[]) => Promise<void>,
): Promise<void> {
  for (const chunk of splitIntoChunks(items, BACKGROUND_CHUNK_SIZE)) {
    await yieldToInput();
    await processChunk(chunk);
  }
}
