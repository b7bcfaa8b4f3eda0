import type { Page } from '@playwright/test';
import { testPicture } from '../server/testing/people';
import { decide, report, reportAndDecide } from '../server/testing/reportScenes';
import { advanceOrder, placeOrder } from '../server/testing/shopping';
import { askQuote, invoiceBody, offerService } from '../server/testing/trading';
import { expect, expectAccessible, shown, test } from './support/fixtures';
import { watchOutsideLinks } from './support/outsideLinks';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const sheet = (page: Page) => page.getByRole('dialog');
const photosShown = (page: Page) =>
  page.locator('img:visible').evaluateAll(images => images.filter((image: HTMLImageElement) => image.naturalWidth > 0).length);

test('a scam’s suspension reaches the buyer’s order, booking and call list, and the seller’s screens', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller({ name: 'Bons Prix' }), market.buyer()]);
  const listing = await market.publish(seller, { title: 'Téléviseur neuf', stock: 3 });
  const order = await advanceOrder(seller, await placeOrder(buyer, [listing]), 'confirmed', 'shipped');
  const page = await openAs(buyer, '/');
  await watchOutsideLinks(page);
  await page.goto(`/item/${listing.id}`);
  await button(page, 'WhatsApp').click();
  await expect.poll(async () => (await seller.get(`/listings/${listing.id}`)).taps.whatsapp).toBe(1);

  await reportAndDecide(market, listing, 'remove');
  await page.goto('/my/contacted');
  await expect(shown(page, 'This item was removed as a scam')).toBeVisible();
  await expect(button(page, 'Call')).toHaveCount(0);

  await market.publish(seller, { title: 'Radio solaire', photos: [await seller.upload()] });
  const service = await offerService(seller);
  const [invoiced, unanswered] = [await askQuote(buyer, service), await askQuote(buyer, service)];
  await seller.post('/invoices', invoiceBody(500_000, { requestId: invoiced.id }));
  await Promise.all([page.waitForResponse('**/devices'), page.goto(`/my/requests/${invoiced.id}`)]);
  await expect(button(page, 'View invoice')).toBeVisible();
  await reportAndDecide(market, seller.shop, 'suspend');
  await expect(shown(page, 'This shop was suspended for a scam')).toBeVisible();
  await button(page, 'View invoice').click();
  await expect(shown(page, 'Amount due')).toBeVisible();
  await expect(shown(page, 'This shop was suspended for a scam')).toBeVisible();

  // Another device, which has not kept the photo.
  const second = await openAs(buyer, `/my/orders/${order.id}`);
  await expect(shown(second, 'This shop was suspended for a scam')).toBeVisible();
  await expect.poll(() => photosShown(second)).toBe(1);
  await expectAccessible(second);
  await button(second, 'Cancel order').click();
  await sheet(second).getByRole('button', { name: 'Cancel order' }).click();
  await expect.poll(async () => (await buyer.get(`/orders/${order.id}`)).status).toBe('cancelled');

  const own = await openAs(seller, '/my/listings');
  await expect(shown(own, 'Hidden: shop suspended')).toBeVisible();
  await expect(own.getByRole('button', { name: /^(Share|Live)/ })).toHaveCount(0);
  await expect.poll(() => photosShown(own)).toBe(2);
  await button(own, 'Edit: Radio solaire').click();
  await expect(own.getByRole('textbox', { name: 'Title' })).toHaveValue('Radio solaire');
  await expect(shown(own, /^Buyers still see/)).toHaveCount(0);
  await own.goto(`/my/requests/${unanswered.id}`);
  await expect(shown(own, /^Your shop is suspended/)).toBeVisible();
  await expect(button(own, 'Create invoice')).toHaveCount(0);
});

test('an order on its way is no dead end when either side deletes their account', async ({ market, openAs }) => {
  const [seller, buyer, leaver] = await Promise.all([market.seller(), market.buyer(), market.buyer()]);
  const listing = await market.publish(seller, { stock: 3 });
  const ship = async person => advanceOrder(seller, await placeOrder(person, [listing]), 'confirmed', 'shipped');
  const [awaited, abandoned] = [await ship(buyer), await ship(leaver)];
  await leaver.delete('/me');
  const shop = await openAs(seller, `/my/orders/${abandoned.id}`);
  await expect(button(shop, 'Mark as delivered')).toBeVisible();
  await expect(button(shop, 'Refuse this buyer')).toHaveCount(0);

  const page = await openAs(buyer, `/my/orders/${awaited.id}`);
  await seller.delete('/me');
  await expect(shown(page, 'The seller has deleted their account')).toBeVisible();
  await expect(button(page, 'Cancel order')).toBeVisible();
  await button(page, 'Confirm receipt').click();
  await expect(button(page, /^Leave a review/)).toBeVisible();
  await expect(shown(page, 'The seller has deleted their account')).toHaveCount(0);
});

