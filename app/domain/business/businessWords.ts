import type { InvoiceSummary, LedgerPayment } from '@marketplace/contract/api/business';
import type { Service } from '@marketplace/contract/api/services';
import { EXPENSE_CATEGORIES } from '@marketplace/contract/business/bookkeeping';
import { pricesOf } from '@marketplace/contract/business/serviceRules';
import type { Language } from '@marketplace/contract/language';
import { francsText, priceText } from '@marketplace/contract/money';
import { plainNumberText } from '@marketplace/contract/text';
import { t } from 'i18next';

export function servicePriceText(service: Service, language: Language, cdfPerUsd?: number): string {
  const prices = pricesOf(service);
  if (!prices.length) return t('business.services.modes.quote');
  const lowest = Math.min(...prices);
  const price = priceText(lowest, service.currency, language);
  return joined(
    prices.length > 1 ? t('business.services.from', { price }) : price,
    francsText(lowest, service.currency, cdfPerUsd, language)
  );
}

export const standingOf = ({ cancelled, status, paidMinor }: InvoiceSummary) =>
  cancelled ? 'cancelled' : status === 'unpaid' && paidMinor > 0 ? 'partPaid' : status;

export const payerOf = ({ payerName, customerName }: LedgerPayment): string | null => payerName ?? customerName;

/** One that came through the API in other words is shown as it was written. */
export function expenseCategoryText(category: string): string {
  const known = EXPENSE_CATEGORIES.find(id => id === category);
  return known ? t(`business.expenses.categories.${known}`) : category;
}

export const joined = (...parts: (string | null | undefined | false)[]): string => parts.filter(Boolean).join(' · ');

/** Reads "12", "1 200" or "1.200". Null for an empty field, and NaN, which no schema takes, for anything else. */
export function readCount(typed: string): number | null {
  const text = plainNumberText(typed).trim();
  if (!text) return null;
  return /^(\d+|[1-9]\d{0,2}([ .,]\d{3})+)$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}
