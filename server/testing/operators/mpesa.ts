import { fits, newSecret, rsaKeys, startSimulator } from './simulator';

const keys = rsaKeys(2048);
const SHORT_CODE = '171717';
const TRUSTED_SOURCE = '203.0.113.7';

/** A simulator of M-Pesa's Open API, for tests. */
export async function simulateMpesa({ activationMs = 0, asynchronous = false, environment = 'openapi' } = {}) {
  const base = `/${environment}/ipg/v2/vodacomDRC`;
  const apiKey = newSecret();
  const conversations = new Set();
  const coded = (status, code, more = {}) => [status, { output_ResponseCode: code, output_ResponseDesc: `Described ${code}`, ...more }];

  const operator = await startSimulator(({ newToken, accepts, ringPhone, find }) => {
    function refusalOf({ headers, bearer }, isKnown, fields = undefined) {
      if (headers.origin !== TRUSTED_SOURCE) return [403, { output_error: 'Origin not allowed' }];
      if (!isKnown(keys.decrypt(bearer))) return [401, { output_error: 'Not authorized' }];
      if (!fields) return undefined;
      if (fields.input_ServiceProviderCode !== SHORT_CODE) return coded(400, 'INS-13');
      if (fields.input_Country !== 'DRC') return coded(400, 'INS-998');
      if (!fits(fields, { input_ThirdPartyConversationID: /^[\w +]{1,40}$/ })) return coded(400, 'INS-28');
      if (conversations.has(fields.input_ThirdPartyConversationID)) return coded(409, 'INS-10');
      conversations.add(fields.input_ThirdPartyConversationID);
    }

    return {
      stepOf: ({ route }) =>
        ({
          [`GET ${base}/getSession/`]: 'sign-in',
          [`POST ${base}/c2bPayment/singleStage/`]: 'charge',
          [`GET ${base}/queryTransactionStatus/`]: 'status',
        })[route],

      'sign-in': request =>
        refusalOf(request, key => key === apiKey) ?? coded(200, 'INS-0', { output_SessionID: newToken(Date.now() + activationMs) }),

      async charge(request) {
        const { json } = request;
        const refusal = refusalOf(request, accepts, json);
        if (refusal) return refusal;
        if (typeof json.input_Amount !== 'string' || !/^\d*\.?\d+$/.test(json.input_Amount)) return coded(400, 'INS-15');
        if (!fits(json, { input_Currency: /^(USD|CDF)$/ })) return coded(400, 'INS-26');
        if (!fits(json, { input_CustomerMSISDN: environment === 'sandbox' ? /^\d{12}$/ : /^243\d{9}$/ })) return coded(400, 'INS-2051');
        if (!fits(json, { input_TransactionReference: /^[\w +]{1,20}$/ })) return coded(400, 'INS-17');
        if (!fits(json, { input_PurchasedItemsDesc: /^[\w +]{1,256}$/ })) return coded(400, 'INS-30');

        const id = json.input_ThirdPartyConversationID;
        const payment = ringPhone({
          id,
          payer: json.input_CustomerMSISDN,
          amount: Number(json.input_Amount),
          currency: json.input_Currency,
        });
        const ids = { output_ConversationID: newSecret(), output_ThirdPartyConversationID: id };
        if (asynchronous) return coded(201, 'INS-0', ids);
        await payment.answered;
        return payment.state === 'paid' ? coded(201, 'INS-0', { ...ids, output_TransactionID: payment.receipt }) : coded(401, 'INS-6', ids);
      },

      status(request) {
        const refusal = refusalOf(request, accepts, request.query);
        if (refusal) return refusal;
        const payment = fits(request.query, { input_QueryReference: /^[A-Za-z\d]{21,32}$/ }) && find(request.query.input_QueryReference);
        // The real code for an unknown payment is not published. This one would mean a failure in reply to a charge.
        if (!payment) return coded(400, 'INS-21');
        return coded(200, 'INS-0', {
          output_ResponseTransactionStatus: { pending: 'Pending', paid: 'Completed', failed: 'Cancelled' }[payment.state],
          output_OriginalTransactionID: payment.receipt,
          output_Reversed: String(payment.reversed ?? false),
        });
      },

      callback: ({ id, state, receipt }) => ({
        body: {
          input_OriginalConversationID: 'c0ffee',
          input_ThirdPartyConversationID: id,
          input_TransactionID: receipt,
          input_ResultCode: state === 'paid' ? 'INS-0' : 'INS-6',
        },
      }),
    };
  });
  operator.secrets.push(apiKey);
  return Object.assign(operator, {
    settings: {
      MPESA_URL: operator.origin + base,
      MPESA_API_KEY: apiKey,
      MPESA_PUBLIC_KEY: keys.published,
      MPESA_SHORT_CODE: SHORT_CODE,
      MPESA_ORIGIN: TRUSTED_SOURCE,
      MPESA_CURRENCIES: 'CDF,USD',
    },
  });
}
