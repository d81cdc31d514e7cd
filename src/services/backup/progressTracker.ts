import type { TaskOptions } from '../../types/task';

const MAX_BLOCKING_DURATION_MS = 50;

/** Adds `byteCount` to the completed work. Rejects once the task is aborted. */
export type TrackProgress = (byteCount: number) => Promise<void>;

/** Lets React Native render and handle touches. Its `setImmediate` is a microtask, which would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createProgressTracker(totalByteCount: number, { signal, onProgress }: TaskOptions): TrackProgress {
  let completedByteCount = 0;
  let lastYieldAtMs = Date.now();

  return async (byteCount) => {
    completedByteCount += byteCount;
    onProgress(completedByteCount < totalByteCount ? completedByteCount / totalByteCount : 1);
    // File handles are synchronous on a phone, so nothing else returns control to the event loop.
    if (Date.now() - lastYieldAtMs >= MAX_BLOCKING_DURATION_MS) {
      await yieldToEventLoop();
      lastYieldAtMs = Date.now();
    }
    // React Native's AbortSignal has no `throwIfAborted`.
    if (signal.aborted) {
      throw new Error(`Task aborted after ${completedByteCount} of ${totalByteCount} bytes`);
    }
  };
}
