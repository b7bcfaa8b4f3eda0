import type { Reply } from '@marketplace/contract/api/index';
import type { FastifyRequest } from 'fastify';

/** Gives nothing if the call is refused. */
export type GuestCall = <Path extends '/search' | '/search/facets' | '/search/shops'>(
  path: Path,
  query: object
) => Promise<Reply<`GET ${Path}`> | undefined>;

/** A page's searches go through the API's own routes, in this process, and so share their cache and their limits. */
export const guestCallsFor =
  ({ server, ip }: FastifyRequest): GuestCall =>
  async (url, query) => {
    const given = Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]]));
    const reply = await server.inject({ url, query: Object.fromEntries(given), remoteAddress: ip });
    return reply.statusCode === 200 ? reply.json() : undefined;
  };
