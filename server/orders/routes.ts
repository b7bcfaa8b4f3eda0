import type { Area } from '../http/area';
import { setCartLine } from './cart';
import { cartOf } from './cartView';
import { followCharges, startCharge } from './charging';
import { checkOut } from './checkout';
import { lapseOrders } from './lapsing';
import { orderSeenBy, ordersOf, ordersSeenBy } from './orderViews';
import { moveOrder } from './progress';
import { acceptBuyer, refuseBuyer, refusedBuyersOf } from './refusing';
import { addReview, reviewsOf } from './reviews';

export const ordersArea: Area = {
  routes(route) {
    route('GET /cart', (ctx, { user }) => cartOf(ctx, user.id));
    route('PUT /cart/:listingId', (ctx, { user, params, body }) => setCartLine(ctx, user.id, { ...params, size: body.size }, body.qty));

    route('POST /orders', async (ctx, { user, body }) => ({
      orders: await ordersSeenBy(ctx, user.id, await checkOut(ctx, user, body)),
    }));
    route('GET /orders', (ctx, { user, query }) => ordersOf(ctx, user.id, query));
    route('GET /orders/:id', (ctx, { user, params }) => orderSeenBy(ctx, user.id, params.id));
    route('POST /orders/:id/pay', async (ctx, { user, params, body, attempt }) => {
      await startCharge(ctx, user.id, params.id, body, attempt);
      return orderSeenBy(ctx, user.id, params.id);
    });
    route('PATCH /orders/:id/status', async (ctx, { user, params, body }) => {
      await moveOrder(ctx, user.id, params.id, body);
      return orderSeenBy(ctx, user.id, params.id);
    });

    route('GET /me/refused-buyers', (ctx, { user, query }) => refusedBuyersOf(ctx, user.id, query));
    route('PUT /me/refused-buyers/:id', (ctx, { user, params }) => refuseBuyer(ctx, user.id, params.id));
    route('DELETE /me/refused-buyers/:id', (ctx, { user, params }) => acceptBuyer(ctx, user.id, params.id));

    route('POST /reviews', (ctx, { user, body }) => addReview(ctx, user, body));
    route('GET /listings/:id/reviews', (ctx, { viewerId, params, query }) => reviewsOf(ctx, viewerId, params.id, query));
  },
  jobs: [
    { name: 'follow mobile money charges', everySeconds: 2, run: followCharges },
    { name: 'lapse orders', everySeconds: 60, run: lapseOrders },
  ],
};
