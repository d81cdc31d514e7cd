import { format } from 'node:util';

import { setTimeZone } from './timeZone';

const consoleMessages: string[] = [];

function recordConsoleMessage(...parts: unknown[]): void {
  consoleMessages.push(format(...parts));
}

setTimeZone('UTC');

beforeEach(() => {
  setTimeZone('UTC');
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  const unexpectedMessages = consoleMessages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
