import type { Shop } from '@marketplace/contract/api/shops';
import { decimalText, instantText } from '@marketplace/contract/formats';
import type { Language } from '@marketplace/contract/language';
import { shopPath } from '@marketplace/contract/references';
import { markup, type Markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiStar } from '@mdi/js';
import { avatar, icon, shopBadges } from './parts';

export function sellerLine(shop: Shop, language: Language): Markup {
  const t = translatorFor(language);
  const average = decimalText(shop.ratingAvg.toFixed(1), language);
  const rating = markup`<p class="rating">${icon(mdiStar)}<b>${average}</b><span class="muted">(${t('shops.page.reviews', { count: shop.ratingCount })})</span></p>`;
  return markup`
    <a class="byline" href="${shopPath(shop.id)}">
      ${avatar(shop)}
      <div>
        <div><strong>${shop.name}</strong>${shop.ratingCount > 0 && rating}</div>
        <div>${shopBadges(shop, language)}<small>${t('shops.page.joined', { date: instantText(shop.createdAt, 'month', language) })}</small></div>
      </div>
    </a>`;
}
