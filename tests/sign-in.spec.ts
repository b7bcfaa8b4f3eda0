import { newPhone, testPicture } from '../server/testing/people';
import { enterPhoneAndCode, expect, expectAccessible, setUpProfile, shown, test } from './support/fixtures';
import { holdReply, loseReply } from './support/network';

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
  await setUpProfile(page, 'Marché Congo Support', 'Goma');
  await expect(page.getByRole('alert')).toContainText('This could be taken for the marketplace');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Client test');
  await page.getByRole('button', { name: 'Continue' }).click();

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

  await page.getByRole('button', { name: 'Sign in now with a long code' }).click();
  const longCode = page.getByRole('textbox', { name: '16-digit code' });
  await longCode.fill('1234567890123450');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByRole('alert')).toContainText('Wrong code');
  await expect(longCode).toHaveValue('1234 5678 9012 3450');
  await expectAccessible(page);
  await longCode.fill('1234 5678 9012 3456');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(shown(page, 'Set up your profile')).toBeVisible();
});

test('a stranger who used up a number’s codes has only sent its owner a way in', async ({ page, market }) => {
  const { phone } = await market.buyer();
  for (const long of [false, true]) while ((await market.guest.send('POST', '/auth/otp/request', { phone, long })).status === 200);

  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('button', { name: 'Sign in now with a long code' }).click();
  await expect(shown(page, /Look in your SMS/)).toBeVisible();
  await page.keyboard.insertText('1234 5678 9012 3456 is your long code, valid for 24 h.');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page).toHaveURL('/');
});

test('one code serves through a reload, a paste with a space and a lost reply', async ({ page, market }) => {
  let asked = 0;
  page.on('request', request => void (asked += Number(request.url().endsWith('/auth/otp/request'))));
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Phone number' }).fill((await market.buyer()).phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = page.getByRole('textbox', { name: '6-digit code' });
  await expect(code).toBeAttached();

  await page.reload();
  await loseReply(page, '**/auth/otp/verify');
  await code.pressSequentially('9');
  await page.keyboard.insertText('123 456');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expect(code).toHaveValue('123456');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page).toHaveURL('/');
  expect(asked).toBe(1);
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

test('signing out offline signs out the other tabs, and leaves a cookie that opens nothing', async ({ market, openAs }) => {
  const page = await openAs(await market.buyer({ name: 'Nom privé' }), '/my/settings');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/my/account');
  await expect(shown(otherTab, 'Nom privé')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.context().setOffline(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  for (const tab of [page, otherTab]) await expect(tab.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).filter(key => /^(session|my)\./.test(key)))).toEqual([]);

  const [{ value }] = await page.context().cookies();
  expect((await market.guest.send('POST', '/auth/refresh', {}, { cookie: `refresh=${value}` })).status).toBe(401);
});

test('a refresh whose reply comes after other tabs have refreshed signs no tab out', async ({ market, openAs }) => {
  const page = await openAs(await market.buyer(), '/my/orders');
  const [late, other] = [await page.context().newPage(), await page.context().newPage()];
  const { answered, release } = await holdReply(late, '**/auth/refresh');
  await late.goto('/my/orders');
  await answered;
  const refreshes = async tab => (await Promise.all([tab.waitForResponse('**/auth/refresh'), tab.goto('/my/orders')]))[0].status();
  // If each refresh changed the cookie, the third would leave the late reply's token behind.
  for (const tab of [page, other, page]) expect(await refreshes(tab)).toBe(200);

  await Promise.all([late.waitForResponse('**/auth/refresh'), release()]);
  expect(await refreshes(page)).toBe(200);
  for (const tab of [page, late, other]) await expect(shown(tab, 'No orders yet')).toBeVisible();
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
