import type { Area } from '../http/area';
import { assumeReceipts } from './assumedReceipts';
import { serveCallbacks } from './callbacks';
import { setCartLine } from './cart';
import { cartOf } from './cartView';
import { followCharges } from './chargeQueries';
import { keepGatewaysReady, startCharge } from './charging';
import { checkOut } from './checkout';
import { lapseOrders } from './lapsing';
import { ledgerCsv } from './ledger/csv';
import { entriesWhere } from './ledger/entries';
import { moveOwnTransfer, recordTransfer, refundEntry, undoTransfer } from './ledger/moves';
import { ledgerEntry, ledgerPage, payoutsOf } from './ledger/views';
import { orderSeenBy, ordersOf, ordersSeenBy } from './orderViews';
import { moveOrder } from './progress';
import { ratingsBackfill } from './ratings';
import { acceptBuyer, refuseBuyer, refusedBuyersOf } from './refusing';
import { markSeen, remindSellers } from './reminders';
import { addReview, reviewsOf } from './reviews';
import { returnToCart, switchToCash } from './unpaid';

export const ordersArea: Area = {
  async routes(route, app, server) {
    route('GET /cart', (ctx, { user }) => cartOf(ctx, user.id));
    route('PUT /cart/:listingId', (ctx, { user, params, body }) => setCartLine(ctx, user.id, { ...params, size: body.size }, body.qty));

    route('POST /orders', async (ctx, { user, body }) => ({
      orders: await ordersSeenBy(ctx, user.id, await checkOut(ctx, user, body)),
    }));
    route('GET /orders', (ctx, { user, query }) => ordersOf(ctx, user.id, query));
    route('GET /orders/:id', async (ctx, { user, params }) => {
      const order = await orderSeenBy(ctx, user.id, params.id);
      await markSeen(ctx, order);
      return order;
    });
    route('POST /orders/:id/pay', async (ctx, { user, params, body, attempt }) => {
      await startCharge(ctx, user.id, params.id, body, attempt);
      return orderSeenBy(ctx, user.id, params.id);
    });
    route('POST /orders/:id/cash', async (ctx, { user, params }) => {
      await switchToCash(ctx, user.id, params.id);
      return orderSeenBy(ctx, user.id, params.id);
    });
    route('POST /orders/:id/back-to-cart', (ctx, { user, params }) => returnToCart(ctx, user.id, params.id));
    route('PATCH /orders/:id/status', async (ctx, { user, params, body }) => {
      await moveOrder(ctx, user.id, params.id, body);
      return orderSeenBy(ctx, user.id, params.id);
    });

    await app.register(async scope => serveCallbacks(scope, server), { prefix: '/mobile-money' });
    keepGatewaysReady(server);

    route('PATCH /orders/:id/transfers/:transferId', async (ctx, { user, params, body }) => {
      await moveOwnTransfer(ctx, user.id, params, body);
      return orderSeenBy(ctx, user.id, params.id);
    });
    route('GET /me/payouts', (ctx, { user, query }) => payoutsOf(ctx, user.id, query));
    route('GET /moderation/ledger', (ctx, { query }) => ledgerPage(ctx, query));
    route('GET /moderation/ledger.csv', async (ctx, { query, reply }) => {
      const csv = ledgerCsv(await entriesWhere(ctx), query.language);
      return reply.status(200).type('text/csv; charset=utf-8').header('content-disposition', 'attachment; filename="ledger.csv"').send(csv);
    });
    route('PUT /moderation/ledger/:id/transfer', async (ctx, { user, params, body }) => {
      await recordTransfer(ctx, user.id, params.id, body);
      return ledgerEntry(ctx, params.id);
    });
    route('DELETE /moderation/ledger/:id/transfer', async (ctx, { user, params }) => {
      await undoTransfer(ctx, user.id, params.id);
      return ledgerEntry(ctx, params.id);
    });
    route('POST /moderation/ledger/:id/refund', async (ctx, { user, params }) => {
      await refundEntry(ctx, user.id, params.id);
      return ledgerEntry(ctx, params.id);
    });

    route('GET /me/refused-buyers', (ctx, { user, query }) => refusedBuyersOf(ctx, user.id, query));
    route('PUT /me/refused-buyers/:id', (ctx, { user, params }) => refuseBuyer(ctx, user.id, params.id));
    route('DELETE /me/refused-buyers/:id', (ctx, { user, params }) => acceptBuyer(ctx, user.id, params.id));

    route('POST /reviews', (ctx, { user, body }) => addReview(ctx, user, body));
    route('GET /listings/:id/reviews', (ctx, { viewerId, params, query }) => reviewsOf(ctx, viewerId, params.id, query));
  },
  backfills: [ratingsBackfill],
  jobs: [
    { name: 'follow mobile money charges', everySeconds: 2, run: followCharges },
    { name: 'lapse orders', everySeconds: 60, run: lapseOrders },
    { name: 'text sellers about unseen orders', everySeconds: 30, run: remindSellers },
    { name: 'end unconfirmed deliveries', everySeconds: 600, run: assumeReceipts },
  ],
};
