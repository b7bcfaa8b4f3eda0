import { LIMITS } from '@marketplace/contract/limits';
import { RequestError } from '../core/errors';
import type { Area } from '../http/area';
import { handleBackfill, shopIdAt } from './handles';
import { countNumberGuesses, sendNumberCode, type Proof } from './numberCodes';
import { findOwnShop, shopSeenBy } from './queries';
import { changeShop, openShop } from './rules';
import { linkReopenedShops } from './succession';

export const shopsArea: Area = {
  async routes(route, _app, outside) {
    await linkReopenedShops(outside);

    route('GET /shops/:id', (ctx, { viewerId, params }) => shopSeenBy(ctx, viewerId, params.id));
    route('GET /shops/by-handle/:handle', async (ctx, { viewerId, params }) =>
      shopSeenBy(ctx, viewerId, await shopIdAt(ctx, params.handle))
    );

    route(
      'POST /shops/number-code',
      async (_ctx, { body }) => ({ phone: body.phone, expiresIn: LIMITS.codeLifeSeconds }),
      (ctx, { user, body }) => sendNumberCode(ctx, user, body.phone, body.language)
    );

    route(
      'POST /shops',
      async (ctx, { user, body }, proofs: Proof[]) => shopSeenBy(ctx, user.id, (await openShop(ctx, user, body, proofs)).id),
      (ctx, { user, body }) => countNumberGuesses(ctx, user, body)
    );

    route(
      'PATCH /shops/:id',
      async (ctx, { user, params, body }, proofs: Proof[]) => {
        await changeShop(ctx, user, params.id, body, proofs);
        return shopSeenBy(ctx, user.id, params.id);
      },
      async (ctx, { user, params, body }) => {
        // Somebody else's shop is a 404, whatever the change says.
        if ((await findOwnShop(ctx, user.id))?.id !== params.id) throw new RequestError('not_found');
        return countNumberGuesses(ctx, user, body);
      }
    );
  },
  backfills: [handleBackfill],
};
