import { yieldToEventLoop, type Checkpoint } from '../../domain/batches';
import type { TaskOptions } from '../../types/task';

const MAX_BLOCKING_DURATION_MS = 50;

/** Adds `byteCount` to the completed work. Rejects once the task is aborted. */
export type TrackProgress = (byteCount: number) => Promise<void>;

/** Yields to the event loop every `MAX_BLOCKING_DURATION_MS`, and rejects once `signal` is aborted. */
export function createCheckpoint(signal: AbortSignal): Checkpoint {
  let lastYieldAtMs = Date.now();

  return async () => {
    if (Date.now() - lastYieldAtMs >= MAX_BLOCKING_DURATION_MS) {
      await yieldToEventLoop();
      lastYieldAtMs = Date.now();
    }
    // React Native's AbortSignal has no `throwIfAborted`.
    if (signal.aborted) {
      throw new Error('Task aborted: signal.aborted is true');
    }
  };
}

export function createProgressTracker(totalByteCount: number, { signal, onProgress }: TaskOptions): TrackProgress {
  const checkpoint = createCheckpoint(signal);
  let completedByteCount = 0;

  return async (byteCount) => {
    completedByteCount += byteCount;
    onProgress(completedByteCount < totalByteCount ? completedByteCount / totalByteCount : 1);
    // File handles are synchronous on a phone, so nothing else returns control to the event loop.
    await checkpoint();
  };
}
