import type { LedgerEntry } from '@marketplace/contract/api/transfers';
import { decimalText } from '@marketplace/contract/formats';
import { LOCALES, type Language } from '@marketplace/contract/language';
import { orderNumber } from '@marketplace/contract/orders/orderStates';
import { translatorFor } from '@marketplace/contract/translator';
import { stringify } from 'csv-stringify/sync';

const minuteOf = (instant: string | null) => instant?.slice(0, 16).replace('T', ' ');

/** A spreadsheet would drop the zeros of 0042, round a long reference, and read 3-4 as a date. */
const asText = (text: string | null) => (text && /^\d[\d\s.,:/%e+-]*$/i.test(text) ? `'${text}` : text);

export function ledgerCsv(entries: LedgerEntry[], language: Language): string {
  const t = translatorFor(language);
  // Looking a word up for each row would be most of the work.
  const [payees, states] = [t('ledgerFile.payee', { returnObjects: true }), t('ledgerFile.state', { returnObjects: true })];
  const cells = {
    collectedAt: entry => minuteOf(entry.collectedAt),
    operator: entry => entry.operator,
    id: entry => asText(entry.id),
    receipt: entry => asText(entry.receipt),
    order: entry => asText(orderNumber(entry.orderId)),
    shop: entry => asText(entry.shopName),
    buyer: entry => asText(entry.buyerName),
    amount: entry => decimalText((entry.amountMinor / 100).toFixed(2), language),
    currency: entry => entry.currency,
    payee: entry => payees[entry.payee],
    phone: entry => entry.phone,
    state: entry => states[entry.state],
    sentAt: entry => minuteOf(entry.sentAt),
    reference: entry => asText(entry.reference),
    recordedBy: entry => asText(entry.recordedBy),
    voided: entry => asText(entry.voidedReferences.join(' | ')),
  } satisfies Record<string, (entry: LedgerEntry) => string | null | undefined>;
  const columns = Object.keys(cells) as (keyof typeof cells)[];

  return stringify(
    [columns.map(name => t(`ledgerFile.column.${name}`)), ...entries.map(entry => columns.map(name => cells[name](entry)))],
    {
      bom: true,
      // Where the comma marks decimals, spreadsheets split at semicolons.
      delimiter: LOCALES[language].formats.decimalMark === ',' ? ';' : ',',
      record_delimiter: 'windows',
      quoted: true,
      escape_formulas: true,
    }
  );
}
