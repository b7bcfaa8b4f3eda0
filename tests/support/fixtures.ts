import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { peopleAt } from '../../server/testing/people';
import { startDemo } from './demoProcess';
import { guardPage } from './pageGuards';

export { expect };

type Market = ReturnType<typeof peopleAt>;
type OpenAs = (person: { phone: string } | null, path?: string, device?: BrowserContextOptions & { clock?: boolean }) => Promise<Page>;

export const DESKTOP = { viewport: { width: 1280, height: 800 } };

export const test = base.extend<{ openAs: OpenAs; refusedByPolicy: string[] }, { site: string; market: Market }>({
  /** Test files that name the same site share a server. 'samples' has the sample shops; any other starts empty, and 'renamed' has a name of its own. */
  site: ['shared', { scope: 'worker', option: true }],

  market: [
    async ({ site }, provide) => {
      const demo = await startDemo({
        samples: site === 'samples',
        settings: site === 'renamed' ? { SITE_NAME: 'Grand Zando Test du Lac' } : {},
      });
      await provide(peopleAt(demo.url));
      await demo.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  baseURL: ({ market }, provide) => provide(market.url),

  /** Every journey also shows that its screens work under the content security policy. */
  refusedByPolicy: async ({ market: _started }, provide) => {
    const refused = [];
    await provide(refused);
    expect(refused).toEqual([]);
  },

  page: ({ page, refusedByPolicy }, provide) => provide(guardPage(page, refusedByPolicy)),

  /** Opens a page on a new device, signed in as that person and listening on the socket, or as a guest. `clock` installs Playwright's. */
  openAs: async ({ browser, market, refusedByPolicy }, provide) => {
    const devices = [];
    await provide(async (person, path = '/', { clock, ...device } = {}) => {
      const storageState = person ? await signedInState(market, person.phone) : undefined;
      const context = await browser.newContext({ storageState, ...device });
      devices.push(context);
      if (clock) await context.clock.install();
      const page = guardPage(await context.newPage(), refusedByPolicy);
      // The app registers for pushes as soon as its socket is open.
      await Promise.all([
        person && page.waitForResponse('**/devices'),
        page.goto(path, device.javaScriptEnabled === false ? { waitUntil: 'load' } : {}),
      ]);
      return page;
    });
    await Promise.all(devices.map(context => context.close()));
  },
});

/** What a browser holds after signing in. */
async function signedInState(market: Market, phone: string) {
  const session = await market.signIn(phone);
  const cookie = { name: 'refresh', value: session.refreshToken, domain: new URL(market.url).hostname, path: '/auth', expires: -1 };
  return {
    cookies: [{ ...cookie, httpOnly: true, secure: false, sameSite: 'Strict' as const }],
    origins: [{ origin: market.url, localStorage: [{ name: 'session.user', value: JSON.stringify(await session.get('/me')) }] }],
  };
}

/** Text on the screen in front. Those beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true });

export async function expectAccessible(page: Page) {
  // Whatever is still fading in has too little contrast.
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().flatMap(a => (a.effect.getTiming().iterations === 1 ? a.finished : [])))
  );
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']).analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`))).toEqual([]);
}

/** Goes through the sign-in screen, which must be open, as far as the code. */
export async function enterPhoneAndCode(page: Page, phone: string, code = '123456') {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

/** Fills in the profile that a first sign-in asks for. */
export async function setUpProfile(page: Page, name = 'Client test', city = 'Kinshasa') {
  await page.getByRole('textbox', { name: 'Display name' }).fill(name);
  await page.getByRole('button', { name: /^City/ }).click();
  await page.getByRole('radio', { name: new RegExp(`^${city}`) }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}
