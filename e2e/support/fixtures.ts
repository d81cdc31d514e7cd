import { test as baseTest, expect } from '@playwright/test';

/** A Saturday. */
const TEST_START_TIME = '2027-01-09T12:00:00Z';

export const test = baseTest.extend<{ fakeClock: void; pageGuard: void }>({
  /** Runs the page's clock from `TEST_START_TIME`, because the sample journal and most labels depend on the date. */
  fakeClock: [
    async ({ context }, runTest) => {
      await context.clock.install({ time: TEST_START_TIME });
      await runTest();
    },
    { auto: true },
  ],
  /** Fails a test on an uncaught error, a console warning or error, or a request to another origin. */
  pageGuard: [
    async ({ context, baseURL }, runTest) => {
      const violations: string[] = [];
      const appOrigin = new URL(baseURL ?? '').origin;

      context.on('weberror', (webError) => violations.push(`Uncaught error: ${webError.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'warning' || message.type() === 'error') {
          violations.push(`Console ${message.type()}: ${message.text()}`);
        }
      });
      await context.route(
        (url) => url.origin !== appOrigin,
        (route) => {
          violations.push(`Cross-origin request: ${route.request().url()}`);
          return route.abort();
        },
      );
      // Against `npm run dev`, Metro would reload the page in mid-test when a file is saved.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});

      await runTest();

      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});
