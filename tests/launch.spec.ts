import { expect, expectAccessible, shown, test } from './support/fixtures';

test.use({ site: 'renamed' });

test('the built website takes the owner’s name, and sign-in leads to the terms', async ({ openAs }) => {
  const page = await openAs(null, '/sign-in');
  const [terms] = await Promise.all([page.context().waitForEvent('page'), page.getByRole('link', { name: 'Terms of use' }).click()]);
  await expect(page).toHaveTitle('Sign in · Zando Test');
  await expect(terms.getByText('Zando Test is run by')).toBeVisible();
  await expectAccessible(terms);
  await terms.getByRole('link', { name: 'Zando Test' }).click();
  await expect(terms.getByRole('heading', { name: 'Zando Test' })).toBeVisible();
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
