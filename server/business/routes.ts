import type { Area } from '../http/area';
import { cancelInvoice, voidPayment } from './corrections';
import { deleteExpense, expensesOf, recordExpense } from './expenses';
import { figuresOf } from './figures';
import { invoiceSeenBy, invoicesOf } from './invoiceViews';
import { issueInvoice } from './invoicing';
import { paymentsOf, recordPayment } from './ledger';
import { clearEndedPromotions, runningPromotions, startPromotion, stopPromotion } from './promotions';
import { closeRequest, presentRequest, requestSeenBy, requestService, requestsOf } from './requests';
import { publishService, replaceService, serviceSeenBy, servicesOfShop, withdrawService } from './services';
import { countStock, stockOf } from './stockCounts';

export const businessArea: Area = {
  routes(route) {
    route('POST /services', (ctx, { user, body }) => publishService(ctx, user.id, body));
    route('GET /services/:id', (ctx, { viewerId, params }) => serviceSeenBy(ctx, viewerId, params.id));
    route('PUT /services/:id', (ctx, { user, params, body }) => replaceService(ctx, user.id, params.id, body));
    route('DELETE /services/:id', (ctx, { user, params }) => withdrawService(ctx, user.id, params.id));
    route('GET /shops/:id/services', (ctx, { viewerId, params, query }) => servicesOfShop(ctx, viewerId, params.id, query));

    route('POST /service-requests', (ctx, { user, body }) => requestService(ctx, user.id, body));
    route('GET /service-requests', (ctx, { user, query }) => requestsOf(ctx, user.id, query));
    route('GET /service-requests/:id', async (ctx, { user, params }) =>
      presentRequest(await requestSeenBy(ctx, user.id, params.id), user.id)
    );
    route('POST /service-requests/:id/close', (ctx, { user, params }) => closeRequest(ctx, user.id, params.id));

    route('GET /me/business', (ctx, { user }) => figuresOf(ctx, user.id));

    route('POST /invoices', (ctx, { user, body }) => issueInvoice(ctx, user, body));
    route('GET /invoices', (ctx, { user, query }) => invoicesOf(ctx, user.id, query));
    route('GET /invoices/:id', (ctx, { user, params }) => invoiceSeenBy(ctx, user.id, params.id));
    route('POST /invoices/:id/cancel', (ctx, { user, params, body }) => cancelInvoice(ctx, user.id, params.id, body.note));

    route('POST /payments', (ctx, { user, body }) => recordPayment(ctx, user, body));
    route('GET /payments', (ctx, { user, query }) => paymentsOf(ctx, user.id, query));
    route('POST /payments/:id/void', (ctx, { user, params, body }) => voidPayment(ctx, user.id, params.id, body.note));

    route('POST /expenses', (ctx, { user, body }) => recordExpense(ctx, user.id, body));
    route('GET /expenses', (ctx, { user, query }) => expensesOf(ctx, user.id, query));
    route('DELETE /expenses/:id', (ctx, { user, params }) => deleteExpense(ctx, user.id, params.id));

    route('GET /me/stock', (ctx, { user, query }) => stockOf(ctx, user.id, query));
    route('POST /me/stock/:id/counts', (ctx, { user, params, body }) => countStock(ctx, user.id, params.id, body));

    route('POST /promotions', (ctx, { user, body }) => startPromotion(ctx, user.id, body));
    route('GET /promotions', (ctx, { user, query }) => runningPromotions(ctx, user.id, query));
    route('DELETE /promotions/:id', (ctx, { user, params }) => stopPromotion(ctx, user.id, params.id));
  },
  jobs: [{ name: 'clear ended promotions', everySeconds: 60, run: clearEndedPromotions }],
};
