import { placeOrder } from '../server/testing/shopping';
import { daysAhead, offerService } from '../server/testing/trading';
import { button, field, fillEssentials, submit } from './support/editor';
import { DESKTOP, expect, expectAccessible, shown, test } from './support/fixtures';

test('a typed sign switches the currency, and the last listing’s fee does not follow it', async ({ market, openAs }) => {
  const seller = await market.seller();
  await market.publish(seller, { deliveryMode: 'paid', deliveryFeeMinor: 500_000 });
  const page = await openAs(seller, '/my/sell');
  await expect(field(page, 'Delivery fee')).toHaveValue('5,000');
  await fillEssentials(page, 'Robe de soirée');
  await field(page, 'Old price').fill('150 mille');
  await field(page, 'Price').fill('25$');
  await expect(button(page, 'Dollars ($)')).toHaveAttribute('aria-pressed', 'true');
  await expect(shown(page, /^≈.[\d,]+.FC$/).first()).toBeVisible();
  await expect(shown(page, /^It was 150,000.FC .*Type it in dollars/)).toBeVisible();
  await field(page, 'Stock').fill('1.000');

  await button(page, 'Submit').click();
  await expect(page.getByRole('alert').filter({ hasText: /^It was 5,000.FC/ })).toBeInViewport();
  await field(page, 'Delivery fee').fill('2');
  expect(await submit(page, seller)).toMatchObject({
    currency: 'USD',
    priceMinor: 2500,
    oldPriceMinor: null,
    deliveryFeeMinor: 200,
    stock: 1000,
  });
});

test('a far-fetched price and “Copy of” are asked about, and can be corrected or kept', async ({ market, openAs }) => {
  const seller = await market.seller();
  const copy = await seller.post(`/listings/${(await market.publish(seller, { priceMinor: 2500, currency: 'USD' })).id}/duplicate`);
  const page = await openAs(seller, `/my/listings/${copy.id}/edit`);
  await field(page, 'Price').fill('15.000');
  await button(page, 'Submit').click();
  await expect(shown(page, /^\$15,000 \(≈.* is unusual/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^No, I meant 15,000.FC/).click();
  await button(page, 'Submit').click();
  await button(page, 'Remove “Copy of”').click();
  await expect(field(page, 'Title')).toHaveValue('Robe rouge');

  await field(page, 'Price').fill('300');
  await button(page, 'Submit').click();
  await button(page, /^Yes, submit at 300.FC/).click();
  await expect
    .poll(() => seller.get(`/listings/${copy.id}`))
    .toMatchObject({ state: 'pending', title: 'Robe rouge', priceMinor: 30_000, currency: 'CDF' });
});

test('the editor shows the price that buyers see, the promotion that will apply, and the sale of the last unit', async ({
  market,
  openAs,
}) => {
  const seller = await market.seller();
  const { id } = await market.publish(seller, { priceMinor: 8_000_000, oldPriceMinor: 10_000_000, discountEndsAt: daysAhead(-1) });
  const page = await openAs(seller, `/my/listings/${id}/edit`);
  await expect(field(page, 'Price')).toHaveValue('100,000');
  await expect(shown(page, /^The discount to 80,000.FC ended/)).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await field(page, 'Price').fill('90 000');
  await seller.post('/promotions', { percent: 20, endsAt: daysAhead(3), listingIds: [id] });
  await expect(shown(page, /^Your −20% promotion applies to this price: buyers pay 72,000.FC/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText(/−20%72,000.FC90,000.FC/);

  await placeOrder(await market.buyer(), [{ id }]);
  await expect(field(page, 'Stock')).toHaveValue('0');
  await button(page, 'Submit').click();
  await expect(shown(page, /^The last one has sold/)).toBeInViewport();
  await field(page, 'Stock').fill('2');
  await button(page, 'Submit').click();
  await expect.poll(async () => (await seller.get(`/listings/${id}`)).state).toBe('pending');
  await market.approve(await seller.get(`/listings/${id}`));
  expect(await market.guest.get(`/listings/${id}`)).toMatchObject({ priceMinor: 7_200_000, oldPriceMinor: 9_000_000, stock: 2 });
});

test('no figure changes its unit in a price filter, a service or an invoice', async ({ market, openAs }) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/browse?maxPrice=15000000&currency=CDF', DESKTOP);
  const query = () => Object.fromEntries(new URL(page.url()).searchParams);
  await button(page, /^Dollars/).click();
  await expect.poll(query).toEqual({});
  await expect(shown(page, /^It was 150,000.FC/)).toBeVisible();
  await field(page, 'Minimum').fill('20 000 frs');
  await expect.poll(query).toEqual({ minPrice: '2000000', maxPrice: '15000000', currency: 'CDF' });

  const service = await offerService(seller, { pricingMode: 'packages', packages: [{ name: 'Ourlet', priceMinor: 500_000 }] });
  await page.goto(`/my/services/editor?id=${service.id}`);
  await button(page, 'Fixed price').click();
  await field(page, 'Price').fill('$12');
  await button(page, 'Packages').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: /^It was 5,000.FC/ })).toBeVisible();
  expect((await market.guest.get(`/services/${service.id}`)).currency).toBe('CDF');

  const invoice = await openAs(seller, '/my/invoices/new');
  await field(invoice, 'Unit price, line 1').fill('5000');
  await button(invoice, 'Dollars ($)').click();
  await expect(field(invoice, 'Unit price, line 1')).toHaveValue('');
  await expect(shown(invoice, '$0')).toBeVisible();
});
