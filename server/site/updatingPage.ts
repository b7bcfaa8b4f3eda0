import type { UpdatingListing } from '@marketplace/contract/listings/updating';
import { shopPath } from '@marketplace/contract/references';
import { markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiClockOutline } from '@mdi/js';
import { frame } from './frame';
import type { Reader, SitePage } from './page';
import { icon } from './parts';

/** What a listing's link opens while its edit awaits review. */
export function updatingPage({ language, hidden }: Reader, { shopId, shopName }: UpdatingListing): SitePage {
  if (hidden.includes(shopId)) return { status: 404 };
  const t = translatorFor(language);
  const content = markup`
    <div class="empty">
      <span class="avatar">${icon(mdiClockOutline)}</span>
      <h1>${t('listings.updating', { count: 1 })}</h1>
      <p>${t('listings.updatingHint', { count: 1 })}</p>
      <a class="button" href="${shopPath(shopId)}">${t('listings.visitShop', { name: shopName })}</a>
    </div>`;
  return { status: 404, forGuests: true, rendered: frame(language, { content }) };
}
