import { LIMITS } from '@marketplace/contract/limits';
import { appointModerator } from '../moderation/appointments';
import { everyRow } from '../testing/storedData';
import { serverForTests } from '../testing/testServer';
import { issueAuthenticator } from './secondFactor';

const market = serverForTests();
afterEach(() => (market.ctx.settings.requiresSecondFactor = false));

const issue = ({ phone }) => issueAuthenticator(market.ctx.db, market.ctx.settings.secret, phone);
const give = async (person, code) => (await person.send('POST', '/me/second-factor', { code })).status;
const standing = async person => [(await person.get('/me/second-factor')).state, (await person.send('GET', '/overview')).body.code];
const [LOCKED, OPEN] = [
  ['code_needed', 'second_factor_needed'],
  ['passed', undefined],
];

async function newModerator() {
  const person = await market.buyer();
  await appointModerator(market.ctx.db, person.phone);
  return person;
}

test('the code opens one session: whoever signs in with the same SIM gets no moderator’s call, photo or event', async () => {
  const moderator = await newModerator();
  expect(await standing(moderator)).toEqual(OPEN);
  const authenticator = await issue(moderator);
  expect(await standing(moderator)).toEqual(LOCKED);
  const code = authenticator.generate();
  expect(await give(moderator, `${code.slice(0, 3)} ${code.slice(3)}`)).toBe(204);

  const thief = await market.signIn(moderator.phone);
  expect(await give(thief, code)).toBe(422);
  expect([await standing(moderator), await standing(thief)]).toEqual([OPEN, LOCKED]);

  const [heard, overheard] = [await market.listen(moderator), await market.listen(thief)];
  const seller = await market.seller();
  await seller.delete(`/listings/${(await market.publish(seller)).id}`);
  const opens = async person => (await person.send('GET', `/media/${seller.photo.key}/full`)).status;
  expect([await opens(moderator), await opens(thief)]).toEqual([200, 404]);
  await heard.next('stale');
  expect(overheard.events).toEqual([]);

  const stored = JSON.stringify(await everyRow(market.ctx.db));
  for (const key of [authenticator.secret.base32, authenticator.secret.hex]) expect(stored.toUpperCase()).not.toContain(key);
});

test('guessing stops at the limit, and a new authenticator starts afresh and locks the open sessions', async () => {
  const moderator = await newModerator();
  const lost = await issue(moderator);
  await give(moderator, lost.generate());
  const usable = [-1, 0, 1, 2].map(step => lost.generate({ timestamp: Date.now() + step * 30_000 }));
  const wrong = ['000000', '111111', '222222'].find(code => !usable.includes(code));
  for (let n = 0; n < LIMITS.wrongAuthenticatorCodesPerDay; n++) expect(await give(moderator, wrong)).toBe(422);
  expect(await give(moderator, usable[2])).toBe(429);

  const replacement = await issue(moderator);
  expect(await standing(moderator)).toEqual(LOCKED);
  expect(await give(moderator, replacement.generate())).toBe(204);
});

test('where it is required, a moderator without one cannot moderate, and other people notice nothing', async () => {
  const [moderator, buyer] = [await newModerator(), await market.buyer()];
  market.ctx.settings.requiresSecondFactor = true;
  expect(await standing(moderator)).toEqual(['not_set_up', 'second_factor_needed']);
  expect(await standing(buyer)).toEqual(['passed', 'forbidden']);
  expect(await issue(buyer)).toBeUndefined();
});
