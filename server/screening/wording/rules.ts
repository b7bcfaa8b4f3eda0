import type { WordingTopic } from '@marketplace/contract/moderation/wordingTopics';
import type { Meaning } from './meanings';

/** A phrase with this meaning, or with any of these. A number lets that many other phrases come between, within one sentence. */
export type Step = Meaning | Meaning[] | number;

export interface Rule {
  steps: Step[];
  /** Somewhere else in the listing. */
  needs?: Meaning[];
  /** Anywhere in the listing. */
  unless?: Meaning[];
  /** Anywhere in the sentence. */
  unlessNear?: Meaning[];
  /** Among the steps, or just before them. */
  notAfter?: Meaning[];
  /** Among the steps, or in the rest of their clause. */
  notBefore?: Meaning[];
  /** The steps hold a negation of their own, which must not cancel them. */
  isNegative?: boolean;
  withinClause?: boolean;
  inTitle?: boolean;
  /** The title starts with it, so it is what is being sold. */
  leadsTitle?: boolean;
}

const SUM: Meaning[] = ['money', 'amount', 'share', 'transfer'];
const PAYMENT: Meaning[] = ['pay', 'money', 'transfer'];
const PAY_OR_SEND: Meaning[] = ['pay', 'send'];
const DEPOSIT: Meaning[] = ['deposit', 'advance'];
const TENDER: Meaning[] = [...PAYMENT, 'tender', 'channel'];
const AT_HANDOVER: Meaning[] = ['onReceipt', 'cashOnDelivery', 'inspect'];

