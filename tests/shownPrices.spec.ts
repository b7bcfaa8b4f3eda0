import { card } from './support/catalogue';
import { button } from './support/editor';
import { expect, shown, test } from './support/fixtures';
import { watchOutsideLinks } from './support/outsideLinks';

test.use({ site: 'shownPrices' });

const HOUR_MS = 3_600_000;

test('with the device’s clock a day ahead, the card, the page and the WhatsApp message quote today’s price', async ({ page, market }) => {
  const discountEndsAt = new Date(Date.now() + 2.5 * HOUR_MS).toISOString();
  await market.publish(await market.seller(), { title: 'Sac en raphia', priceMinor: 800_000, oldPriceMinor: 1_000_000, discountEndsAt });
  await page.clock.install({ time: Date.now() + 24 * HOUR_MS });
  const opened = await watchOutsideLinks(page);
  await page.goto('/');
  await expect(card(page, 'Sac en raphia').last()).toContainText(/−20%2 h left8,000.FC/);
  await card(page, 'Sac en raphia').last().click();
  await expect(shown(page, /just now/)).toBeVisible();
  await button(page, 'WhatsApp').click();
  await expect.poll(() => decodeURIComponent(opened.join())).toContain('8,000\u00A0FC');
});

test('after a change of rate, an open app’s “≈” figures agree with its sort', async ({ page, market }) => {
  const [seller, moderator] = [await market.seller(), await market.moderator()];
  await moderator.put('/moderation/exchange-rate', { cdfPerUsd: 2000 });
  await market.publish(seller, { title: 'Parfum en dollars', category: 'perfume', priceMinor: 1000, currency: 'USD' });
  await market.publish(seller, { title: 'Parfum en francs', category: 'perfume', priceMinor: 2_500_000 });
  await page.goto('/browse/perfume');
  await expect(card(page, 'Parfum en dollars')).toContainText(/≈.20,000.FC/);

  await moderator.put('/moderation/exchange-rate', { cdfPerUsd: 3000 });
  await button(page, /^Sort/).click();
  await page.getByRole('radio', { name: 'Highest price' }).click();
  await expect(card(page, 'Parfum en dollars')).toContainText(/≈.30,000.FC/);
  const leftOf = async title => (await card(page, title).boundingBox()).x;
  expect(await leftOf('Parfum en dollars')).toBeLessThan(await leftOf('Parfum en francs'));
});
