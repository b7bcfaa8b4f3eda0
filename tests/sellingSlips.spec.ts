import { addPhotos, asFile, button, field, fillEssentials, photoTiles, pictureFiles, submit } from './support/editor';
import { expect, shown, test } from './support/fixtures';
import { holdBack } from './support/network';

test('a refused photo leaves its place to the next, and any left out are mentioned beside it', async ({ market, openAs }) => {
  const page = await openAs(await market.seller(), '/my/sell');
  await addPhotos(page, [asFile(Buffer.from('text')), ...(await pictureFiles(9))]);
  await expect(photoTiles(page)).toHaveCount(8);
  await expect(page.getByRole('alert')).toContainText([/not a picture/, /the last ones were left out/]);
});

test('a slow submission leaves the seller with the next listing', async ({ market, openAs }) => {
  const page = await openAs(await market.seller(), '/my/sell');
  await fillEssentials(page, 'Première robe');
  const submission = await holdBack(page, '**/submit');
  await button(page, 'Submit').click();
  await button(page, 'New listing').click();
  await field(page, 'Title').fill('Deuxième robe');
  submission.release();
  await expect(shown(page, /^Sent for review/)).toBeVisible();
  await expect(page).toHaveURL(/\/my\/sell$/);
  await expect(field(page, 'Title')).toHaveValue('Deuxième robe');
});

test('an open editor shows the moderator’s note, and keeps what is being typed', async ({ market, openAs }) => {
  const seller = await market.seller();
  const { id, version } = await market.submit(seller);
  const page = await openAs(seller, `/my/listings/${id}/edit`);
  await field(page, 'Title').fill('Robe rouge, taille M');
  await expect(shown(page, 'Draft saved')).toBeVisible();
  await (await market.moderator()).post(`/moderation/listings/${id}/decision`, { decision: 'needs_fix', version, note: 'Photo floue' });
  await expect(shown(page, 'Photo floue')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Robe rouge, taille M');
});

test('two tabs share one draft, offline too, and neither goes on with it once it is submitted', async ({ market, openAs }) => {
  const seller = await market.seller();
  const first = await openAs(seller, '/my/sell');
  await fillEssentials(first, 'Pagne');
  await expect(shown(first, 'Draft saved')).toBeVisible();
  const second = await first.context().newPage();
  await second.goto('/my/sell');
  await expect(field(second, 'Title')).toHaveValue('Pagne');

  await first.context().setOffline(true);
  await field(first, 'Title').fill('Pagne hollandais');
  await expect(field(second, 'Title')).toHaveValue('Pagne hollandais');
  await field(second, 'Description').fill('Jamais coupé');
  await addPhotos(second, await pictureFiles(2));
  await expect(photoTiles(first)).toHaveCount(3);
  await first.context().setOffline(false);

  expect(await submit(first, seller)).toMatchObject({ title: 'Pagne hollandais', description: 'Jamais coupé', photos: [{}, {}, {}] });
  await expect(shown(second, /has already been submitted or deleted/)).toBeVisible();
  await expect(field(second, 'Title')).toHaveValue('');
  expect((await seller.get('/me/listings')).items).toHaveLength(1);
});
