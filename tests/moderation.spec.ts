import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { testPicture } from '../server/testing/people';
import { openCase, report, reportAndDecide } from '../server/testing/reportScenes';
import { DESKTOP, expect, expectAccessible, shown, test } from './support/fixtures';
import { expectToast } from './support/toasts';

test.use({ site: 'moderation' });

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const toast = (page: Page, text: string) => page.getByRole('status').filter({ hasText: text });
const sheet = (page: Page) => page.getByRole('dialog');

test('a scam, from two reports to a flagged repost', async ({ market, openAs, page: guest }) => {
  const [seller, first, second] = await Promise.all([market.seller(), market.buyer(), market.buyer()]);
  const photo = await testPicture({ seed: 4242, width: 1000, height: 1200 });
  const fields = { title: 'iPhone 15 neuf', description: 'Acompte exigé avant envoi', photos: [await seller.upload(photo)] };
  const listing = await market.publish(seller, fields);
  const staff = await openAs(await market.moderator(), '/staff/cases', DESKTOP);
  await expect(shown(staff, 'No report is waiting')).toBeVisible();

  const buyers = [await openAs(first, `/item/${listing.id}`), await openAs(second, `/item/${listing.id}`)];
  for (const buyer of buyers) {
    await button(buyer, 'Report').click();
    await sheet(buyer).getByRole('button', { name: /^Scam/ }).click();
    await expect(buyer.getByRole('heading', { name: 'Report sent' })).toBeVisible();
    await button(buyer, 'Close').click();
  }
  await expect(button(staff, /iPhone 15 neuf.*2 reporters.*Scam.*Waiting 1 min/)).toBeVisible();

  await seller.patch(`/listings/${listing.id}`, { title: 'Coque iPhone', description: 'Paiement après envoi', photos: [seller.photo] });
  const sellerPage = await openAs(seller, '/my/account');
  await staff.reload();
  await expect(shown(staff, 'Acompte exigé avant')).toBeVisible();
  await expect(shown(staff, 'Paiement après')).toBeVisible();
  await expect(staff.locator(`img[src*="${fields.photos[0].key}"]`).last()).toBeVisible();
  await expectAccessible(staff);
  await button(staff, 'Remove listing (R)').click();
  await sheet(staff).getByRole('textbox').fill('Arnaque à l’acompte');
  await expectAccessible(staff);
  await sheet(staff).getByRole('button', { name: 'Remove listing' }).click();

  await Promise.all([...buyers, sellerPage].map(page => toast(page, 'removed').getByRole('button', { name: 'Open' }).click()));
  await expect(shown(staff, 'No report is waiting')).toBeVisible();
  for (const buyer of buyers) await expect(shown(buyer, 'Listing removed')).toBeVisible();
  await expectAccessible(buyers[0]);
  await expect(shown(sellerPage, 'Reason: Scam')).toBeVisible();
  await expect(shown(sellerPage, 'Arnaque à l’acompte')).toBeVisible();
  await expectAccessible(sellerPage);
  expect((await guest.goto(`/item/${listing.id}`)).status()).toBe(404);
  await expect(button(guest, 'Browse items')).toBeVisible();
  await expect(shown(guest, 'This item was removed as a scam')).toBeVisible();
  await expect(guest.getByText('iPhone')).toHaveCount(0);

  const comeback = await market.seller();
  const copy = await comeback.upload(await sharp(photo).resize(420).jpeg({ quality: 35 }).toBuffer());
  const repost = await market.submit(comeback, { title: 'Super affaire', photos: [copy] });
  await button(staff, /^Pending listings/).click();
  await expect(button(staff, /Super affaire.*Flagged/)).toBeVisible();
  await expect(shown(staff, 'A photo looks like one from a removed listing.')).toBeVisible();
  await expectAccessible(staff);
  await comeback.delete(`/listings/${repost.id}`);
  await expect(shown(staff, 'This is no longer waiting')).toBeVisible();
});

