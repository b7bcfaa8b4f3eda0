import { LIMITS } from '@marketplace/contract/limits';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
afterEach(() => jest.restoreAllMocks());

test('an account stores a few photos, a shop more, and a shop with an approved listing more again', async () => {
  jest.replaceProperty(LIMITS, 'photosWithoutShopPerDay', 2);
  jest.replaceProperty(LIMITS, 'photosBeforeApproval', 3);
  const person = await market.buyer();
  const replies = await Promise.all([1, 2, 3, 4].map(() => person.sendPhoto()));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 429, 429]);
  expect((await person.sendPhoto()).body).toMatchObject({ code: 'too_many', limit: 'photosWithoutShopPerDay' });

  await person.post('/shops', { name: 'Chez Mado' });
  const photo = await person.upload();
  expect(await person.sendPhoto()).toMatchObject({ status: 429, body: { code: 'photos_await_approval' } });

  await market.publish({ ...person, photo });
  expect((await person.sendPhoto()).status).toBe(201);
});
