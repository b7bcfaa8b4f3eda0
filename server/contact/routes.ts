import type { Area } from '../http/area';
import { visitorOf } from '../http/visitors';
import { numbersOfListing, numbersOfShop } from './numbers';
import { countTap } from './taps';

export const contactArea: Area = {
  routes(route) {
    route('GET /listings/:id/contact', (ctx, incoming) => {
      incoming.reply.header('cache-control', 'no-store');
      return numbersOfListing(ctx, visitorOf(incoming), incoming.params.id);
    });
    route('GET /shops/:id/contact', (ctx, incoming) => {
      incoming.reply.header('cache-control', 'no-store');
      return numbersOfShop(ctx, visitorOf(incoming), incoming.params.id);
    });
    route('POST /listings/:id/taps', (ctx, incoming) => countTap(ctx, visitorOf(incoming), incoming.params.id, incoming.body));
  },
};