const MONEY_FIRST: Rule[] = [
  // A deposit, by its name.
  { steps: ['deposit'] },
  { steps: ['advance', 2, ['amount', 'share', 'required', 'channel']], withinClause: true },
  { steps: [[...PAY_OR_SEND, 'required', 'amount', 'share'], 1, 'advance'], withinClause: true },
  { steps: ['guarantee', 'amount'] },
  { steps: ['guarantee', 'reserve'] },
  { steps: ['not', 2, ['deliver', 'reserve', 'order'], 3, 'without', 1, [...DEPOSIT, ...PAYMENT]], isNegative: true, withinClause: true },
  { steps: [['deliver', 'reserve'], 'not', 'without', 1, [...DEPOSIT, ...PAYMENT]], isNegative: true },
  { steps: ['without', 1, [...DEPOSIT, ...PAYMENT], 'not', 1, ['deliver', 'reserve', 'order']], isNegative: true },
  { steps: ['after', 'pay', 'ruledOut', 'deliver', 1, 'ruledOut'], isNegative: true },

  // Paying comes first.
  { steps: [PAYMENT, 3, 'first'], withinClause: true, notAfter: [...AT_HANDOVER, 'deliver', 'call'], notBefore: ['inspect'] },
  { steps: [['tender', 'channel'], 'first'], withinClause: true, notBefore: ['inspect'] },
  { steps: ['send', 2, SUM, 3, ['first', 'before']], withinClause: true },
  { steps: [TENDER, 3, 'deliver', 1, 'afterwards'], unlessNear: AT_HANDOVER, notBefore: ['amount', 'call'] },
  { steps: ['send', 1, 'first', 1, SUM], withinClause: true },
  { steps: [['amount', 'share'], 'first'], withinClause: true },
  {
    steps: ['first', 2, PAYMENT],
    withinClause: true,
    notAfter: ['inspect', 'call', 'deliver', 'received'],
    notBefore: ['onReceipt', 'then', 'after'],
  },
  { steps: [[...TENDER, 'fee', 'carriage'], 4, 'before', 3, ['deliver', 'view', 'received']], notAfter: ['onReceipt'] },
  { steps: [['share', 'amount'], 'before', 2, 'deliver'], withinClause: true },
  { steps: ['before', 1, 'deliver', 3, 'pay'], notAfter: ['inspect'], notBefore: ['onReceipt'] },
  { steps: ['pay', 4, 'before'], withinClause: true, unlessNear: AT_HANDOVER, notAfter: ['accepted'] },
  {
    steps: ['after', 2, ['pay', 'transfer']],
    withinClause: true,
    unlessNear: [...AT_HANDOVER, 'afterSale', 'amount'],
    notAfter: ['pay', 'deliver', 'handOver', 'first'],
  },
  { steps: ['balance', 2, ['onReceipt', 'after']], withinClause: true, needs: [...SUM, 'pay'] },
  { steps: [[...PAYMENT, 'tender'], 4, 'then', 3, ['deliver', 'handOver']], notAfter: AT_HANDOVER },
  { steps: [['youPay', 'transfer'], 6, 'handOver'], unlessNear: [...AT_HANDOVER, 'after'] },
  { steps: ['after', 2, [...PAYMENT, 'tender'], 5, 'deliver'], notAfter: [...AT_HANDOVER, 'amount'], notBefore: ['included'] },
  {
    steps: [['deliver', 'handOver', 'reserve'], 5, 'after', 5, [...PAYMENT, 'tender']],
    withinClause: true,
    notAfter: ['pay', 'inspect', 'amount'],
  },
  { steps: ['pay', 2, 'onOrder'], withinClause: true },
  { steps: ['pay', 1, 'reserve', 2, 'order'], withinClause: true },
  { steps: [['share', 'amount'], 3, ['now', 'channel', 'first'], 4, ['share', 'balance'], 2, ['onReceipt', 'after']] },
  { steps: [['pay', 'required'], 2, 'share'], withinClause: true, unlessNear: ['onReceipt', 'discount'] },
  { steps: [['order', 'book'], 2, 'by', 'share'], withinClause: true, unlessNear: ['discount'] },
  { steps: ['share', 4, ['youPay', 'remit']], withinClause: true, unlessNear: AT_HANDOVER },
  { steps: ['not', 2, 'cashOnDelivery'], isNegative: true, withinClause: true, notAfter: [...DEPOSIT, 'fee', 'first', 'pretextFee'] },
  { steps: ['cashOnDelivery', 'ruledOut'], isNegative: true, withinClause: true },
  { steps: ['not', 1, PAYMENT, 'not', 1, 'deliver'], isNegative: true },

  // Money sent from afar. An honest listing says which ways of paying it takes, and has no need to say "send".
  { steps: ['remit', 2, SUM], withinClause: true, unlessNear: [...AT_HANDOVER, 'received'] },
  { steps: ['remit', 2, ['amount', 'share']], withinClause: true, unlessNear: ['onReceipt'] },
  { steps: ['remit', 1, ['carriage', 'fee']], withinClause: true },
  { steps: [['carriage', 'fee'], 4, 'remit'], withinClause: true, unlessNear: [...AT_HANDOVER, 'call', 'included'] },
  { steps: [['carriage', 'fee'], 6, 'pay', 2, 'channel'], withinClause: true, unlessNear: [...AT_HANDOVER, 'accepted'] },
  { steps: ['transfer'], needs: ['reserve', 'deliver', 'handOver', 'proof'], unless: [...AT_HANDOVER, 'accepted'] },
  { steps: [[...SUM, 'carriage'], 4, 'remit', 2, ['channel', 'first', 'before']], notAfter: ['call'] },
  { steps: ['transfer', 1, ['amount', 'share']], withinClause: true },
  { steps: ['send', 1, 'transfer'], withinClause: true, unlessNear: AT_HANDOVER },
  { steps: ['amount', 1, 'channel'], withinClause: true, unless: [...AT_HANDOVER, 'accepted'], notAfter: ['tender', 'pay'] },
  { steps: ['send', 2, [...SUM, 'carriage'], 4, 'channel'], withinClause: true, notBefore: ['onReceipt'] },
  { steps: ['send', 2, 'proof'] },
  { steps: [PAY_OR_SEND, 2, 'carriage', 2, ['first', 'before']], withinClause: true },
  { steps: ['carriage', 5, PAY_OR_SEND, 1, ['first', 'before']], withinClause: true },
  { steps: [[...PAY_OR_SEND, 'money'], 4, 'untraceable'], withinClause: true },
  { steps: ['untraceable', 'only'] },
  { steps: ['pay', 3, 'giftCard'], withinClause: true },

  // Money to hold the goods, or to see them.
  { steps: [PAY_OR_SEND, 2, SUM, 5, 'inOrderTo', 3, ['reserve', 'view']], withinClause: true },
  { steps: [['amount', 'share'], 2, 'inOrderTo', 2, 'reserve'], withinClause: true, notAfter: ['call'] },
  { steps: ['pay', 2, 'inOrderTo', 1, ['reserve', 'view']], withinClause: true },
  { steps: [['amount', 'share'], 2, 'channel', 3, 'reserve'], withinClause: true },
  { steps: ['inOrderTo', 4, 'reserve', 5, PAY_OR_SEND, 2, SUM] },
  { steps: ['book', 2, 'by', 1, [...SUM, 'pay']], withinClause: true, unlessNear: AT_HANDOVER },

  // The stories that explain why.
  { steps: ['pretextFee'], notBefore: ['included'] },
  { steps: [['youPay', 'remit'], 3, 'customs'], withinClause: true, unlessNear: ['included'] },
  { steps: ['held', 2, 'customs'], needs: ['pay', 'fee', 'send'] },
  { steps: [['pay', 'cover'], 2, 'carriage'], needs: ['giveaway'], unless: ['onReceipt', 'cashOnDelivery'] },
  { steps: ['pay', 'only', 1, 'carriage'], unlessNear: AT_HANDOVER },
  { steps: ['youPay', 3, 'reserve'], unlessNear: [...AT_HANDOVER, 'accepted'], needs: ['deliver', 'customs', 'absent', 'fee'] },
  { steps: ['prize'] },
  { steps: [['absent', 'noViewing']], needs: [...PAYMENT, 'channel', 'untraceable', 'deliver'], unless: AT_HANDOVER },
];

