import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const coloursAt = async ({ id }) =>
  (await market.guest.get(`/listings/${id}`)).colours?.map(({ colour, sold }) => (sold ? `${colour}, sold` : colour));

test('a colour is linked once it is published, and the first listing stays live meanwhile', async () => {
  const seller = await market.seller();
  const red = await market.publish(seller, { colour: 'red' });
  const blue = await market.submit(seller, { colour: 'blue', colourGroup: red.id });
  await market.draft(seller, { colour: 'black', colourGroup: red.id });
  expect(await coloursAt(red)).toBeUndefined();

  await market.approve(blue);
  const green = await market.publish(seller, { colour: 'green', colourGroup: red.id });
  for (const listing of [red, blue, green]) expect(await coloursAt(listing)).toEqual(['red', 'blue', 'green']);
  await seller.post(`/listings/${blue.id}/sold`);
  await seller.delete(`/listings/${red.id}`);
  expect(await coloursAt(blue)).toEqual(['green', 'blue, sold']);
});

test('another shop cannot join a group, and a duplicate starts outside it', async () => {
  const [seller, rival] = await Promise.all([market.seller(), market.seller()]);
  const own = await market.publish(seller);
  const theirs = await market.publish(rival, { colourGroup: own.id });
  expect([await coloursAt(own), await coloursAt(theirs)]).toEqual([undefined, undefined]);
  expect(await rival.post(`/listings/${theirs.id}/duplicate`)).toMatchObject({ colourGroup: null });
});
