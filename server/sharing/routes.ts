import type { Language } from '@marketplace/contract/language';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { concurrencyLimiter, limiterByCaller } from '../core/concurrency';
import type { Context } from '../core/context';
import type { Area } from '../http/area';
import { originOf } from '../http/routes';
import { visitorOf, type ViewerRequest } from '../http/visitors';
import { posterOf, statusPictureOf, type Audience, type Picture } from './pictures';

const CACHE_BYTES = 16_000_000;

export const sharingArea: Area = {
  routes(route) {
    const drawn = new LRUCache<string, Buffer>({ maxSize: CACHE_BYTES, sizeCalculation: bytes => bytes.length });
    // One at a time, with a turn for each caller, so that drawing never takes more than a core from the market.
    const [inTurn, queueOf] = [concurrencyLimiter(1), limiterByCaller()];

    async function send(
      ctx: Context,
      asked: ViewerRequest & { reply: FastifyReply; query: { language: Language } },
      describe: (audience: Audience) => Promise<Picture>
    ) {
      const { request, reply, query } = asked;
      const { content, draw } = await describe({ language: query.language, origin: originOf(ctx, request) });
      const key = JSON.stringify(content);
      const bytes = drawn.get(key) ?? (await queueOf(visitorOf(asked))(() => inTurn(async () => drawn.get(key) ?? draw())));
      drawn.set(key, bytes);
      return reply.status(200).type('image/jpeg').headers({ 'cache-control': 'no-cache', vary: 'accept-language' }).send(bytes);
    }

    route('GET /item/:ref/status.jpg', (ctx, asked) => send(ctx, asked, audience => statusPictureOf(ctx, asked.params.ref, audience)));
    route('GET /shop/:id/poster.jpg', (ctx, asked) => send(ctx, asked, audience => posterOf(ctx, asked.params.id, audience)));
  },
};
