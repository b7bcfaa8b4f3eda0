import { ANYONE } from '@marketplace/contract/changes';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../core/context';
import type { Reach } from '../../db/signals';
import { packReply, unpackFor, type PackedReply } from '../../http/packedReplies';

/** The Cache-Status header (RFC 9211) of a reply that was already there. */
export const CACHE_HIT = 'server; hit';

// Changes drop replies at once. This only bounds what nothing announces, such as a count of views, or a price filter when a discount ends.
const TTL_MS = 30_000;

/** A reply, and what its route must know `about` it to choose whom it suits and when it is outdated. */
export interface Fresh<About> {
  body: unknown;
  about: About;
  /** The prices that it shows. It is kept until the first discount ends. */
  offers: { discountEndsAt?: string | null }[];
}

export interface Kept<About> {
  packed: PackedReply;
  about: About;
}

interface Policy<About> {
  maxBytes: number;
  bytesBesideBody: number;
  /** The test of the replies that a change outdates, or nothing if it concerns none. */
  outdatedBy(paths: readonly string[], reach: Reach): ((about: About) => boolean) | undefined;
}

/** Keeps replies, ready to send, until a change makes them stale for anyone. */
export function replyCache<About>({ signals }: Context, { maxBytes, bytesBesideBody, outdatedBy }: Policy<About>) {
  const cache = new LRUCache<string, Kept<About>>({
    maxSize: maxBytes,
    sizeCalculation: ({ packed }, key) => packed.bytes.length + key.length + bytesBesideBody,
    ttl: TTL_MS,
  });
  // A reply that was being read when something changed is neither kept nor shared with later requests.
  const inFlight = new Map<string, Promise<Kept<About>>>();

  signals.on('change', ({ stale, ...reach }) => {
    const isOutdated = outdatedBy(stale[ANYONE] ?? [], reach);
    if (!isOutdated) return;
    inFlight.clear();
    const outdated: string[] = [];
    cache.forEach(({ about }, key) => isOutdated(about) && outdated.push(key));
    for (const key of outdated) cache.delete(key);
  });
  signals.on('gap', () => {
    inFlight.clear();
    cache.clear();
  });

  function readOnce(key: string, reply: FastifyReply, read: () => Promise<Fresh<About>>): Promise<Kept<About>> {
    const reading: Promise<Kept<About>> = read()
      .then(({ body, about, offers }) => {
        const entry = { packed: packReply(reply, body), about };
        const left = offers.map(({ discountEndsAt }) => (discountEndsAt ? Date.parse(discountEndsAt) - Date.now() : TTL_MS));
        if (inFlight.get(key) === reading) cache.set(key, entry, { ttl: Math.max(1, Math.min(TTL_MS, ...left)) });
        return entry;
      })
      .finally(() => inFlight.get(key) === reading && inFlight.delete(key));
    inFlight.set(key, reading);
    return reading;
  }

  return {
    get: (key: string) => cache.get(key),
    getOrRead: (key: string, reply: FastifyReply, read: () => Promise<Fresh<About>>) =>
      cache.get(key) ?? inFlight.get(key) ?? readOnce(key, reply, read),
  };
}

export const unpackHit = (reply: FastifyReply, packed: PackedReply): Buffer => unpackFor(reply.header('cache-status', CACHE_HIT), packed);
