import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

export { expect };

/** Returns a list that collects the console errors, page errors and external requests of `context`. */
export function watchViolations(context: BrowserContext): string[] {
  const { baseURL } = baseTest.info().project.use;
  const violations: string[] = [];
  context.on('console', (message) => {
    if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
  });
  context.on('weberror', (webError) => {
    violations.push(`Page error: ${webError.error().stack ?? webError.error().message}`);
  });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol !== 'data:' && origin !== baseURL) {
      violations.push(`External request: ${request.url()}`);
    }
  });
  return violations;
}

/** Fails each test that logs a console error, throws in the page or requests another origin. */
export const test = baseTest.extend<{ violationCheck: void }>({
  violationCheck: [
    async ({ context }, runTest) => {
      const violations = watchViolations(context);
      await runTest();
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});
