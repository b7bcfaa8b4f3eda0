/** Who gets what. `ok` is any success; the rest are statuses. */
const rule = (guest, stranger, moderator, owner) => ({ guest, stranger, moderator, owner });

export const ANYONE = rule('ok', 'ok', 'ok', 'ok');
export const SIGNED_IN = rule(401, 'ok', 'ok', 'ok');
export const OWNER = rule(401, 404, 404, 'ok');
export const MODERATOR = rule(401, 403, 'ok', 403);

/**
 * An entry is `[rule, scene]`. A scene takes the owner's things (see ownedThings.ts) and gives a valid
 * `{ params, query, body }`. Its `shows` is text that the owner's reply holds and nobody else's may.
 */
export const plain = () => ({});

/** The path's one parameter is the id of that thing. */
export const about =
  (thing, body = undefined) =>
  async things => ({ params: [(await things[thing]()).id], body });

export const aboutShop =
  (body = undefined) =>
  ({ owner }) => ({ params: [owner.shop.id], body });

/** A list of one's own, in which that thing appears. */
export const listing =
  (thing, query = {}) =>
  async things => ({ query, shows: (await things[thing]()).id });
