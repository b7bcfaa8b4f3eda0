import type { Endpoint } from '@marketplace/contract/api/endpoint';
import { API, type Api, type Call, type Parsed, type Reply } from '@marketplace/contract/api/index';
import { updatingListing } from '@marketplace/contract/api/listings';
import { STALE_HEADER } from '@marketplace/contract/stalePaths';
import type { FastifyInstance, FastifyReply, FastifyRequest, HTTPMethods } from 'fastify';
import { z } from 'zod';
import { readAccessToken, signedInUser, type SignedInUser } from '../core/accessTokens';
import { staleForWriter } from '../core/changes';
import { limiterByCaller } from '../core/concurrency';
import { lastingHashes, transaction, type Context } from '../core/context';
import { countWrite } from '../core/dailyLimits';
import { RequestError } from '../core/errors';
import { earlierReply, onlyOnce, type Attempt } from '../core/idempotency';
import type { UserRow } from '../db/tables/accounts';
import { addressOf, bearerTokenOf } from './visitors';

export interface Incoming<C extends Call> {
  params: Parsed<C, 'params'>;
  query: Parsed<C, 'query'>;
  body: Parsed<C, 'body'>;
  /** Null for a guest. */
  viewerId: string | null;
  user: Api[C]['access'] extends 'public' ? undefined : SignedInUser;
  /** The request's Idempotency-Key, for a call that `takesKey`. */
  attempt?: Attempt;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<C extends Call> = (Reply<C> extends undefined ? void : Reply<C>) | FastifyReply | Buffer;

export interface Handler<C extends Call, Prepared = undefined> {
  (ctx: Context, incoming: Incoming<C>, prepared: Prepared): Promise<Answer<C>>;
  /** A reply that was given to the same request before, which need not be read and checked again. */
  cachedReply?(viewerId: string | null, reply: FastifyReply): Buffer | undefined;
}

/**
 * Serves one call of the API table, with its access check and its schemas. A signed-in write runs in one transaction, during
 * which its account cannot be deleted. Slow work, and whatever must outlast a refusal, goes in `prepare`, which runs before it.
 */
export type Route = <C extends Call, Prepared = undefined>(
  call: C,
  handle: Handler<C, Prepared>,
  prepare?: (ctx: Context, incoming: Incoming<C>) => Promise<Prepared>
) => void;

const creatingHeaders = z.looseObject({ 'idempotency-key': z.string().min(1).max(200).optional() });
const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retryAfter: z.int().optional(),
  limit: z.string().optional(),
  updating: updatingListing.optional(),
});

const BEARER: Record<string, string[]> = { bearer: [] };

function schemaOf({ summary, access, params, query, body, reply, creates, takesKey }: Endpoint) {
  return {
    summary,
    security: access === 'public' ? [{}, BEARER] : [BEARER],
    ...(access === 'moderator' && { description: 'Moderators only.' }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...((creates || takesKey) && { headers: creatingHeaders }),
    response: { ...(reply && { [creates ? 201 : 200]: reply }), '4xx': errorReply },
  };
}

interface Caller {
  viewerId: string | null;
  user?: SignedInUser;
}

async function identify(ctx: Context, request: FastifyRequest, access: Endpoint['access']): Promise<Caller> {
  const token = bearerTokenOf(request);
  // Signing in and refreshing must work with the expired token still attached.
  const bearer = token !== undefined && !request.url.startsWith('/auth/') ? await readAccessToken(ctx, token) : null;
  if (access === 'public') return { viewerId: bearer?.userId ?? null };
  const user = await signedInUser(ctx, bearer);
  if (access === 'moderator' && user.role !== 'moderator')
    throw new RequestError(user.secondFactor === 'passed' ? 'forbidden' : 'second_factor_needed');
  return { viewerId: user.id, user };
}

/** Tells the writer's app what to refetch, so that it needs no socket to show its own change. */
function staleHeader(reply: FastifyReply, writer: UserRow): Context['onChange'] {
  const add = staleForWriter(writer);
  return stale => void reply.header(STALE_HEADER, add(stale).join());
}

export function routeMaker(app: FastifyInstance, ctx: Context): Route {
  app.decorateRequest('caller');
  const queueOf = limiterByCaller();
  return (call, handle, prepare) => {
    const endpoint: Endpoint = API[call];
    const [method, url] = call.split(' ') as [HTTPMethods, string];
    app.route({
      method,
      url,
      schema: schemaOf(endpoint),
      onRequest(request, reply, done) {
        identify(ctx, request, endpoint.access)
          .then(caller => {
            // A device may keep what a guest reads, asking each time whether its ETag still holds. All else would outlast a sign-out.
            reply.header('cache-control', method === 'GET' && !caller.viewerId ? 'private, no-cache' : 'no-store');
            const cached = handle.cachedReply?.(caller.viewerId, reply);
            if (cached) return void reply.send(cached);
            request.setDecorator('caller', caller);
            done();
          })
          .catch(done);
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const { viewerId, user } = request.getDecorator<Caller>('caller');
        reply.status(endpoint.creates ? 201 : endpoint.reply ? 200 : 204);

        const key = (endpoint.creates || endpoint.takesKey) && request.headers['idempotency-key'];
        const attempt = key
          ? { userId: viewerId ?? '', key: String(key), requestHashes: lastingHashes(ctx, call, JSON.stringify([params, body])) }
          : undefined;
        const incoming = { viewerId, user, params, query, body, attempt, request, reply } as Incoming<typeof call>;
        const earlier = attempt && endpoint.creates && (await earlierReply(ctx, attempt));
        if (earlier) return earlier;
        if (endpoint.creates && !endpoint.whileSuspended && user?.suspensionId) throw new RequestError('account_suspended');
        await countWrite(ctx, call, user);

        const writerId = viewerId && method !== 'GET' ? viewerId : undefined;
        const outside = {
          ...ctx,
          writerId,
          onChange: user && staleHeader(reply, user),
          callerQueue: queueOf({ viewerId, address: addressOf(request) }),
        };
        const prepared = (await prepare?.(outside, incoming)) as Parameters<typeof handle>[2];
        const work = (within: Context) => handle(within, incoming, prepared);
        if (endpoint.commitsItself) return work(outside);
        if (attempt) return onlyOnce(outside, attempt, work);
        return writerId || endpoint.creates ? transaction(outside, work) : work(outside);
      },
    });
  };
}

/** Where links to this server point. */
export const originOf = (ctx: Context, request: FastifyRequest): string =>
  ctx.settings.publicUrl ?? `${request.protocol}://${request.host}`;
