import { WEEKDAYS } from '../contract/shops/openingHours';
import { clockIn } from '../contract/timeZones';
import { cards } from './support/catalogue';
import { expect, expectAccessible, shown, test } from './support/fixtures';
import { watchOutsideLinks } from './support/outsideLinks';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('a new shop is asked how to be reached, is reminded if it says neither, and chooses its address', async ({ market, openAs }) => {
  const owner = await market.buyer();
  const page = await openAs(owner, '/my/shop');
  await field(page, 'Shop name').fill('Maison Élikya');
  await button(page, 'Open my shop').click();
  await button(page, 'Neither, orders by cart only').click();
  await expect(field(page, 'Shop address')).toHaveValue('maison-elikya');

  await page.goto('/my/business');
  await button(page, 'Add a number').click();
  await page.getByRole('switch', { name: /^Buyers can call me/ }).click();
  await field(page, 'Market or stall').fill('Gambela, allée 4');
  await page.getByRole('switch', { name: /^Show opening hours/ }).click();
  await button(page, 'Sat').click();
  await field(page, 'Shop address').fill('admin');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This address is reserved. Choose another.');
  await expectAccessible(page);
  await field(page, 'Shop address').fill('Élikya Wax');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/my/business');
  await expect(button(page, 'Add a number')).toBeHidden();

  const visitor = await openAs(null, '/s/elikya-wax');
  await button(visitor, 'About').click();
  await expect(visitor.getByRole('dialog')).toContainText(/Gambela, allée 4.*Mon–Fri · 08:00–18:00.*Active in the last 24 hours/);
});

test('a shop leads with goods, finds them by word and category, and says when it opens', async ({ market, openAs }) => {
  const inHours = count =>
    clockIn('kinshasa', Date.now() + count * 3_600_000)
      .toISOString()
      .slice(11, 16);
  const hours = { days: WEEKDAYS, opens: inHours(3), closes: inHours(5) };
  const seller = await market.seller({ name: 'Bazar Lemba', description: 'Robes et téléphones. '.repeat(10), hours });
  for (const title of ['Robe brodée', 'Jupe plissée']) await market.publish(seller, { title });
  await market.publish(seller, { title: 'Tecno Spark', category: 'phones' });

  for (const javaScriptEnabled of [true, false]) {
    const page = await openAs(null, '/s/bazar-lemba', { javaScriptEnabled });
    const control = name => page.getByRole(javaScriptEnabled ? 'button' : 'link', { name });
    await expect(control(/^WhatsApp$/)).toBeInViewport();
    await expect(shown(page, new RegExp(`^Closed · opens .*${hours.opens}$`))).toBeInViewport();
    await expect(shown(page, 'Tecno Spark')).toBeInViewport();
    await control(/^Fashion/).click();
    await expect(cards(page)).toHaveCount(2);
    await field(page, 'Search this shop').fill('BRODEE');
    await page.keyboard.press('Enter');
    await expect(cards(page)).toHaveText([/Robe brodée/]);
  }
});

test('the seller sees what a call is about, calls a buyer back, and marks the item sold', async ({ market, openAs }) => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const item = await market.publish(seller, { title: 'Sac en raphia' });
  await buyer.put(`/listings/${item.id}/call-request`);
  const page = await openAs(seller, '/my/business');
  const opened = await watchOutsideLinks(page);
  await expect(shown(page, 'Taps · 0')).toBeVisible();

  const caller = await openAs(null, `/item/${item.ref}`);
  await watchOutsideLinks(caller);
  await button(caller, 'Call').click();
  await expect(page.getByRole('alert')).toContainText(/A buyer tapped Call.*Sac en raphia.*25,000/);
  await expect(shown(page, 'Taps · 1')).toBeVisible();

  await button(page, 'Calls and messages').click();
  await button(page, 'Call').click();
  await expect.poll(() => opened).toEqual([`tel:${buyer.phone}`]);
  await expectAccessible(page);
  await button(page, 'Mark Sac en raphia sold').click();
  await expect(shown(page, 'Sold').first()).toBeVisible();
  expect((await seller.get(`/listings/${item.id}`)).state).toBe('sold');
});
