import type { Call } from '@marketplace/contract/api/index';
import type { ListingCard } from '@marketplace/contract/api/listings';
import { satisfies } from '@marketplace/contract/catalogue/query';
import { ANYONE } from '@marketplace/contract/changes';
import { isHidden } from '@marketplace/contract/listings/hiding';
import { covers } from '@marketplace/contract/stalePaths';
import type { FastifyReply, FastifyRequest } from 'fastify';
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
  /** Called each time that the reply is sent, from the cache too. */
  onSent?: (request: FastifyRequest) => void;
}

interface CachedReply extends Pick<Answer, 'onSent'> {
  path: string;
  packed: PackedReply;
  dependencies: Clause[];
  shown: Pick<ListingCard, 'id' | 'shopId'>[];
}

// Changes drop replies at once. This only bounds what time alone changes, such as a price filter when a discount ends.
const TTL_MS = 30_000;
const MAX_BYTES = 64 * 1024 * 1024;
const BYTES_BESIDE_BODY = 4500;

/** A `list` of cards depends on a hidden listing only if it shows it. A `summary`, such as counts, may depend on any. */
type Kind = 'list' | 'summary';

/** The guests' key if their reply will do for this person, or else one that is this person's alone. */
function keyFor(url: string, kind: Kind, { ids, serial }: Hidden, guests: CachedReply | undefined): string {
  const willDo = ids.length === 0 || (kind === 'list' && guests?.shown.every(card => !isHidden(ids, card)));
  return willDo ? url : `${serial} ${url}`;
}

function bytesToSend(reply: FastifyReply, { packed, onSent }: CachedReply): Buffer {
  onSent?.(reply.request);
  return unpackFor(reply, packed);
}

/**
 * Keeps guests' replies by URL until a change names their path as stale for anyone. A signed-in person gets the same reply unless it shows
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
  // The first segments of the paths held, so that most changes need no walk through the cache.
  const roots = new Set<string | undefined>();
  const hiddenFrom = hiddenIds(ctx);

  ctx.signals.on('change', ({ stale: { [ANYONE]: paths = [] }, tokens }) => {
    if (!paths.some(path => roots.has(path.split('/')[1]))) return;
    inFlight.clear();
    const changed = tokens && new Set(tokens);
    const outdated: string[] = [];
    cache.forEach(({ path, dependencies }, key) => {
      if ((!changed || dependencies.every(clause => satisfies(changed, clause))) && covers(paths, path)) outdated.push(key);
    });
    for (const key of outdated) cache.delete(key);
  });
  ctx.signals.on('gap', () => {
    inFlight.clear();
    cache.clear();
  });

  function readOnce(key: string, reply: FastifyReply, answer: () => Promise<Answer>): Promise<CachedReply> {
    const [path = ''] = reply.request.url.split('?', 1);
    roots.add(path.split('/')[1]);
    const reading: Promise<CachedReply> = answer()
      .then(({ body, dependencies, cards = [], onSent }) => {
        const entry = {
          path,
          packed: packReply(reply, body),
          dependencies,
          onSent,
          shown: cards.map(({ id, shopId }) => ({ id, shopId })),
        };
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
    async function handle(_ctx: Context, { viewerId, query, request, reply }: Incoming<C>): Promise<Buffer> {
      const { url } = request;
      const asker = visitorOf({ viewerId, request });
      const hidden = await hiddenFrom.of(viewerId);
      const read = (key: string) => replyAt(key, reply, () => answerFor(key === url ? null : viewerId, query, asker));
      const guests = kind === 'list' ? await read(url) : undefined;
      const key = keyFor(url, kind, hidden, guests);
      const entry = key === url && guests ? guests : await read(key);
      return bytesToSend(reply, entry);
    }

    function cachedReply(viewerId: string | null, reply: FastifyReply): Buffer | undefined {
      const { url } = reply.request;
      const hidden = hiddenFrom.ifKnown(viewerId);
      const entry = hidden && cache.get(keyFor(url, kind, hidden, cache.get(url)));
      return entry && bytesToSend(reply, entry);
    }
    return Object.assign(handle, { cachedReply });
  };
}
