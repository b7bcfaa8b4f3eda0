import type { Invoice, Issuer, LedgerPayment } from '@marketplace/contract/api/business';
import type { InvoiceLine } from '@marketplace/contract/business/bookkeeping';
import { findCity } from '@marketplace/contract/cities';
import type { Language } from '@marketplace/contract/language';
import { francsText, priceText, type Currency } from '@marketplace/contract/money';
import { orderNumber } from '@marketplace/contract/orders/orderStates';
import { phoneText } from '@marketplace/contract/phone';
import { markup } from '@marketplace/contract/site/markup';
import { t } from 'i18next';
import { joined, payerOf, standingOf } from '../../domain/business/businessWords';
import { PALETTES } from '../../utils/theme';
import { dateText } from '../../utils/time';

/** What an invoice and a receipt have in common, and so all that the template knows. */
export interface PrintableDocument {
  heading: string;
  number: string;
  details: string[];
  issuer: Issuer;
  party: { label: string; name: string | null };
  stamp: string;
  /** Across the top of a document that no longer counts. */
  annulment?: { mark: string; note: string | null };
  currency: Currency;
  lines: InvoiceLine[];
  /** False leaves out quantities and unit prices. */
  itemised: boolean;
  sums: { label: string; minor: number; strong?: boolean }[];
  footnote?: string;
}

export const invoiceDocument = (invoice: Invoice): PrintableDocument => ({
  heading: t('business.invoices.one'),
  number: invoice.number,
  details: [dateText(invoice.createdAt), invoice.orderId ? t('orders.number', { number: orderNumber(invoice.orderId) }) : ''],
  issuer: invoice.issuer,
  party: { label: t('business.invoices.customer'), name: invoice.customerName },
  stamp: t(`business.invoices.status.${standingOf(invoice)}`),
  annulment: invoice.cancelled ? { mark: t('business.invoices.status.cancelled'), note: invoice.cancelNote } : undefined,
  currency: invoice.currency,
  lines: invoice.lines,
  itemised: true,
  sums: [
    { label: t('business.invoices.total'), minor: invoice.totalMinor },
    { label: t('business.invoices.paid'), minor: invoice.paidMinor },
    { label: t('business.invoices.due'), minor: invoice.dueMinor, strong: true },
  ],
  footnote: t('business.invoices.commercial'),
});

export function receiptDocument(payment: LedgerPayment): PrintableDocument {
  const { invoiceNumber: number, amountMinor, balanceMinor } = payment;
  const purpose = joined(number && t('business.payments.forInvoice', { number }), payment.note);
  return {
    heading: t('business.payments.receipt'),
    number: payment.receiptNo,
    details: [dateText(payment.at)],
    issuer: payment.issuer,
    party: { label: t('business.payments.receivedFrom'), name: payerOf(payment) },
    stamp: t(`business.payments.methods.${payment.method}`),
    annulment: payment.voided ? { mark: t('business.payments.voided'), note: payment.voidNote } : undefined,
    currency: payment.currency,
    lines: [{ label: purpose || t('business.payments.payment'), qty: 1, unitMinor: amountMinor }],
    itemised: false,
    sums: [
      { label: t('business.payments.received'), minor: amountMinor, strong: true },
      ...(balanceMinor === null || payment.voided ? [] : [{ label: t('business.payments.balance'), minor: balanceMinor }]),
    ],
  };
}

const { text, muted, primary, border, danger } = PALETTES.light;

