const BATCH_SIZE = 250;

/** Awaited between the steps of long work. It may yield to the event loop, and rejects to cancel the work. */
export type Checkpoint = () => Promise<void>;

/** Lets React Native render and handle touches. Its `setImmediate` is a microtask, which would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** `items.map(transform)`, with `checkpoint` awaited before each batch. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  checkpoint: Checkpoint,
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await checkpoint();
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    results.push(...batch.map((item, offset) => transform(item, startIndex + offset)));
  }
  return results;
}
