import type { Page, Route } from '@playwright/test';

/** Keeps the matching requests from the server until `release` is called. */
export async function holdBack(page: Page, url) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(url, route => released.then(() => route.continue()));
  return { release: () => release() };
}

/** A read of the same address, which the app may make at any moment, passes. */
async function onNextWrite(page: Page, url, handle: (route: Route) => Promise<void>) {
  let isSpent = false;
  await page.route(url, route => {
    if (isSpent || route.request().method() === 'GET') return route.fallback();
    isSpent = true;
    return handle(route);
  });
}

/** The next write to `url` never reaches the server. */
export const loseRequest = (page: Page, url) => onNextWrite(page, url, route => route.abort());

/** The server carries out the next write to `url`, but the app never hears so. */
export const loseReply = (page: Page, url) => onNextWrite(page, url, route => route.fetch().then(() => route.abort()));
