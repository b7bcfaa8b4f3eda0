import { covers } from '@marketplace/contract/stalePaths';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../core/context';
import { RequestError } from '../../core/errors';
import type { Reach } from '../../db/signals';
import { unpackFor } from '../../http/packedReplies';
import type { Handler, Incoming } from '../../http/routes';
import { listingSeenBy } from '../../listings/listingViews';
import type { Hidden, HiddenIds } from './hiddenIds';
import { replyCache, unpackHit } from './replyCache';

interface About {
  id: string;
  shopId: string;
  ownerId: string;
}

const idsIn = (paths: readonly string[], pattern: RegExp) => paths.flatMap(path => pattern.exec(path)?.[1] ?? []);

/**
 * A listing's reply shows its shop and its other colours, so it goes with whatever changes that shop. A change that names all listings
 * and one shop, such as a follow, concerns only the listings of that shop.
 */
function outdatedBy(paths: readonly string[], { sellerId }: Reach) {
  if (sellerId) return ({ ownerId }: About) => ownerId === sellerId;
  const [ids, shopIds] = [idsIn(paths, /^\/listings\/([^:/]+)$/), idsIn(paths, /^\/shops\/([^:/]+)$/)];
  if (covers(paths, '/shops/any') || (covers(paths, '/listings/any') && shopIds.length === 0)) return () => true;
  return ids.length + shopIds.length > 0 ? ({ id, shopId }: About) => ids.includes(id) || shopIds.includes(shopId) : undefined;
}

/** Its owner sees more than guests do, and someone who has blocked its shop sees nothing. */
const suits = ({ shopId, ownerId }: About, viewerId: string | null, { ids }: Hidden) => ownerId !== viewerId && !ids.includes(shopId);

/** Serves one listing. Only what a guest sees is ever kept. */
export function cachedListing(ctx: Context, hiddenFrom: HiddenIds): Handler<'GET /listings/:id'> {
  const cache = replyCache<About>(ctx, { maxBytes: 16 * 1024 * 1024, bytesBesideBody: 1000, outdatedBy });

  async function readAsGuest(id: string) {
    const body = await listingSeenBy(ctx, null, id);
    return { body, offers: [body], about: { id, shopId: body.shopId, ownerId: body.shop.ownerId } };
  }

  async function handle(_ctx: Context, { viewerId, params: { id }, request, reply }: Incoming<'GET /listings/:id'>) {
    const hidden = await hiddenFrom.of(viewerId);
    try {
      const { about, packed } = await cache.getOrRead(request.url, reply, () => readAsGuest(id));
      if (suits(about, viewerId, hidden)) return unpackFor(reply, packed);
    } catch (error) {
      // What guests cannot find may be this person's own.
      if (!viewerId || !(error instanceof RequestError)) throw error;
    }
    return listingSeenBy(ctx, viewerId, id);
  }

  function cachedReply(viewerId: string | null, reply: FastifyReply): Buffer | undefined {
    const [hidden, kept] = [hiddenFrom.ifKnown(viewerId), cache.get(reply.request.url)];
    return hidden && kept && suits(kept.about, viewerId, hidden) ? unpackHit(reply, kept.packed) : undefined;
  }
  return Object.assign(handle, { cachedReply });
}
