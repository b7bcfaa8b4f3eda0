import { expect, test } from '@playwright/test';
import { Secret, TOTP } from 'otpauth';
import { workshop } from '../server/testing/commandLine';
import { canServe, startKannel } from '../server/testing/kannel';
import { setUpProfile, shown } from './support/fixtures';
import { guardPage } from './support/pageGuards';

test.skip(!canServe, 'needs TEST_DATABASE_URL and Kannel');

let shop;
test.beforeAll(() => void (shop = workshop()));
test.afterAll(() => shop.clear());

test('after the text’s code, a moderator gives their authenticator’s, and can type again after a slip', async ({ page }) => {
  const [phone, kannel] = ['+243817000111', await startKannel(shop)];
  const settings = { ...(await shop.serveSettings()), KANNEL_URL: kannel.KANNEL_URL, SECOND_FACTOR: 'required' };
  await shop.run(['moderator', 'add', phone], settings);
  const { output } = await shop.run(['moderator', 'authenticator', phone], settings);
  const authenticator = new TOTP({ secret: Secret.fromBase32(/key: ([A-Z2-7]{32})/.exec(output)[1]) });

  await guardPage(page, []).goto(`${(await shop.serve(settings)).url}/staff/overview`);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  const text = await kannel.textAfter(phone, () => page.getByRole('button', { name: 'Send code' }).click());
  const field = page.getByRole('textbox', { name: '6-digit code' });
  await field.fill(text.slice(0, 6));
  await setUpProfile(page);

  await expect(shown(page, /^Type the code that your authenticator/)).toBeVisible();
  await field.fill(['000000', '111111'].find(token => authenticator.validate({ token, window: 5 }) === null));
  await expect(shown(page, /^That code is wrong/)).toBeVisible();
  await expect(field).toHaveValue('');
  await field.fill(authenticator.generate());
  await expect(shown(page, 'The last 30 days')).toBeVisible();
});
