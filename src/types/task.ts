/** The last parameter of a long operation. It rejects soon after `signal` aborts. */
export interface TaskOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}
