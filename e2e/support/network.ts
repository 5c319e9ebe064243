import type { Page } from '@playwright/test';

import { apiUrl } from './environment';

/** Lets the server process the next request to `path`, and resets the connection before the response. */
export function dropNextResponse(page: Page, path: string) {
  return page.route(
    `${apiUrl}${path}`,
    async route => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}

export function waitForFailedRequest(page: Page, path: string) {
  return page.waitForEvent(
    'requestfailed',
    request => request.url() === `${apiUrl}${path}`,
  );
}
