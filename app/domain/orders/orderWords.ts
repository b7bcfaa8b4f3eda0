import type { Cart, CartLine } from '@marketplace/contract/api/orders';
import { attributeOf } from '@marketplace/contract/catalogue/attributes';
import { CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import { sizeContext } from '@marketplace/contract/catalogue/wording';
import type { Language } from '@marketplace/contract/language';
import { CURRENCY_IDS, priceText } from '@marketplace/contract/money';
import { withoutWaiting } from '@marketplace/contract/orders/waitingLines';
import { t } from 'i18next';

/** A line keeps only its size's id, which names the same size in every category. */
export function sizeText({ size: sizeId, category }: Pick<CartLine, 'size' | 'category'>, language: Language): string | undefined {
  if (!sizeId) return undefined;
  const sizes = CATEGORY_IDS.map(category => attributeOf(category, 'sizes')).flatMap(one => (one?.type === 'choices' ? one.choices : []));
  const size = sizes.find(({ id }) => id === sizeId)?.label[language] ?? sizeId;
  return sizeId === 'one_size' ? size : t('orders.size', { size, context: sizeContext(category) });
}

/** Tells two sizes of one item apart, for a control's label. */
export const lineName = (line: Pick<CartLine, 'title' | 'size' | 'category'>, language: Language): string =>
  [line.title || t('listings.updatingName'), sizeText(line, language)].filter(Boolean).join(', ');

const LINES_NAMED = 3;

/** "Robe, Size M; Sac +2" */
export function lineNames(lines: Parameters<typeof lineName>[0][], language: Language): string {
  const names = lines.slice(0, LINES_NAMED).map(line => lineName(line, language));
  return names.join('; ') + (lines.length > LINES_NAMED ? ` +${lines.length - LINES_NAMED}` : '');
}

export const lineKey = (line: { listingId: string; size: string | null }): string => `${line.listingId} ${line.size}`;

/** "73 000 FC + 60 $": currencies are never added together. */
export const totalsText = (totals: Cart['totals'], language: Language): string =>
  CURRENCY_IDS.flatMap(currency => (totals[currency] ? priceText(totals[currency], currency, language) : [])).join(' + ');

/** Names the flagged lines, which may be out of sight. */
export function blockageText(cart: Cart, language: Language): string {
  const flagged = withoutWaiting(cart).groups.flatMap(({ lines }) => lines.filter(line => line.problem));
  return flagged.length ? t('orders.cart.blocked', { names: lineNames(flagged, language) }) : t('orders.cart.allWaiting');
}
