import { FIRST_VIEW_ID } from '@marketplace/contract/firstView';
import type { Page } from '@playwright/test';

export const appTakesOver = (page: Page) => page.locator(`#${FIRST_VIEW_ID}`).waitFor({ state: 'detached' });

/**
 * Has `goto` and `reload` wait for the app, so that a journey never presses the server's first view by accident; pass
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
  return page.on('console', message => /Content.Security.Policy/.test(message.text()) && refused.push(message.text()));
}
