import { z } from 'zod';
import { LANGUAGES } from '../language';
import { LIMITS } from '../limits';
import { ORDER_SIDES, ORDER_STATUSES } from '../orders/orderStates';
import { OPERATORS } from '../orders/payMethods';
import { SENDERS, TRANSFER_STATES } from '../orders/transferStates';
import type { Endpoints } from './endpoint';
import { byId, currency, line, pageOf, pageQuery } from './fields';

const payee = z.enum(ORDER_SIDES);
const state = z.enum(TRANSFER_STATES);

export const transfer = z.object({
  /** The reference of the charge that brought the money, or the order's id when the seller is the sender. */
  id: z.string(),
  orderId: z.string(),
  sender: z.enum(SENDERS),
  /** The seller, until the order says otherwise. */
  payee,
  state,
  amountMinor: z.int(),
  currency,
  /** The number that the site sends it to. Null for a refund by the seller, and for the side that is not the payee. */
  phone: z.string().nullable(),
  /** What the sender typed, such as the operator's id for the transfer. */
  reference: z.string().nullable(),
  sentAt: z.string().nullable(),
});
export type Transfer = z.output<typeof transfer>;

const ledgerEntry = transfer.extend({
  orderStatus: z.enum(ORDER_STATUSES),
  shopId: z.string(),
  shopName: z.string(),
  shopSuspended: z.boolean(),
  buyerName: z.string(),
  operator: z.enum(OPERATORS),
  /** The operator's id for the payment. */
  receipt: z.string().nullable(),
  collectedAt: z.string(),
  recordedBy: z.string().nullable(),
  /** References recorded earlier, and since undone or replaced. */
  voidedReferences: z.array(z.string()),
});
export type LedgerEntry = z.output<typeof ledgerEntry>;

/** The last four add up to the first. */
const ledgerTotal = z.object({
  currency,
  collectedMinor: z.int(),
  heldMinor: z.int(),
  dueToSellersMinor: z.int(),
  dueToBuyersMinor: z.int(),
  sentMinor: z.int(),
});
export type LedgerTotal = z.output<typeof ledgerTotal>;

export const transferRecord = z.object({ payee, reference: line(LIMITS.transferReferenceMax, 1) });

export const transferEndpoints = {
  'GET /me/payouts': {
    summary: 'The mobile money that the site holds for, owes or has sent to the caller’s shop, newest first',
    access: 'user',
    query: pageQuery,
    reply: pageOf(transfer).extend({ totals: z.array(ledgerTotal) }),
  },
  'GET /moderation/ledger': {
    summary: 'Every mobile money payment and whom it is owed to: oldest first while it waits for a moderator, else newest first',
    access: 'moderator',
    query: pageQuery.extend({ state: state.optional() }),
    reply: pageOf(ledgerEntry).extend({ totals: z.array(ledgerTotal), counts: z.partialRecord(state, z.int()) }),
  },
  'GET /moderation/ledger.csv': {
    summary: 'The whole ledger, for a spreadsheet in that language',
    access: 'moderator',
    query: z.object({ language: z.enum(LANGUAGES).default('fr') }),
  },
  'PUT /moderation/ledger/:id/transfer': {
    summary: 'Record that the site has sent this payment on. It moves no money',
    access: 'moderator',
    params: byId,
    body: transferRecord,
    reply: ledgerEntry,
  },
  'DELETE /moderation/ledger/:id/transfer': {
    summary: 'Undo the record of a transfer that the payee has not confirmed',
    access: 'moderator',
    params: byId,
    reply: ledgerEntry,
  },
  'POST /moderation/ledger/:id/refund': {
    summary: 'Cancel the order of a held or disputed payment, which is then due to the buyer',
    access: 'moderator',
    params: byId,
    reply: ledgerEntry,
  },
} satisfies Endpoints;
