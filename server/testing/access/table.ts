import { userWithPhone } from '../../accounts/users';
import { shopkeeper, thingsOf } from '../ownedThings';
import { ALERTS } from './alerts';
import { LEDGER } from './ledger';
import { CATALOGUE } from './listings';
import { MODERATION } from './moderation';
import { PEOPLE } from './people';
import { STAFF } from './staff';
import { TRADE } from './trade';

/** For every call of the API: who may make it, and a valid example. rules.ts explains an entry. */
export const ACCESS = { ...PEOPLE, ...STAFF, ...CATALOGUE, ...ALERTS, ...TRADE, ...LEDGER, ...MODERATION };

/** The document's operations, keyed as the table is. */
export async function documentedCalls(market) {
  const { paths } = await market.guest.get('/openapi.json');
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`, operation])
    )
  );
}

/** New people in each role, and the owner's things. */
export async function newCast(market) {
  const [stranger, moderator, owner] = await Promise.all([1, 2, 3].map(() => shopkeeper(market)));
  await userWithPhone(market.ctx, moderator.phone, { role: 'moderator' });
  return { people: { guest: market.guest, stranger, moderator, owner }, things: thingsOf(market, owner) };
}

export function sendCall(person, call, { params = [], query = {}, body = undefined, headers = {} }) {
  const [method, pattern] = call.split(' ');
  const values = [...params];
  const path = pattern.replace(/:\w+/g, () => encodeURIComponent(values.shift()));
  return person.send(method, `${path}?${new URLSearchParams(query)}`, body, headers);
}
