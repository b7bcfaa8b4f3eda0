import { request, type Page, type Route } from '@playwright/test';

/** Keeps the matching requests from the server until `release` is called. */
export async function holdBack(page: Page, url) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(url, route => released.then(() => route.continue()));
  return { release: () => release() };
}

/** The server answers the next matching request at once, but the reply and its cookies reach the browser only after `release`. */
export async function holdReply(page: Page, url) {
  let release, markAnswered;
  const released = new Promise(resolve => (release = resolve));
  const answered = new Promise(resolve => (markAnswered = resolve));
  await onNextWrite(page, url, async route => {
    // The page's own request context would store the cookies straight away.
    const outside = await request.newContext();
    const response = await outside.fetch(route.request(), { headers: await route.request().allHeaders() });
    markAnswered();
    await released;
    await route.fulfill({ headers: response.headers(), status: response.status(), body: await response.body() });
    await outside.dispose();
  });
  return { answered, release: () => release() };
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

/** Of every `period` matching writes, one never reaches the server, and the reply to another is lost. */
export async function dropWrites(page: Page, url, period: number) {
  const dropped = { requests: 0, replies: 0 };
  let writes = 0;
  await page.route(url, async route => {
    const turn = route.request().method() === 'GET' ? undefined : ++writes % period;
    if (turn !== 0 && turn !== Math.floor(period / 2)) return route.fallback();
    // Playwright cannot pass on a file in a form, so an upload is always lost on its way out.
    if (turn === 0 || route.request().url().endsWith('/media')) dropped.requests++;
    else await route.fetch().then(() => dropped.replies++);
    return route.abort();
  });
  return dropped;
}
