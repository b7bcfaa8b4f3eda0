import { SERVER_PAGE_ID } from '@marketplace/contract/site/serverPage';
import { expect, type Page } from '@playwright/test';

export const appTakesOver = (page: Page) => page.locator(`#${SERVER_PAGE_ID}`).waitFor({ state: 'detached' });

const PLACE = `[location.origin, history.state?.screenAt, document.querySelectorAll('[aria-modal]').length, performance.timeOrigin].join()`;

/**
 * Playwright takes any change of address for the end of a Back or a Forward, even the app's `replaceState` after the one
 * before. A reload would then cancel the move that is still under way.
 */
function untilArrived(page: Page, move: Page['goBack']): Page['goBack'] {
  return async options => {
    const left = await page.evaluate(PLACE);
    const response = await move(options);
    await expect.poll(() => page.evaluate(PLACE).catch(() => left), { intervals: [20] }).not.toBe(left);
    return response;
  };
}

/**
 * Has `goto` and `reload` wait for the app, so that a journey never presses the server-rendered page by accident; pass
 * `waitUntil` to stay on that view. Adds to `refused` whatever the content security policy blocks.
 */
export function guardPage(page: Page, refused: string[]): Page {
  const [goto, reload] = [page.goto.bind(page), page.reload.bind(page)];
  async function thenApp(navigation, options) {
    const response = await navigation;
    if (!options?.waitUntil) await appTakesOver(page);
    return response;
  }
  page.goto = (url, options) => thenApp(goto(url, options), options);
  page.reload = options => thenApp(reload(options), options);
  page.goBack = untilArrived(page, page.goBack.bind(page));
  page.goForward = untilArrived(page, page.goForward.bind(page));
  return page.on('console', message => /Content.Security.Policy/.test(message.text()) && refused.push(message.text()));
}
