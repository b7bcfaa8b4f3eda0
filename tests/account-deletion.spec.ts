import { expect, expectAccessible, shown, test } from './support/fixtures';
import { loseReply, loseRequest } from './support/network';
import { expectToast } from './support/toasts';

test('a seller deletes their account from settings, and their listing goes', async ({ market, openAs }) => {
  const seller = await market.seller();
  const { id } = await market.publish(seller);
  const page = await openAs(seller, '/my/settings', { clock: true });
  const confirm = page.getByRole('button', { name: 'Delete for good' });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expectAccessible(page);
  await loseRequest(page, '**/me');
  await confirm.click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  expect((await market.guest.send('GET', `/listings/${id}`)).status).toBe(200);

  await expectToast(page, 'Your account has been deleted.', () => confirm.click());
  await expect(shown(page, 'Welcome')).toBeVisible();
  expect((await market.guest.send('GET', `/listings/${id}`)).status).toBe(404);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(seller.phone);
});

test('a deletion whose reply is lost still empties this device, and another', async ({ market, openAs }) => {
  const person = await market.buyer();
  const devices = [await openAs(person, '/my/settings'), await openAs(person)];
  for (const device of devices) await device.evaluate(() => localStorage.setItem('my.note', '"12, avenue du Commerce"'));

  const [page] = devices;
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await loseReply(page, '**/me');
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await Promise.all(devices.map(device => expect(shown(device, 'Your account has been deleted.')).toBeVisible()));
  for (const device of devices) {
    await expect.poll(() => device.evaluate(() => JSON.stringify(localStorage))).not.toMatch(new RegExp(`Commerce|${person.id}`));
  }
});
