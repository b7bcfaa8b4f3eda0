import type { Area } from '../http/area';
import { visitorOf } from '../http/visitors';
import { clearCallRequest, requestCall, waitingCallRequests, withdrawCallRequest } from './callRequests';
import { numbersOfListing, numbersOfShop } from './numbers';
import { receivedTaps, tapListing, tapShop } from './taps';
import { visitFigures } from './visitFigures';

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

    route('POST /listings/:id/taps', (ctx, incoming) => tapListing(ctx, incoming.params.id, { ...incoming.body, ...visitorOf(incoming) }));
    route('POST /shops/:id/taps', (ctx, incoming) => tapShop(ctx, incoming.params.id, { ...incoming.body, ...visitorOf(incoming) }));
    route('GET /me/contacts', (ctx, { user, query }) => receivedTaps(ctx, user.id, query));
    route('GET /me/visits', (ctx, { user, query }) => visitFigures(ctx, user, query));

    route('PUT /listings/:id/call-request', (ctx, { user, params }) => requestCall(ctx, user, params.id));
    route('DELETE /listings/:id/call-request', (ctx, { user, params }) => withdrawCallRequest(ctx, user.id, params.id));
    route('GET /me/call-requests', (ctx, { user, query }) => waitingCallRequests(ctx, user.id, query));
    route('DELETE /me/call-requests/:id', (ctx, { user, params }) => clearCallRequest(ctx, user.id, params.id));
  },
};
