import type { ListingCard } from '@marketplace/contract/api/listings';
import { CONDITIONS } from '@marketplace/contract/catalogue/conditions';
import { leadingAttributesText } from '@marketplace/contract/catalogue/wording';
import { placeParts } from '@marketplace/contract/cities';
import { LIMITS } from '@marketplace/contract/limits';
import { isHidden } from '@marketplace/contract/listings/hiding';
import { listingPath, photoPath, shopPath } from '@marketplace/contract/references';
import { markup, type Markup } from '@marketplace/contract/site/markup';
import { withQuotesAttached } from '@marketplace/contract/text';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiCheckDecagram, mdiStorefrontOutline } from '@mdi/js';
import type { Reader } from './page';
import { icon, wordedPrice, type PageText } from './parts';

export const FIRST_PAGE = { limit: LIMITS.pageDefault };

// What a phone shows without scrolling. The other photos wait to be reached.
const FIRST_PHOTOS = { grid: 2, strip: 3 };

export const wantedBy = ({ hidden }: Reader, cards: ListingCard[]): ListingCard[] => cards.filter(card => !isHidden(hidden, card));

export const heading = (title: string | Markup, action?: Markup) => markup`<div class="heading"><h2>${title}</h2>${action}</div>`;

function foldAfter({ shopId, moreFromShop: count }: ListingCard, { language }: PageText): Markup | undefined {
  if (!count) return undefined;
  return markup`<a class="card fold" href="${shopPath(shopId)}">${icon(mdiStorefrontOutline)}${translatorFor(language)('search.moreFromShop', { count })}</a>`;
}

function cardMarkup(card: ListingCard, pageText: PageText, isBrief: boolean, isFirst: boolean): Markup {
  const { language } = pageText;
  const price = wordedPrice(card, card.sold, pageText);
  const facts = [card.condition && CONDITIONS[card.condition][language], leadingAttributesText(card.category, card.attributes, language)]
    .filter(Boolean)
    .join(' · ');
  const [commune, city] = placeParts(card.city, card.commune);
  const more = markup`
    ${facts && markup`<small class="clamp">${facts}</small>`}
    <small class="place"><span>${commune}</span><span>${city}</span>${card.verified && icon(mdiCheckDecagram)}</small>`;
  return markup`
    <a class="card" href="${listingPath(card.id)}">
      <div class="photo${card.sold && ' faded'}" style="background:${card.photo.placeholder}">
        <img src="${photoPath(card.photo.key, 'thumb')}" alt="" ${isFirst ? markup`fetchpriority="high"` : markup`loading="lazy"`}>${price.tag}
      </div>
      <div class="words">
        <p><strong class="${price.ink}">${price.text}</strong>${price.old}${card.currency === 'USD' && price.converted && markup`<small>${price.converted}</small>`}</p>
        <span class="clamp">${withQuotesAttached(card.title)}</span>
        ${!isBrief && more}
      </div>
    </a>
    ${foldAfter(card, pageText)}`;
}

/** Cards in a grid, or in a strip that scrolls sideways. */
export function cardList(layout: keyof typeof FIRST_PHOTOS, cards: ListingCard[], pageText: PageText): Markup {
  if (cards.length === 0) return markup`<div class="empty"><h2>${translatorFor(pageText.language)('common.noItems')}</h2></div>`;
  return markup`<div class="${layout}">${cards.map((card, i) => cardMarkup(card, pageText, layout === 'strip', i < FIRST_PHOTOS[layout]))}</div>`;
}
