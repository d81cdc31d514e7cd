import { runInThisContext } from 'node:vm';

/** Sets the device's time zone until the next test, which starts in UTC. */
export function setTimeZone(timeZone: string): void {
  // Jest gives each test a copy of `process.env`. Node resets its zone cache only for the real one.
  const realProcess: NodeJS.Process = runInThisContext('process');
  realProcess.env.TZ = timeZone;
}