// Nothing depends on a background, which printers leave out by default.
const STYLE = markup`
  @page { size: A4; margin: 16mm }
  body { margin: 0; font: 10.5pt/1.4 system-ui, Roboto, Arial, sans-serif; color: ${text}; overflow-wrap: anywhere }
  h1, h2, p { margin: 0 }
  h1 { font-size: 20pt; color: ${primary} }
  h2 { font-size: 15pt; line-height: 1.25; margin: 4pt 0 2pt }
  header, .party { display: flex; justify-content: space-between; align-items: flex-start; gap: 24pt; margin-bottom: 20pt }
  .quiet { color: ${muted} }
  .figure { text-align: right; white-space: nowrap; flex: none }
  .stamp { border: 1pt solid; border-radius: 4pt; padding: 3pt 10pt; font-weight: 700; text-transform: uppercase; letter-spacing: .5pt }
  .annulment { border: 3pt solid ${danger}; padding: 8pt; margin-bottom: 20pt; text-align: center }
  .annulment h1 { color: ${danger}; text-transform: uppercase; letter-spacing: 2pt }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
  th, td { padding: 5pt 0; text-align: left; vertical-align: top }
  th + th, td + td { padding-left: 16pt }
  th { font-size: 9pt; color: ${muted}; border-bottom: 1.5pt solid ${text} }
  .lines td { border-bottom: .5pt solid ${border} }
  tr, footer { break-inside: avoid }
  .sums { width: auto; min-width: 45%; margin: 10pt 0 24pt auto }
  .sums td { padding-top: 3pt; padding-bottom: 3pt }
  .strong { font-size: 13pt; font-weight: 700 }
  td p { font-size: 8.5pt; font-weight: 400 }
  footer p { font-size: 8.5pt }
`;

/** The site's rate, and when this device last heard it. */
interface Rate {
  cdfPerUsd: number;
  at: number;
}

/** A whole page that loads nothing, so that it prints offline and under the website's content security policy. */
export function documentHtml(
  { issuer, party, itemised, annulment, ...printable }: PrintableDocument,
  language: Language,
  rate?: Rate
): string {
  const { currency } = printable;
  const quiet = (words?: string | null) => words && markup`<p class="quiet">${words}</p>`;
  const amount = (minor: number) =>
    markup`${priceText(minor, currency, language)}${quiet(francsText(minor, currency, rate?.cdfPerUsd, language))}`;
  const rateNote =
    currency === 'USD' && rate
      ? t('business.rateNote', { rate: priceText(Math.round(rate.cdfPerUsd * 100), 'CDF', language), date: dateText(rate.at) })
      : null;
  const figures = (tag: 'th' | 'td', ...cells: (string | number | ReturnType<typeof markup>)[]) =>
    cells.slice(itemised ? 0 : -1).map(cell => markup`<${tag} class="figure">${cell}</${tag}>`);
  const titles = figures('th', t('business.invoices.qty'), t('business.invoices.unitPrice'), t('business.amount'));
  const lines = printable.lines.map(
    ({ label, qty, unitMinor }) => markup`<tr><td>${label}</td>${figures('td', qty, amount(unitMinor), amount(qty * unitMinor))}</tr>`
  );
  const sums = printable.sums.map(
    ({ label, minor, strong }) => markup`<tr class="${strong && 'strong'}"><td>${label}</td><td class="figure">${amount(minor)}</td></tr>`
  );

  return markup`<!doctype html>
    <html lang="${language}">
    <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${printable.number}</title><style>${STYLE}</style></head>
    <body>
      ${annulment && markup`<div class="annulment"><h1>${annulment.mark}</h1><p>${annulment.note}</p></div>`}
      <header>
        <div><h2>${issuer.name}</h2>${quiet(findCity(issuer.city)?.name)}${quiet(issuer.phone && phoneText(issuer.phone))}</div>
        <div class="figure"><h1>${printable.heading}</h1><p><strong>${printable.number}</strong></p>${printable.details.map(quiet)}</div>
      </header>
      <div class="party">
        <div>${party.name && markup`${quiet(party.label)}<p><strong>${party.name}</strong></p>`}</div>
        <p class="stamp figure">${printable.stamp}</p>
      </div>
      <table class="lines"><thead><tr><th>${t('business.invoices.label')}</th>${titles}</tr></thead><tbody>${lines}</tbody></table>
      <footer><table class="sums">${sums}</table>${quiet(rateNote)}${quiet(printable.footnote)}</footer>
    </body>
    </html>`.text;
}
