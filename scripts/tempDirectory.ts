import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Passes a new, empty directory to `runTask`, and deletes it when the task ends or fails. */
export async function runInTempDirectory<Result>(
  runTask: (directory: string) => Result | Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'fondly-'));
  try {
    return await runTask(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
