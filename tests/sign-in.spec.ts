import { newPhone, testPicture } from '../server/testing/people';
import { enterPhoneAndCode, expect, expectAccessible, setUpProfile, shown, test } from './support/fixtures';

// Nothing is published on this site, so that Home is empty.
test.use({ site: 'sign-in' });

const asTyped = (phone: string) => phone.replace('+243', '0').replace(/(\d{3})(\d{3})/, '$1 $2 ');

test('a new person signs in, sets up a profile and reaches an empty Home', async ({ page }) => {
  await page.goto('/sign-in');
  await expect(page.getByRole('textbox', { name: 'Country code' })).toHaveValue('+243');
  await expectAccessible(page);
  await enterPhoneAndCode(page, asTyped(newPhone()));

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(shown(page, 'This is required.')).toHaveCount(2);
  await expectAccessible(page);
  await setUpProfile(page, 'Client test', 'Goma');

  await expect(page).toHaveURL('/');
  await expect(shown(page, 'No items yet')).toBeVisible();
  await expect(shown(page, 'Demo')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(shown(page, 'Client test')).toBeVisible();
  await expect(shown(page, 'Goma')).toBeVisible();
  await expectAccessible(page);
});

test('the refresh token is out of reach of scripts, and a guest makes no refresh call', async ({ page, market }) => {
  const calls = [];
  page.on('request', request => calls.push(new URL(request.url())));
  await page.goto('/sign-in');
  await enterPhoneAndCode(page, (await market.buyer()).phone);
  await expect(page).toHaveURL('/');

  const cookie = (await page.context().cookies()).find(({ name }) => name === 'refresh');
  expect(cookie.httpOnly).toBe(true);
  expect(await page.evaluate(() => document.cookie + JSON.stringify(localStorage))).not.toContain(cookie.value);
  expect(calls.filter(url => url.pathname === '/auth/refresh' || url.origin !== market.url)).toEqual([]);
});

test('a bad number and a wrong code are explained, and too many guesses start a countdown', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('081 234');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toContainText('valid mobile number');

  await enterPhoneAndCode(page, newPhone(), '000000');
  const code = page.getByRole('textbox', { name: '6-digit code' });
  await expect(page.getByRole('alert')).toContainText('Wrong code');
  await expectAccessible(page);
  for (const guess of ['000001', '000002', '000003', '000004', '000005']) {
    await expect(code).toHaveValue('');
    await code.fill(guess);
  }

  const countdown = shown(page, /^Too many attempts\. Try again in \d+:\d\d\.$/);
  await expect(countdown).not.toHaveText(await countdown.innerText());
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a code that the network lost is kept, and sent again with one tap', async ({ page, market }) => {
  await page.route('**/auth/otp/verify', route => route.abort(), { times: 1 });
  await page.goto('/sign-in');
  await enterPhoneAndCode(page, (await market.buyer()).phone);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page).toHaveURL('/');
});

test('a page that needs an account asks for one, then shows at the same address', async ({ page, market }) => {
  await page.goto('/my/notices');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await enterPhoneAndCode(page, (await market.buyer()).phone);
  await expect(page).toHaveURL('/my/notices');
  await expect(shown(page, 'No notifications yet')).toBeVisible();
});

test('the profile is edited with a photo, and leaving with changes asks first', async ({ market, openAs }) => {
  const person = await market.buyer();
  const page = await openAs(person, '/my/account');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('  Nom   changé ');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('dialog', { name: 'Discard your changes?' }).getByRole('button', { name: 'Cancel' }).click();

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByRole('button', { name: 'Add a photo' }).click()]);
  await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await testPicture() });
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page).toHaveURL('/my/account');
  await expect(shown(page, 'Nom changé')).toBeVisible();
  expect((await person.get('/me')).avatarUrl).toMatch(/^\/media\//);
});

test('signing out leaves nothing of the person in the browser', async ({ market, openAs }) => {
  const person = await market.buyer({ name: 'Nom privé' });
  const page = await openAs(person, '/my/settings');
  await page.evaluate(() => localStorage.setItem('my.note', '"Nom privé"'));
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => page.context().cookies()).toEqual([]);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(new RegExp(`Nom privé|${person.id}`));
});

test('a failed refresh signs nobody out, and a refused one returns to sign-in', async ({ market, openAs }) => {
  const page = await openAs(await market.buyer({ name: 'Toujours là' }), '/my/account');
  await page.route('**/auth/refresh', route => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), page.reload()]);
  await expect(shown(page, 'Toujours là')).toBeVisible();

  // Left open, the app could try again, be refused and sign out before the next visit.
  await page.goto('about:blank');
  await page.context().clearCookies();
  await page.unrouteAll();
  await page.goto('/my/account');
  await expect(page).toHaveURL('/sign-in');
});
