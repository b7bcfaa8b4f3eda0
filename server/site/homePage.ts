import { CATEGORY_PICTURES } from '@marketplace/contract/catalogue/pictures';
import { CATALOGUE, CATEGORY_IDS, type CategoryId } from '@marketplace/contract/catalogue/table';
import { findCity } from '@marketplace/contract/cities';
import { PRODUCT_NAME, type Language } from '@marketplace/contract/language';
import { categoryPath } from '@marketplace/contract/references';
import { markup } from '@marketplace/contract/site/markup';
import { LISTS } from '@marketplace/contract/site/serverPage';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiFire, mdiHeartOutline } from '@mdi/js';
import type { Context } from '../core/context';
import { cityFirst } from '../search/lists';
import { cardList, FIRST_PAGE, heading, wantedBy } from './cardList';
import { brandMark, frame, stackedBrand } from './frame';
import type { Reader, SitePage } from './page';
import { pageReply, rateReplies } from './pageReplies';
import { icon, iconLink, pageTextFor } from './parts';
import { searchBox } from './searchForms';

const DEALS_SHOWN = 10;
const SCREENFUL = 5;

const categoryTile = (id: CategoryId, language: Language) => markup`
  <a href="${categoryPath(id)}">
    <svg aria-hidden="true">${CATEGORY_PICTURES[id].map(([fill, path]) => markup`<path fill="${fill}" d="${path}"/>`)}</svg>
    ${CATALOGUE[id].label[language]}
  </a>`;

export async function homePage(ctx: Context, reader: Reader): Promise<SitePage> {
  const { language, lists } = reader;
  if (lists === LISTS.none) return {};
  const city = findCity(lists ?? '')?.id;
  const t = translatorFor(language);
  const [feed, discounted, pageText] = await Promise.all([
    cityFirst(ctx.db, null, { city, varied: true, ...FIRST_PAGE }),
    cityFirst(ctx.db, null, { city, varied: true, discounted: true, limit: DEALS_SHOWN }),
    pageTextFor(ctx, reader),
  ]);
  // The app puts a heading before the other cities' cards, which would push them down.
  const cards = wantedBy(reader, feed.items).filter(card => !city || card.city === city);
  const deals = wantedBy(reader, discounted.items);
  const listed = cards.reduce((sum, card) => sum + 1 + (card.moreFromShop ?? 0), 0);
  if (listed < (city ? SCREENFUL : Math.min(feed.items.length, SCREENFUL))) return {};

  const bar = markup`
    <h1 class="name">${brandMark}${stackedBrand}</h1>
    ${searchBox(language)}
    ${iconLink('/my/favourites', t('saved.title'), mdiHeartOutline)}`;
  const dealsHeading = heading(
    markup`${icon(mdiFire, 'deal')}${t('search.deals')}`,
    markup`<a href="/browse?discounted=true">${t('common.seeAll')}</a>`
  );
  const content = markup`
    <div class="list wide">
      <nav class="tiles" aria-label="${t('search.categories')}">${CATEGORY_IDS.map(id => categoryTile(id, language))}</nav>
      ${deals.length > 0 && markup`<section class="deals">${dealsHeading}${cardList('strip', deals, pageText)}</section>`}
      ${heading(t('search.forYou'))}
      ${cardList('grid', cards, pageText)}
    </div>`;
  return {
    forGuests: !lists,
    replies: [
      pageReply('GET /feed', { query: { city, varied: true } }, feed),
      pageReply('GET /deals', { query: { city, varied: true, limit: DEALS_SHOWN } }, discounted),
      ...rateReplies(pageText),
    ],
    rendered: frame(language, { tab: 'Home', bar, content }),
    preview: { title: PRODUCT_NAME, description: t('site.about'), path: '/' },
  };
}
