import type { Page } from '@playwright/test';

/**
 * Collects the `tel:` and WhatsApp addresses that a page opens, directly or through a redirect. Nothing leaves the
 * machine: WhatsApp is answered here, and a redirect is read but not followed.
 */
export async function watchOutsideLinks(page: Page): Promise<string[]> {
  const opened: string[] = [];
  await page.context().route('https://wa.me/**', route => {
    opened.push(route.request().url());
    return route.fulfill({ status: 204 });
  });
  await page.context().route(/\/(item|shop)\/\w+\/(call|whatsapp)/, async route => {
    opened.push((await route.fetch({ maxRedirects: 0 })).headers().location);
    return route.fulfill({ status: 204 });
  });
  // Chromium ignores all input after a `tel:` address, so make a call the journey's last step, or use `holdCalls`.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  devTools.on('Page.frameRequestedNavigation', ({ url }) => url.startsWith('tel:') && opened.push(url));
  return opened;
}

/** Keeps the page that is open from following `tel:` addresses. Gives a handle on the list of them. */
export const holdCalls = (page: Page) =>
  page.evaluateHandle(() => {
    const dialled = [];
    navigation.addEventListener('navigate', event => {
      if (!event.destination.url.startsWith('tel:')) return;
      event.preventDefault();
      dialled.push(event.destination.url);
    });
    return dialled;
  });
