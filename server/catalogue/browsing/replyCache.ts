import type { ListingCard } from '@marketplace/contract/api/listings';
import { satisfies, type Term } from '@marketplace/contract/catalogue/query';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { reports } from '../../db/tables/reports';
import { blocks } from '../../db/tables/shops';
import type { Context } from '../../http/context';
import { packReply, sendPacked, type PackedReply } from '../../http/packedReplies';

/** The listings that could change a reply: those with these words, and a tag of each group. It may take in too many, never too few. */
export interface Concern {
  terms: Term[];
  tags: string[][];
}
export const ANY_LISTING: Concern = { terms: [], tags: [] };

export interface Answer {
  body: unknown;
  concern: Concern;
  /** The listings shown. Absent when the reply also depends on listings that it does not show, as counts do. */
  cards?: ListingCard[];
}

interface Kept {
  packed: PackedReply;
  concern: Concern;
  /** The ids of the listings and shops shown. */
  shown?: string[];
}

// Changes drop replies at once. This only bounds what time alone changes, such as a price filter when a discount ends.
const KEPT_MS = 30_000;
const KEPT_BYTES = 48 * 1024 * 1024;
const BYTES_BESIDE_BODY = 3000;
const VIEWERS_KEPT = 20_000;

const isConcerned = ({ terms, tags }: Concern, tokens: ReadonlySet<string>): boolean =>
  tags.every(group => group.some(tag => tokens.has(tag))) && terms.every(term => satisfies(tokens, term));

interface Hidden {
  ids: Set<string>;
  /** Names this reading of the ids, so that no reply kept for the person outlives their next block or report. */
  serial: number;
}

/** What each person has blocked or reported. It only tells whether the guests' reply will do; `visibleTo` decides the rest. */
function hiddenIds({ db, signals }: Context): (viewerId: string) => Promise<Hidden> {
  const byViewer = new LRUCache<string, Promise<Hidden>>({ max: VIEWERS_KEPT });
  let readings = 0;
  signals.on('viewer', ({ userId }) => byViewer.delete(userId));
  signals.on('gap', () => byViewer.clear());

  async function read(viewerId: string) {
    const blocked = db.select({ id: blocks.shopId }).from(blocks).where(eq(blocks.userId, viewerId));
    const rows = await blocked.unionAll(db.select({ id: reports.targetId }).from(reports).where(eq(reports.reporterId, viewerId)));
    return { ids: new Set(rows.map(row => row.id)), serial: ++readings };
  }
  return viewerId => {
    let ids = byViewer.get(viewerId);
    if (!ids) {
      byViewer.set(viewerId, (ids = read(viewerId)));
      ids.catch(() => byViewer.delete(viewerId));
    }
    return ids;
  };
}

/**
 * Keeps guests' replies by URL until a listing that concerns them changes. A signed-in person gets the same reply unless it shows
 * something that they have hidden, and then one kept for them alone.
 */
export function replyCache(ctx: Context) {
  const kept = new LRUCache<string, Kept>({
    maxSize: KEPT_BYTES,
    sizeCalculation: ({ packed }) => packed.bytes.length + BYTES_BESIDE_BODY,
    ttl: KEPT_MS,
  });
  // A reply that was being read when something changed is neither kept nor shared with later requests.
  const underWay = new Map<string, Promise<Kept>>();
  const hiddenFrom = hiddenIds(ctx);

  function forget(change: { tokens: string[] } | null): void {
    underWay.clear();
    if (!change) return kept.clear();
    const tokens = new Set(change.tokens);
    const outdated: string[] = [];
    kept.forEach(({ concern }, key) => isConcerned(concern, tokens) && outdated.push(key));
    for (const key of outdated) kept.delete(key);
  }
  ctx.signals.on('catalogue', forget);
  ctx.signals.on('gap', forget);

  function readOnce(key: string, answer: () => Promise<Answer>): Promise<Kept> {
    const reading: Promise<Kept> = answer()
      .then(({ body, concern, cards }) => {
        const entry = { packed: packReply(body), concern, shown: cards?.flatMap(card => [card.id, card.shopId]) };
        const endings = (cards ?? []).flatMap(card => (card.discountEndsAt ? Date.parse(card.discountEndsAt) - Date.now() : []));
        if (underWay.get(key) === reading) kept.set(key, entry, { ttl: Math.max(1, Math.min(KEPT_MS, ...endings)) });
        return entry;
      })
      .finally(() => underWay.get(key) === reading && underWay.delete(key));
    underWay.set(key, reading);
    return reading;
  }

  const replyAt = (key: string, answer: () => Promise<Answer>) => kept.get(key) ?? underWay.get(key) ?? readOnce(key, answer);

  return async (
    { viewerId, reply }: { viewerId: string | null; reply: FastifyReply },
    answerFor: (viewerId: string | null) => Promise<Answer>
  ): Promise<FastifyReply> => {
    const { url } = reply.request;
    const hidden = viewerId ? await hiddenFrom(viewerId) : undefined;
    const guests = await replyAt(url, () => answerFor(null));
    const isPersonal = hidden?.ids.size && (guests.shown?.some(id => hidden.ids.has(id)) ?? true);
    const { packed } = isPersonal ? await replyAt(`${hidden.serial} ${url}`, () => answerFor(viewerId)) : guests;
    return sendPacked(reply, packed);
  };
}