test('the queue is worked by keyboard, and an edit made meanwhile must be read first', async ({ market, openAs }) => {
  const seller = await market.seller();
  const submitted = [];
  for (const title of ['Premier', 'Deuxième', 'Troisième']) submitted.push(await market.submit(seller, { title }));
  const stateOf = async index => (await seller.get(`/listings/${submitted[index].id}`)).state;
  const page = await openAs(await market.moderator(), '/staff', DESKTOP);
  const expectOpen = async index => {
    await expect(page).toHaveURL(`/staff/listings/${submitted[index].id}`);
    await expect(shown(page, submitted[index].title)).toHaveCount(3);
  };

  await expectOpen(0);
  await page.keyboard.press('j');
  await expectOpen(1);
  await page.keyboard.press('c');
  await expect(sheet(page).getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Control+Enter');
  await expect(shown(page, 'This is required.')).toBeVisible();
  await page.keyboard.type('Ajoutez la taille');
  await page.keyboard.press('Control+Enter');
  await expectOpen(2);
  expect(await seller.get(`/listings/${submitted[1].id}`)).toMatchObject({ state: 'needs_fix', modNote: 'Ajoutez la taille' });

  await seller.patch(`/listings/${submitted[2].id}`, { description: 'Ajouté en douce' });
  await expect(shown(page, 'Ajouté en douce')).toBeVisible();
  await page.keyboard.press('a');
  await button(page, 'I have read it again').press('Enter');
  await expect(button(page, 'I have read it again')).toBeHidden();
  expect(await stateOf(2)).toBe('pending');
  await page.keyboard.press('a');
  await expectOpen(0);
  await page.keyboard.press('a');
  await expect(shown(page, 'No listing is waiting')).toBeVisible();
  expect([await stateOf(0), await stateOf(2)]).toEqual(['live', 'live']);
});

test('on a phone: the seller answers a suspension, and the moderator reverses it', async ({ market, openAs }) => {
  const seller = await market.seller({ name: 'Boutique honnête' });
  const listing = await market.publish(seller);
  await reportAndDecide(market, seller.shop, 'suspend', 'Plaintes répétées');
  const sellerPage = await openAs(seller, '/my/sell');
  await expect(sellerPage.getByRole('alert')).toContainText('Your shop is suspended');
  await button(sellerPage, 'See the decision').click();
  await button(sellerPage, 'Answer').click();
  await sheet(sellerPage).getByRole('textbox').fill('J’ai livré, voici le reçu');
  await button(sellerPage, 'Send answer').click();
  await expect(button(sellerPage, 'Answer')).toHaveCount(0);

  const staff = await openAs(await market.moderator(), '/my/account');
  await button(staff, /^Moderation queue/).click();
  await button(staff, /^Reports/).click();
  await button(staff, /Boutique honnête.*Seller answered/).click();
  await expect(shown(staff, 'J’ai livré, voici le reçu')).toBeVisible();
  await expect(button(staff, 'Uphold decision')).toBeVisible();
  await expectAccessible(staff);
  await button(staff, 'Accept the answer').click();
  await sheet(staff).getByRole('textbox').fill('Reçu vérifié');
  await sheet(staff).getByRole('button', { name: 'Accept the answer' }).click();
  await expect(shown(sellerPage, 'Reçu vérifié')).toBeVisible();
  expect((await market.guest.get(`/listings/${listing.id}`)).state).toBe('live');

  await expect(button(staff, 'Exchange rate')).toBeInViewport({ ratio: 1 });
  await button(staff, 'Log').click();
  await expect(shown(staff, 'Plaintes répétées')).toBeVisible();
  await expectAccessible(staff);
});

test('a report that arrives while the note is being written stays open, until it has been read', async ({ market, openAs }) => {
  const listing = await market.publish(await market.seller());
  await report(await market.buyer(), listing);
  const page = await openAs(await market.moderator(), `/staff/cases/${(await openCase(market, listing)).id}`, { ...DESKTOP, clock: true });
  await button(page, 'Dismiss (D)').click();
  await sheet(page).getByRole('textbox').fill('Rien à redire');
  await report(await market.buyer(), listing, { note: 'Un second avis' });
  await expect(shown(page, 'Un second avis')).toBeVisible();
  await expectToast(page, 'Dismissed', () => sheet(page).getByRole('button', { name: 'Dismiss' }).click());
  const left = await openCase(market, listing);
  expect(left.reports).toMatchObject([{ status: 'open', note: 'Un second avis' }, { status: 'resolved' }]);

  await expect(button(page, /1 reporter/)).toBeVisible();
  await expect(shown(page, 'Rien à redire')).toBeVisible();
  await report(await market.buyer(), listing);
  await button(page, 'I have read them: include them').click();
  await button(page, 'Dismiss (D)').click();
  await sheet(page).getByRole('button', { name: 'Dismiss' }).click();
  await expect(shown(page, 'No report is waiting')).toBeVisible();
});

test('a removed listing leads its seller to the decision, not to the editor', async ({ market, openAs }) => {
  const seller = await market.seller();
  const listing = await market.publish(seller);
  await reportAndDecide(market, listing, 'remove');
  for (const path of [`/item/${listing.id}`, '/my/listings']) {
    const page = await openAs(seller, path);
    await expect(shown(page, 'A moderator removed this listing. It cannot be submitted again.')).toBeVisible();
    await expect(button(page, /^Edit/)).toHaveCount(0);
    await button(page, 'See the decision').click();
    await expect(button(page, 'Answer')).toBeVisible();
  }
});

test('a moderator grants the badge and sets the exchange rate', async ({ market, openAs }) => {
  const seller = await market.seller({ name: 'Épicerie fine' });
  const page = await openAs(await market.moderator(), '/staff/shops');
  await page.getByRole('textbox', { name: 'Shop name' }).fill('epicerie');
  await button(page, /Épicerie fine/).click();
  await button(page, 'Grant verified badge').click();
  await sheet(page).getByRole('button', { name: 'Grant verified badge' }).click();
  await expect(button(page, 'Withdraw badge')).toBeVisible();
  await expectAccessible(page);
  expect((await market.guest.get(`/shops/${seller.shop.id}`)).verified).toBe(true);

  await page.clock.install();
  await page.goto('/staff/rate');
  await page.getByRole('textbox', { name: /Francs for one dollar/ }).fill('2 900');
  await expectToast(page, 'Saved', () => button(page, 'Save').click());
  await expectAccessible(page);
  expect(await market.guest.get('/exchange-rate')).toEqual({ cdfPerUsd: 2900 });
});

test('unflagged listings are approved together, and one among them is rejected with a ready-made note', async ({ market, openAs }) => {
  const [seller, moderator] = [await market.seller({ name: 'Grand déballage' }), await market.moderator()];
  const ids = [];
  for (const title of ['Jupe', 'Veste', 'Objet douteux'])
    ids.push((await market.submit(seller, { title, photos: [await seller.upload()] })).id);
  await expect.poll(async () => (await moderator.get(`/moderation/listings?flag=none&shopId=${seller.shop.id}`)).items.length).toBe(3);
  const page = await openAs(moderator, '/staff', DESKTOP);
  await button(page, 'Approve the unflagged together').click();
  await page.getByRole('checkbox', { name: /Objet douteux/ }).click();
  await expectAccessible(page);
  await button(page, 'Reject').click();
  await button(page, 'Forbidden goods').click();
  await sheet(page).getByRole('button', { name: 'Reject' }).click();
  await button(page, 'Approve 2 listings').click();
  await expect(shown(page, 'No unflagged listing is left')).toBeVisible();
  expect(await Promise.all(ids.map(id => seller.get(`/listings/${id}`)))).toMatchObject([
    { state: 'live' },
    { state: 'live' },
    { state: 'removed', modNote: 'Ceci ne peut pas être proposé ici.' },
  ]);
});
