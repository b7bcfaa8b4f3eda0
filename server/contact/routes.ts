import { countVisit } from '../catalogue/visits';
import type { Area } from '../http/area';
import { numbersOfListing, numbersOfShop } from './numbers';

const TAP_COUNTERS = { call: 'callTaps', whatsapp: 'whatsappTaps' } as const;

export const contactArea: Area = {
  routes(route) {
    route('GET /listings/:id/contact', (ctx, incoming) => {
      incoming.reply.header('cache-control', 'no-store');
      return numbersOfListing(ctx, incoming, incoming.params.id);
    });
    route('GET /shops/:id/contact', (ctx, incoming) => {
      incoming.reply.header('cache-control', 'no-store');
      return numbersOfShop(ctx, incoming, incoming.params.id);
    });
    route('POST /listings/:id/taps', (ctx, incoming) =>
      countVisit(ctx, incoming, incoming.params.id, TAP_COUNTERS[incoming.body.channel], incoming.body.deviceId)
    );
  },
};
