import type { Call } from '@marketplace/contract/api/index';
import type { ListingCard } from '@marketplace/contract/api/listings';
import { satisfies } from '@marketplace/contract/catalogue/query';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../core/context';
import type { Visitor } from '../../core/visitors';
import { packReply, unpackFor, type PackedReply } from '../../http/packedReplies';
import type { Handler, Incoming } from '../../http/routes';
import { visitorOf } from '../../http/visitors';
import type { Clause } from '../indexing/tokens';
import { hiddenIds, type Hidden } from './hiddenIds';

export const ANY_LISTING: Clause[] = [];

export interface Answer {
  body: unknown;
  /** What a listing must meet to be able to change the reply. It may take in too many, never too few. */
  dependencies: Clause[];
  cards?: ListingCard[];
}

interface CachedReply {
  packed: PackedReply;
  dependencies: Clause[];
  /** The ids of the listings and shops shown, as one text to save memory. */
  shown: string;
}

// Changes drop replies at once. This only bounds what time alone changes, such as a price filter when a discount ends.
const TTL_MS = 30_000;
const MAX_BYTES = 64 * 1024 * 1024;
const BYTES_BESIDE_BODY = 2500;

/** A `list` of cards depends on a hidden listing only if it shows it. A `summary`, such as counts, may depend on any. */
type Kind = 'list' | 'summary';

const personalKey = (url: string, { serial }: Hidden): string => `${serial} ${url}`;
const showsAny = ({ shown }: CachedReply, { ids }: Hidden): boolean => ids.some(id => shown.includes(id));

/**
 * Keeps guests' replies by URL until a listing that concerns them changes. A signed-in person gets the same reply unless it shows
 * something that they have hidden, and then one kept for them alone.
 */
export function replyCache(ctx: Context) {
  const cache = new LRUCache<string, CachedReply>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ packed }) => packed.bytes.length + BYTES_BESIDE_BODY,
    ttl: TTL_MS,
  });
  // A reply that was being read when something changed is neither kept nor shared with later requests.
  const inFlight = new Map<string, Promise<CachedReply>>();
  const hiddenFrom = hiddenIds(ctx);

  function forget(change: { tokens: string[] } | null): void {
    inFlight.clear();
    if (!change) return cache.clear();
    const tokens = new Set(change.tokens);
    const outdated: string[] = [];
    cache.forEach(({ dependencies }, key) => dependencies.every(clause => satisfies(tokens, clause)) && outdated.push(key));
    for (const key of outdated) cache.delete(key);
  }
  ctx.signals.on('catalogue', forget);
  ctx.signals.on('gap', forget);

  function readOnce(key: string, reply: FastifyReply, answer: () => Promise<Answer>): Promise<CachedReply> {
    const reading: Promise<CachedReply> = answer()
      .then(({ body, dependencies, cards = [] }) => {
        const entry = { packed: packReply(reply, body), dependencies, shown: cards.map(card => card.id + card.shopId).join() };
        const endings = cards.flatMap(card => (card.discountEndsAt ? Date.parse(card.discountEndsAt) - Date.now() : []));
        if (inFlight.get(key) === reading) cache.set(key, entry, { ttl: Math.max(1, Math.min(TTL_MS, ...endings)) });
        return entry;
      })
      .finally(() => inFlight.get(key) === reading && inFlight.delete(key));
    inFlight.set(key, reading);
    return reading;
  }

  const replyAt = (key: string, reply: FastifyReply, answer: () => Promise<Answer>) =>
    cache.get(key) ?? inFlight.get(key) ?? readOnce(key, reply, answer);

  return <C extends Call>(
    kind: Kind,
    answerFor: (viewerId: string | null, query: Incoming<C>['query'], asker: Visitor) => Promise<Answer>
  ): Handler<C> => {
    const mayShare = (hidden: Hidden) => kind === 'list' || hidden.ids.length === 0;

    async function handle(_ctx: Context, { viewerId, query, request, reply }: Incoming<C>): Promise<Buffer> {
      const { url } = request;
      const asker = visitorOf({ viewerId, request });
      const hidden = await hiddenFrom.of(viewerId);
      let entry = mayShare(hidden) ? await replyAt(url, reply, () => answerFor(null, query, asker)) : undefined;
      if (!entry || showsAny(entry, hidden))
        entry = await replyAt(personalKey(url, hidden), reply, () => answerFor(viewerId, query, asker));
      return unpackFor(reply, entry.packed);
    }

    function cachedReply(viewerId: string | null, reply: FastifyReply): Buffer | undefined {
      const { url } = reply.request;
      const hidden = hiddenFrom.ifKnown(viewerId);
      if (!hidden) return undefined;
      let entry = mayShare(hidden) ? cache.get(url) : undefined;
      if (!entry || showsAny(entry, hidden)) entry = cache.get(personalKey(url, hidden));
      return entry && unpackFor(reply, entry.packed);
    }
    return Object.assign(handle, { cachedReply });
  };
}
