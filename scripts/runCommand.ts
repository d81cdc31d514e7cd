import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Returns the standard output. `command` may be a package's binary, which `npm run` puts on `PATH`. */
export function runCommand(command: string, commandArguments: string[], workingDirectory = PROJECT_DIRECTORY): string {
  return execFileSync(command, commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
}
