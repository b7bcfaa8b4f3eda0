import type { Call } from '@marketplace/contract/api/index';
import type { ListingCard } from '@marketplace/contract/api/listings';
import { satisfies } from '@marketplace/contract/catalogue/query';
import { isHidden } from '@marketplace/contract/listings/hiding';
import { covers } from '@marketplace/contract/stalePaths';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../core/context';
import type { Visitor } from '../../core/visitors';
import { unpackFor } from '../../http/packedReplies';
import type { Handler, Incoming } from '../../http/routes';
import { visitorOf } from '../../http/visitors';
import type { Clause } from '../indexing/tokens';
import type { Hidden, HiddenIds } from './hiddenIds';
import { replyCache, unpackHit, type Kept } from './replyCache';

export const ANY_LISTING: Clause[] = [];

export interface Answer {
  body: unknown;
  /** What a listing must meet to be able to change the reply. It may take in too many, never too few. */
  dependencies: Clause[];
  cards?: ListingCard[];
  /** Called each time that the reply is sent, from the cache too. */
  onSent?: (request: FastifyRequest) => void;
}

interface About extends Pick<Answer, 'dependencies' | 'onSent'> {
  path: string;
  shown: Pick<ListingCard, 'id' | 'shopId'>[];
}

/** A `list` of cards depends on a hidden listing only if it shows it. A `summary`, such as counts, may depend on any. */
type Kind = 'list' | 'summary';

/** The guests' key if their reply will do for this person, or else one that is this person's alone. */
function keyFor(url: string, kind: Kind, { ids, serial }: Hidden, guests: Kept<About> | undefined): string {
  const willDo = ids.length === 0 || (kind === 'list' && guests?.about.shown.every(card => !isHidden(ids, card)));
  return willDo ? url : `${serial} ${url}`;
}

/**
 * Keeps guests' lists by URL. A signed-in person gets the same reply unless it shows something that they have hidden, and then one kept
 * for them alone.
 */
export function cachedLists(ctx: Context, hiddenFrom: HiddenIds) {
  const pathsHeld = new Set<string>();
  const cache = replyCache<About>(ctx, {
    maxBytes: 28 * 1024 * 1024,
    bytesBesideBody: 4500,
    outdatedBy(paths, { tokens }) {
      const named = [...pathsHeld].filter(path => covers(paths, path));
      if (named.length === 0) return undefined;
      const changed = tokens && new Set(tokens);
      return ({ path, dependencies }) => named.includes(path) && (!changed || dependencies.every(clause => satisfies(changed, clause)));
    },
  });

  return <C extends Call>(
    kind: Kind,
    answerFor: (viewerId: string | null, query: Incoming<C>['query'], asker: Visitor) => Promise<Answer>
  ): Handler<C> => {
    async function handle(_ctx: Context, { viewerId, query, request, reply }: Incoming<C>): Promise<Buffer> {
      const { url } = request;
      const path = request.routeOptions.url ?? '';
      pathsHeld.add(path);
      const hidden = await hiddenFrom.of(viewerId);
      const read = (key: string) =>
        cache.getOrRead(key, reply, async () => {
          const asker = visitorOf({ viewerId, request });
          const { body, dependencies, cards = [], onSent } = await answerFor(key === url ? null : viewerId, query, asker);
          return { body, offers: cards, about: { path, dependencies, onSent, shown: cards.map(({ id, shopId }) => ({ id, shopId })) } };
        });
      const guests = kind === 'list' ? await read(url) : undefined;
      const key = keyFor(url, kind, hidden, guests);
      const { packed, about } = key === url && guests ? guests : await read(key);
      about.onSent?.(request);
      return unpackFor(reply, packed);
    }

    function cachedReply(viewerId: string | null, reply: FastifyReply): Buffer | undefined {
      const { url } = reply.request;
      const hidden = hiddenFrom.ifKnown(viewerId);
      const kept = hidden && cache.get(keyFor(url, kind, hidden, cache.get(url)));
      kept?.about.onSent?.(reply.request);
      return kept && unpackHit(reply, kept.packed);
    }
    return Object.assign(handle, { cachedReply });
  };
}
