import { ACCESS, documentedCalls, newCast, sendCall } from '../testing/access/table';
import { PRIVATE } from '../testing/ownedThings';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();

test('every route of the OpenAPI document has an entry in server/testing/access, and every entry a route', async () => {
  expect(Object.keys(ACCESS).sort()).toEqual(Object.keys(await documentedCalls(market)).sort());
});

test.each(Object.keys(ACCESS))('%s, as a guest, a stranger, a moderator and the owner', async call => {
  const [rule, scene] = ACCESS[call];
  const { people, things } = await newCast(market);
  const outcomes = {};
  // The owner goes last, so that their success also shows that the refusals changed nothing.
  for (const role of ['guest', 'stranger', 'moderator', 'owner']) {
    const request = await scene(things);
    const { status, body } = await sendCall(people[role], call, request);
    outcomes[role] = status < 400 ? 'ok' : status;

    const text = JSON.stringify(body);
    if (role === 'owner') expect(text).toContain(request.shows ?? '');
    else if (!(role === 'moderator' && call.includes('/moderation/'))) {
      const secrets = [PRIVATE, request.shows, !request.publishesNumber && people.owner.phone.slice(4)];
      expect({ role, leaked: secrets.filter(secret => secret && text.includes(secret)) }).toEqual({ role, leaked: [] });
    }
  }
  expect(outcomes).toEqual(rule);
});