test('a private note stays private, and details being typed outlast the decision', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller({ name: 'Chez Bibi' }), market.buyer()]);
  const { id: caseId } = await reportAndDecide(market, seller.shop, 'needs_fix', 'Indiquez vos prix');
  const [asked] = (await seller.get('/me/decisions')).items;
  await seller.post(`/me/decisions/${asked.id}/answer`, { answer: 'C’est fait' });
  await report(buyer, seller.shop);
  const reporter = await openAs(buyer, `/shop/${seller.shop.id}`);
  await button(reporter, 'Reported').click();
  await button(reporter, 'Add details').click();
  await sheet(reporter).getByRole('textbox').fill('Il exige un acompte');

  const staff = await openAs(await market.moderator(), `/staff/cases/${caseId}`);
  await button(staff, 'Dismiss').click();
  await staff.getByRole('textbox', { name: /^Note for the log/ }).fill('Signalé par Fifi');
  await button(staff, 'Cancel').click();
  await button(staff, 'Suspend shop').click();
  await expect(staff.getByRole('textbox', { name: /^Note to the seller/ })).toHaveValue('');
  await button(staff, 'Cancel').click();
  await button(staff, 'Dismiss').click();
  await staff.getByRole('textbox', { name: /^Note for the log/ }).fill('Signalé par Fifi');
  await button(staff, 'Reply to the seller').click();
  await staff.getByRole('textbox', { name: /^Note to the seller/ }).fill('Merci');
  await expectAccessible(staff);
  await sheet(staff).getByRole('button', { name: 'Dismiss' }).click();

  await expect(shown(reporter, /^Your report has just been closed/)).toBeVisible();
  expect((await seller.get('/me/decisions')).items[0].note).toBe('Merci');
  await button(reporter, 'Send details').click();
  await expect(button(reporter, 'Edit details')).toBeVisible();
  expect((await buyer.get('/me/reports/open')).items).toMatchObject([{ reason: 'scam', note: 'Il exige un acompte' }]);
  await decide(market, seller.shop, 'dismiss');
});

test('a moderator finds an account by its number, suspends it, reads its answer and reverses', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer({ name: 'Faux client' })]);
  const order = await placeOrder(buyer, [await market.publish(seller)]);
  const person = await openAs(buyer, '/my/account');
  const staff = await openAs(await market.moderator(), '/staff/accounts');
  await staff.getByRole('textbox', { name: 'Phone number or order number' }).fill(`0${buyer.phone.slice(4)}`);
  await button(staff, /^Faux client/).click();
  await button(staff, 'Suspend account').click();
  await staff.getByRole('textbox', { name: 'Note to the person' }).fill('Fausses commandes');
  await sheet(staff).getByRole('button', { name: 'Suspend account' }).click();

  await expect(shown(person, /^Your account is suspended/)).toBeVisible();
  expect((await seller.get(`/orders/${order.id}`)).status).toBe('cancelled');
  await button(person, 'See the decision').click();
  await button(person, 'Answer').click();
  await sheet(person).getByRole('textbox').fill('Je revends ces articles');
  const [chooser] = await Promise.all([person.waitForEvent('filechooser'), button(person, 'Add a photo').click()]);
  await chooser.setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await testPicture() });
  await expect(button(person, /^Remove.*Photo 1/)).toBeVisible();
  await button(person, 'Send answer').click();

  await expect(shown(staff, 'Je revends ces articles')).toBeVisible();
  expect((await buyer.get('/me/decisions')).items).toMatchObject([{ answerPhotoKey: expect.any(String) }]);
  await expectAccessible(staff);
  await button(staff, 'Reverse').click();
  await staff.getByRole('textbox', { name: 'Note to the person' }).fill('Avec nos excuses');
  await sheet(staff).getByRole('button', { name: 'Reverse' }).click();
  await expect(shown(person, 'Avec nos excuses')).toBeVisible();
  expect((await buyer.get('/me')).suspended).toBe(false);
});
