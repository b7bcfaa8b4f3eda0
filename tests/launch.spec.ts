import { expect, expectAccessible, shown, test } from './support/fixtures';

test.use({ site: 'renamed' });

test('the built website takes the owner’s name, and sign-in leads to the terms', async ({ openAs }) => {
  const page = await openAs(null, '/sign-in');
  const [terms] = await Promise.all([page.context().waitForEvent('page'), page.getByRole('link', { name: 'Terms of use' }).click()]);
  await expect(page).toHaveTitle('Sign in · Grand Zando Test du Lac');
  await expect(terms.getByText('Grand Zando Test du Lac is run by')).toBeVisible();
  await expectAccessible(terms);
  await terms.getByRole('link', { name: 'Grand Zando Test du Lac' }).click();
  await expect(terms.getByRole('heading', { name: 'Grand Zando Test du Lac' })).toBeVisible();
});

test('a long name takes two lines of a desktop’s bar, and the footer’s links share a line', async ({ market, openAs }) => {
  const { shop } = await market.seller();
  const viewport = { width: 900, height: 700 };
  const plain = await openAs(null, `/shop/${shop.id}`, { viewport, javaScriptEnabled: false });
  const topOf = async (name: string) => (await plain.getByRole('link', { name }).boundingBox()).y;
  expect(await topOf('Buying safely')).toBe(await topOf('Help and contact'));

  const app = await openAs(null, '/my/account', { viewport });
  for (const page of [plain, app])
    expect(await page.getByRole('link', { name: 'Grand Zando Test du Lac' }).innerText()).toBe('Grand Zando\nTest du Lac');
});

test('staff see the day’s figures, what buyers did not find, and the settings that are missing', async ({ market, openAs }) => {
  await market.guest.get('/search?q=pirogue');
  await market.publish(await market.seller());
  const page = await openAs(await market.moderator(), '/staff/overview');
  await expect(page.getByRole('row').filter({ hasText: 'Total' }).getByRole('cell').nth(2)).toHaveText('1');
  await expect(shown(page, 'pirogue')).toBeVisible();
  await expect(page.getByText(/OWNER_NAME/)).toBeVisible();
  await expectAccessible(page);
});
