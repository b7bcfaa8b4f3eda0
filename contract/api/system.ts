import { z } from 'zod';
import { OPERATORS, PAY_METHODS } from '../orders/payMethods';
import type { Endpoints } from './endpoint';
import { currency } from './fields';

const serverInfo = z.object({
  /** True where sign-in codes and payments are stand-ins. Every screen then shows a "Demo" mark. */
  demo: z.boolean(),
  /** Where shared links point. */
  publicUrl: z.string(),
  /** What checkout accepts: cash on delivery, and each operator that has a gateway. */
  payMethods: z.array(z.enum(PAY_METHODS)),
  /** The currencies that each of those operators takes. */
  payCurrencies: z.partialRecord(z.enum(OPERATORS), z.array(currency).readonly().optional()),
});
export type ServerInfo = z.output<typeof serverInfo>;

export const systemEndpoints = {
  'GET /health': {
    summary: '200 when the server and its database are ready',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  'GET /info': { summary: 'What the app needs to know of this server', access: 'public', reply: serverInfo },
} satisfies Endpoints;