const CODE_REQUEST: Rule[] = [
  { steps: ['tell', 4, 'secret'], withinClause: true, notAfter: ['sellerGives'] },
  { steps: ['tell', 3, 'code', 6, ['received', 'channel']], withinClause: true },
  { steps: ['tell', 1, ['yours', 'toMe'], 1, 'code'], withinClause: true },
  { steps: ['oneTimeCode'] },
  { steps: [['code', 'secret'], 3, 'received'], needs: ['tell'] },
  { steps: ['received', 3, ['code', 'secret']], needs: ['tell'] },
  { steps: ['enter', 'yours', 'secret'] },
  { steps: ['secret', 4, 'required'], needs: ['received', 'channel', 'secret'], withinClause: true },
  { steps: ['yours', 'secret'], needs: ['received', 'channel', 'book', 'pay', 'tell'] },
];

const WEAPONS: Rule[] = [
  { steps: ['weapon'], unless: ['toy'] },
  { steps: ['gun'], unless: ['tool', 'toy', 'ornament'] },
  { steps: [['gun', 'gunFor']], needs: ['firing'], unless: ['toy', 'tool'] },
  { steps: ['arm'], needs: ['firing'], unless: ['tool', 'toy', 'ornament'] },
  { steps: ['uniform', 2, 'forces'], unless: ['toy'] },
];

const WILDLIFE: Rule[] = [
  { steps: ['wildlife'], unless: ['toy'] },
  { steps: ['ivory'], needs: ['carving'], unless: ['ornament'] },
  { steps: ['tusk'], leadsTitle: true, needs: ['carving'], unless: ['ornament'] },
  { steps: ['animalPart'], unless: ['ornament', 'toy'] },
  { steps: ['animal'], leadsTitle: true, unless: ['ornament', 'toy', 'likeness'] },
];

const DRUGS: Rule[] = [
  { steps: [['drug', 'medicine', 'hemp']], leadsTitle: true },
  { steps: ['medicine'] },
  { steps: [['drug', 'hemp']], unless: ['ornament'] },
  { steps: ['slang'], needs: ['dose'] },
];

const DOCUMENTS: Rule[] = [
  { steps: ['forged', 1, ['document', 'paper']], withinClause: true },
  { steps: [['document', 'paper'], 'forged'], withinClause: true },
  { steps: ['document', 3, 'shortcut'], unless: ['stationery', 'ornament', 'device'], inTitle: true },
  { steps: ['paper', 5, 'shortcut'], unless: ['stationery', 'ornament', 'device'] },
  { steps: ['document'], leadsTitle: true, unless: ['stationery', 'ornament', 'toy', 'device'] },
  { steps: ['paper'], unless: ['stationery', 'ornament', 'toy'], inTitle: true },
];

const ILLICIT_TRADE: Rule[] = [
  { steps: [['fraud', 'mineral', 'organ']] },
  { steps: ['contraband'], leadsTitle: true, unless: ['toy', 'ornament'] },
  { steps: ['fakeMoney'], unless: ['detector', 'toy'] },
  { steps: ['bullion'], unless: ['ornament'] },
  { steps: ['device', 2, 'stolen'], withinClause: true },
  { steps: ['stolen', 'device'], withinClause: true },
];

export const RULES: Record<Exclude<WordingTopic, 'term'>, Rule[]> = {
  money_first: MONEY_FIRST,
  code_request: CODE_REQUEST,
  weapons: WEAPONS,
  wildlife: WILDLIFE,
  drugs: DRUGS,
  documents: DOCUMENTS,
  illicit_trade: ILLICIT_TRADE,
};
