import { createHash, timingSafeEqual } from 'node:crypto';
import type { Operator } from '@marketplace/contract/orders/payMethods';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../core/context';
import { codeAt, referenceIn } from '../gateways/mobileMoney/wireFormats';
import { querySoon } from './chargeQueries';

const OK = { status: 'OK' };
const UNLISTED = { schema: { hide: true } };

const digest = (text: string) => createHash('sha256').update(text).digest();

/** The whole header is compared: Orange tests with the right one followed by a character that a base64 decoder would skip. */
function orangeGuard(password: string) {
  const expected = digest(`Basic ${Buffer.from(`orange:${password}`).toString('base64')}`);
  return async (request: FastifyRequest, reply: FastifyReply) => {
    if (timingSafeEqual(digest(request.headers.authorization ?? ''), expected)) return;
    return reply.status(401).header('www-authenticate', 'Basic realm="Orange Money"').send({ status: 'Unauthorized' });
  };
}

/** Where the operators say that a charge has ended. Each answers the same whether or not it knows the charge. */
export function serveCallbacks(app: FastifyInstance, ctx: Context): void {
  // Orange's tests have no body, and may name any type for it.
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, _body, done) => done(null));

  async function heed(operator: Operator, transactionId: string | undefined) {
    const reference = referenceIn(transactionId);
    if (reference) await querySoon(ctx, operator, reference);
  }

  if (ctx.mobileMoney.mpesa) {
    app.post('/mpesa', UNLISTED, async ({ body }) => {
      const id = codeAt(body, 'input_ThirdPartyConversationID');
      await heed('mpesa', id);
      return {
        output_ResponseCode: '0',
        output_ResponseDesc: 'Successfully Accepted Result',
        output_OriginalConversationID: codeAt(body, 'input_OriginalConversationID'),
        output_ThirdPartyConversationID: id,
      };
    });
  }

  if (ctx.mobileMoney.airtel) {
    app.post('/airtel', UNLISTED, ({ body }) => heed('airtel', codeAt(body, 'transaction', 'id')).then(() => OK));
  }

  if (ctx.settings.orangeCallbackPassword) {
    const guarded = { ...UNLISTED, onRequest: orangeGuard(ctx.settings.orangeCallbackPassword) };
    app.post('/orange/notifications', guarded, ({ body }) =>
      heed('orange', codeAt(body, 'transactionData', 'transactionId')).then(() => OK)
    );
    for (const test of ['orangeMoneyProvTest', 'mandates/activation/notifications']) app.post(`/orange/${test}`, guarded, async () => OK);
  }
}
