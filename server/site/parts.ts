import type { Shop } from '@marketplace/contract/api/shops';
import type { Language } from '@marketplace/contract/language';
import { discountBadge, priceNow, type Offer } from '@marketplace/contract/listings/pricing';
import { convertedText, priceText, priceWithFrancs, type Currency } from '@marketplace/contract/money';
import { closedText } from '@marketplace/contract/shops/openingHours';
import { markup, type Markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiAccount, mdiCheckDecagram, mdiFlagOutline, mdiPhone, mdiShieldCheckOutline, mdiWhatsapp } from '@mdi/js';
import type { Context } from '../core/context';
import { readSetting } from '../db/storedSettings';

/** What a page needs to write a price or a label for its reader. */
export interface PageText {
  language: Language;
  cdfPerUsd?: number;
}

export const pageTextFor = async (ctx: Context, { language }: { language: Language }): Promise<PageText> => ({
  language,
  cdfPerUsd: await readSetting(ctx.db, 'cdfPerUsd'),
});

export const icon = (path: string, className?: string): Markup =>
  markup`<svg viewBox="0 0 24 24" aria-hidden="true"${className && markup` class="${className}"`}><path d="${path}"/></svg>`;

export const iconLink = (href: string, name: string, path: string): Markup =>
  markup`<a class="round" href="${href}" aria-label="${name}">${icon(path)}</a>`;

export const chip = (href: string, text: string, path?: string): Markup =>
  markup`<a class="chip" href="${href}"><span>${path && icon(path)}${text}</span></a>`;

export const fact = (path: string, text: string, className = ''): Markup => markup`<p class="fact ${className}">${icon(path)}${text}</p>`;

export function wordedPrice(offer: Offer & { currency: Currency }, isSold: boolean | undefined, { language, cdfPerUsd }: PageText) {
  const { priceMinor, discount } = priceNow(offer);
  const deal = discount && !isSold ? discount : undefined;
  return {
    text: priceText(priceMinor, offer.currency, language),
    withFrancs: priceWithFrancs(priceMinor, offer.currency, cdfPerUsd, language),
    ink: isSold ? 'muted' : deal ? 'deal' : '',
    old: deal && markup`<s>${priceText(deal.oldPriceMinor, offer.currency, language)}</s>`,
    tag: isSold
      ? markup`<b class="tag">${translatorFor(language)('listings.sold')}</b>`
      : deal && markup`<b class="tag hot">${discountBadge(deal.percent)}</b>`,
    converted: cdfPerUsd ? convertedText(priceMinor, offer.currency, cdfPerUsd, language) : '',
  };
}

export const avatar = ({ avatarUrl }: Shop): Markup =>
  markup`<span class="avatar">${avatarUrl ? markup`<img src="${avatarUrl}" alt="" loading="lazy">` : icon(mdiAccount)}</span>`;

export const shopBadges = ({ verified, sample }: Shop, language: Language): Markup | false =>
  (verified || sample) &&
  markup`<p class="pills">
    ${verified && markup`<b class="pill info">${icon(mdiCheckDecagram)}${translatorFor(language)('listings.verified')}</b>`}
    ${sample && markup`<b class="pill">${translatorFor(language)('shops.page.sample')}</b>`}
  </p>`;

const safetyLine = (language: Language): Markup =>
  markup`<p class="safety">${icon(mdiShieldCheckOutline)}${translatorFor(language)('contact.safety')}</p>`;

/** `page` is the item's or the shop's path. The links are redirects, so that no number is in the page. */
export function contactBar(page: string, shop: Shop, language: Language): Markup | false {
  const { hasCallPhone, hasWhatsappPhone } = shop;
  if (!hasCallPhone && !hasWhatsappPhone) return false;
  const closed = closedText(shop, Date.now(), language);
  const links = markup`<div class="buttons">
    ${hasCallPhone && markup`<a class="button${Boolean(closed) && hasWhatsappPhone && ' tonal'}" rel="nofollow" href="${page}/call">${icon(mdiPhone)}${translatorFor(language)('contact.call')}</a>`}
    ${hasWhatsappPhone && markup`<a class="button green" rel="nofollow" href="${page}/whatsapp">${icon(mdiWhatsapp)}${translatorFor(language)('contact.whatsapp')}</a>`}
  </div>`;
  if (!closed) return markup`<div class="reach">${safetyLine(language)}${links}</div>`;
  return markup`<div class="reach shut"><div><b>${closed}</b>${safetyLine(language)}</div>${links}</div>`;
}

export const reportLink = (href: string, text: string): Markup =>
  markup`<a class="button report" rel="nofollow" href="${href}">${icon(mdiFlagOutline)}${text}</a>`;
