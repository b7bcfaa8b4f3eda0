import { payMethodsFor } from '@marketplace/contract/orders/payMethods';
import { lt, sql } from 'drizzle-orm';
import { healthCheck } from '../core/health';
import { HOUR } from '../core/rateLimits';
import { idempotencyKeys, rateCounts } from '../db/tables/system';
import { payCurrenciesOf } from '../gateways/mobileMoney/gateway';
import type { Area } from './area';
import { originOf } from './routes';

export const systemArea: Area = {
  routes(route, app) {
    const checkHealth = healthCheck();
    route('GET /health', async ctx => {
      await checkHealth(ctx);
      return { status: 'ok' as const };
    });
    route('GET /info', async (ctx, { request }) => ({
      demo: ctx.settings.demo,
      publicUrl: originOf(ctx, request),
      payMethods: payMethodsFor(payCurrenciesOf(ctx.mobileMoney)),
      payCurrencies: payCurrenciesOf(ctx.mobileMoney),
    }));
    app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  },
  jobs: [
    {
      name: 'forget lapsed counts and keys',
      everySeconds: HOUR,
      async run({ db }) {
        await db.delete(rateCounts).where(lt(rateCounts.resetsAt, sql`now()`));
        await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, sql`now() - interval '30 days'`));
      },
    },
  ],
};
