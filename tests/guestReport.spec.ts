import { newPhone } from '../server/testing/people';
import { openCase } from '../server/testing/reportScenes';
import { expect, expectAccessible, shown, test } from './support/fixtures';

test('a guest’s reports wait through "Browse first" and a reload, and go at sign-in unless taken back', async ({ market, page }) => {
  const seller = await market.seller();
  const listings = [];
  for (const title of ['Montre un', 'Montre deux', 'Montre trois']) listings.push(await market.publish(seller, { title }));
  const button = name => page.getByRole('button', { name }).filter({ visible: true });

  for (const { id, title } of listings) {
    await page.goto(`/item/${id}`);
    await button(/^Report$/).click();
    await page.getByRole('dialog').getByRole('button', { name: /^Scam/ }).click();
    await expect(shown(page, new RegExp(`^Scam.* · ${title}$`))).toBeVisible();
    await button('Browse first').click();
    await expect(shown(page, /not sent yet/)).toBeVisible();
  }

  await page.goto('/sign-in');
  await expectAccessible(page);
  await button('Don’t send it').last().click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(newPhone());
  await button('Send code').click();
  await expect(shown(page, 'Enter the code')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Sign in to send your report')).toHaveCount(2);
  await page.getByRole('textbox', { name: '6-digit code' }).fill('123456');

  await expect(page.getByRole('dialog', { name: 'Report sent' })).toBeVisible();
  const reportCounts = () => Promise.all(listings.map(async listing => (await openCase(market, listing))?.reports.length ?? 0));
  await expect.poll(reportCounts).toEqual([1, 1, 0]);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('session.progress'))).toBeNull();
});
