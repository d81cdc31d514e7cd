import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import type { TaskOptions } from '../types/task';

export interface CancellableTask {
  /** 0 to 1 in whole percent, or `undefined` while no task runs. */
  progress: number | undefined;
  /** Resolves to `undefined` when `task` rejects after a cancellation. Any other rejection is passed on. */
  runTask<Result>(task: (options: TaskOptions) => Promise<Result>): Promise<Result | undefined>;
  cancelTask(): void;
}

/** Runs one long task at a time and keeps the screen awake meanwhile. Unmounting cancels the task. */
export function useCancellableTask(): CancellableTask {
  const { system } = useDependencies();
  const [progress, setProgress] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function runTask<Result>(task: (options: TaskOptions) => Promise<Result>): Promise<Result | undefined> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    // The task does not depend on the screen staying awake, so a failure of `setKeepAwake` is ignored.
    void Promise.allSettled([system.setKeepAwake(true)]);
    return task({ signal: controller.signal, onProgress: (fraction) => setProgress(Math.floor(fraction * 100) / 100) })
      .catch((error) => (controller.signal.aborted ? undefined : Promise.reject(error)))
      .finally(() => {
        setProgress(undefined);
        void Promise.allSettled([system.setKeepAwake(false)]);
      });
  }

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
