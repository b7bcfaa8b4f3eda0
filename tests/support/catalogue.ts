import { expect, type Locator, type Page } from '@playwright/test';

export const TOUCH = { hasTouch: true, isMobile: true };

/** A card's name is its title, then the rest after a comma. */
export const card = (within: Page | Locator, title: string) => within.getByRole('link', { name: `${title},` });
export const cards = (page: Page) => page.locator('a[href^="/item/"]').filter({ visible: true });
export const heart = (page: Page, title: string) => page.getByRole('button', { name: `Favourite: ${title}` });

/** In reading order, which a recycling list does not keep in the page. */
export const titlesShown = (page: Page) =>
  cards(page).evaluateAll(links =>
    links
      .map(link => ({ title: link.ariaLabel?.split(',')[0], box: link.getBoundingClientRect() }))
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
      .map(({ title }) => title)
  );

export async function scrollUntil(page: Page, wanted: Locator) {
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(wanted).toBeVisible({ timeout: 150 });
  }).toPass({ intervals: [0] });
}

/** One finger, on a page opened with `TOUCH`. */
export async function swipe(page: Page, from, to) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= 10; step++) {
    const point = { x: from.x + ((to.x - from.x) * step) / 10, y: from.y + ((to.y - from.y) * step) / 10 };
    await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Waits on the page's own timers, so that a hold which started before has been recognised, however busy the page is. */
export const holdStill = (page: Page, ms: number) => page.evaluate(wait => new Promise(resolve => setTimeout(resolve, wait)), ms);
