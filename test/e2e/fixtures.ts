import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

function isRemoteUrl(url: URL): boolean {
  return /^(http|ws)s?:$/.test(url.protocol) && url.hostname !== 'localhost';
}

/** Provides `app`. It blocks each non-local request, and fails on one or on a console error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context }, runTest) => {
    const errors: string[] = [];
    const remoteRequests: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await context.route(isRemoteUrl, (route) => {
      remoteRequests.push(route.request().url());
      return route.abort();
    });
    // No socket connects, so a development server cannot reload the page during a test.
    await context.routeWebSocket(/./, (socket) => {
      if (isRemoteUrl(new URL(socket.url()))) remoteRequests.push(socket.url());
    });

    await runTest(new AppDriver(page));

    expect(errors).toEqual([]);
    expect(remoteRequests).toEqual([]);
  },
});

export { expect };
