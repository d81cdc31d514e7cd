import type { FakeAdapters } from '../../dev/fakes/fakeAdapters';

/**
 * `fail`: the step rejects without effect. `failAfterEffect`: it takes effect, then rejects.
 * `kill`: it and every later step reject without effect, as if the process had ended.
 */
export type FaultMode = 'fail' | 'failAfterEffect' | 'kill';

export interface InjectedFault {
  /** The name of the method that faulted, or `undefined` when the operation had fewer steps. */
  methodName: string | undefined;
  /** Makes the device healthy again, as for the next launch. */
  clear(): void;
}

type AsyncMethod = (...methodArguments: unknown[]) => Promise<unknown>;

const STORAGE_METHODS = ['getItem', 'setItem', 'getAllKeys', 'multiGet', 'multiSet', 'multiRemove'] as const;
const FILE_METHODS = [
  'getFileInfo',
  'listFiles',
  'readText',
  'writeFile',
  'copyFile',
  'moveFile',
  'deleteFile',
  'deleteDirectory',
  'openReader',
  'openWriter',
] as const;

/**
 * Faults the storage or file call at `faultIndex`, counting from now. Calls on file handles are steps too,
 * and so is each key of a `multiSet`, because the fake writes them through `setItem`.
 */
export function injectFault({ storage, files }: FakeAdapters, faultIndex: number, mode: FaultMode): InjectedFault {
  let stepIndex = -1;
  let isCleared = false;
  const fault: InjectedFault = { methodName: undefined, clear: () => (isCleared = true) };

  async function runStep(methodName: string, step: () => Promise<unknown>): Promise<unknown> {
    stepIndex += 1;
    const isFaulty = mode === 'kill' ? stepIndex >= faultIndex : stepIndex === faultIndex;
    if (isCleared || !isFaulty) {
      return step();
    }
    fault.methodName ??= methodName;
    if (mode === 'failAfterEffect') {
      await step();
    }
    throw new Error(`Injected fault in ${methodName} at faultIndex ${faultIndex}`);
  }

  function interceptMethods<Target>(target: Target, methodNames: readonly (keyof Target & string)[]): Target {
    for (const methodName of methodNames) {
      const method = target[methodName] as AsyncMethod;
      (target[methodName] as AsyncMethod) = (...methodArguments) =>
        runStep(methodName, () => method(...methodArguments));
    }
    return target;
  }

  const { openReader, openWriter } = files;
  files.openReader = async (path) => interceptMethods(await openReader(path), ['readBytes', 'close']);
  files.openWriter = async (path) => interceptMethods(await openWriter(path), ['writeBytes', 'close']);
  interceptMethods(storage, STORAGE_METHODS);
  interceptMethods(files, FILE_METHODS);
  return fault;
}
