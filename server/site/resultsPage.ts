import type { Reply } from '@marketplace/contract/api/index';
import type { Shop } from '@marketplace/contract/api/shops';
import { brandName } from '@marketplace/contract/catalogue/brands';
import { CATALOGUE, type CategoryId } from '@marketplace/contract/catalogue/table';
import { placeText } from '@marketplace/contract/cities';
import type { Language } from '@marketplace/contract/language';
import { isHidden } from '@marketplace/contract/listings/hiding';
import { shopPath } from '@marketplace/contract/references';
import { closestHeading } from '@marketplace/contract/search/closestHeading';
import { activeFilters } from '@marketplace/contract/search/filterGroups';
import { FILTERS } from '@marketplace/contract/search/filters';
import { listPath, listTitle } from '@marketplace/contract/search/listTitle';
import { changeFilters, readFilters, type FilterChanges, type Filters } from '@marketplace/contract/search/searchFilters';
import { narrowingOf, searchOf } from '@marketplace/contract/search/searchQuery';
import { markup, type Markup } from '@marketplace/contract/site/markup';
import { SHOPS_SHOWN } from '@marketplace/contract/site/pageLayout';
import { LATER_PAGE_MARK, LISTS } from '@marketplace/contract/site/serverPage';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiCheckDecagram, mdiClose, mdiMagnify, mdiStorefrontOutline, mdiTuneVariant } from '@mdi/js';
import type { Context } from '../core/context';
import { cardList, heading, wantedBy } from './cardList';
import { frame } from './frame';
import type { GuestCall } from './guestCalls';
import type { Preview } from './headTags';
import type { Reader, SitePage } from './page';
import { pageReply, rateReplies } from './pageReplies';
import { chip, icon, iconLink, pageTextFor, type PageText } from './parts';
import { filterForm, readForm, searchBox } from './searchForms';

type Found = Reply<'GET /search'>;
type PathWith = (changes: FilterChanges) => string;

const SHORTCUTS = FILTERS.filter(({ name }) => name === 'kind' || name === 'brand');

const shortcuts = (filters: Filters, pathWith: PathWith, language: Language): Markup[] =>
  SHORTCUTS.map(({ name, label, offered, word }) => {
    const chips = offered(filters).map(value => chip(pathWith({ [name]: value }), word(value, language, filters)));
    return markup`<nav class="chips line" aria-label="${label[language]}"><small>${label[language]}</small>${chips}</nav>`;
  });

const shopChip = ({ id, name, city, verified }: Shop) =>
  chip(shopPath(id), `${name} · ${placeText(city)}`, verified ? mdiCheckDecagram : mdiStorefrontOutline);

function closest(found: Found, pageText: PageText): Markup | false {
  const cards = found.items.filter(card => card.approximate);
  const { heading: title, hint } = closestHeading(translatorFor(pageText.language), found);
  return (
    cards.length > 0 && markup`${heading(title)}${hint && markup`<p class="hint muted">${hint}</p>`}${cardList('grid', cards, pageText)}`
  );
}

function previewOf(filters: Filters, { items: [first] }: Found, language: Language): Preview | undefined {
  const title = listTitle(filters, language);
  const isWholeCategory = filters.category && Object.keys(filters).length === 1;
  if (!title || !(isWholeCategory || (first && !first.approximate))) return undefined;
  const description = translatorFor(language)('site.aboutCategory', { category: title });
  return {
    title,
    description,
    path: listPath({ ...filters, brand: filters.brand && brandName(filters.brand) }),
    photoKey: first?.photo.key,
  };
}

/** Search, or with `category` that category's page. */
export async function resultsPage(
  ctx: Context,
  reader: Reader,
  call: GuestCall,
  query: Record<string, unknown>,
  category?: CategoryId
): Promise<SitePage> {
  if (reader.lists === LISTS.none) return {};
  const { language } = reader;
  const t = translatorFor(language);
  const form = readForm({ ...query, ...(category && { category }) });
  const typed = form.filters;
  const { q } = typed;
  const cursor = typeof query.cursor === 'string' && query.cursor;
  const search = searchOf(typed, typed.near);
  const [reply, named, counts, pageText] = await Promise.all([
    call('/search', { ...search, ...(cursor && { cursor }) }),
    q && !cursor ? call('/search/shops', { q, limit: SHOPS_SHOWN }) : undefined,
    // The app shows a category's cards only once it has these.
    category && !cursor ? call('/search/facets', narrowingOf(typed)) : undefined,
    pageTextFor(ctx, reader),
  ]);
  // A link to a later page may have been cut short.
  if (!reply) return cursor ? resultsPage(ctx, reader, call, { ...query, cursor: undefined }, category) : {};

  const found = { ...reply, items: wantedBy(reader, reply.items) };
  const exact = found.items.filter(card => !card.approximate);
  // A place or a price among the words is shown as a filter, while the box keeps what was typed.
  const filters = readFilters({ ...typed, ...found.spelled });
  const shops = named?.items.filter(shop => !isHidden(reader.hidden, shop));
  const fixed = category ? ['category'] : [];
  const pathOf = (params: FilterChanges) => listPath(params, Boolean(category));
  const pathWith: PathWith = changes => pathOf(changeFilters(filters, changes));
  const active = activeFilters(filters, language).filter(({ name }) => !fixed.includes(name));
  const fields = filterForm(pathOf({ category }), { ...form, filters }, fixed, language);
  const [cleared, clear] =
    active.length > 0 ? [{ category, q: filters.q }, t('search.filters.clear')] : [{ category }, t('search.restart')];
  const noMatch =
    q || active.length > 0
      ? markup`<div class="empty"><h2>${t('search.noMatch')}</h2><a class="button" href="${pathOf(cleared)}">${clear}</a></div>`
      : cardList('grid', [], pageText);

  const content = markup`
    <div class="list split by-filters wide" ${cursor && LATER_PAGE_MARK}>
      <aside class="shortcuts"><h2>${t('search.filters.title')}</h2>${fields}${category && shortcuts(filters, pathWith, language)}</aside>
      <div>
        ${q && markup`<div class="chips line named">${shops?.map(shopChip)}</div>`}
        <div class="chips active">${active.map(({ label, removal }) => chip(pathWith(removal), label, mdiClose))}</div>
        ${found.correctedTo && markup`<p class="note info">${t('search.corrected', { typed: q, used: found.correctedTo })}</p>`}
        ${exact.length > 0 && heading(t(q || filters.sort ? 'search.results' : 'site.latest'))}
        ${exact.length > 0 ? cardList('grid', exact, pageText) : !cursor && noMatch}
        ${closest(found, pageText)}
        ${found.nextCursor && markup`<a class="button next" rel="next" href="${pathOf({ ...typed, cursor: found.nextCursor })}">${t('site.nextPage')}</a>`}
      </div>
    </div>`;
  const bar = category
    ? markup`<h1 class="title">${listTitle(filters, language) ?? CATALOGUE[category].label[language]}</h1>${iconLink(listPath(filters, false), t('common.search'), mdiMagnify)}`
    : searchBox(language, typed);
  const underBar = markup`
    <details class="filters"${Object.keys(form.unread).length > 0 && ' open'}>
      <summary class="chip"><span>${icon(mdiTuneVariant)}${t('search.filters.title')}</span></summary>${fields}
    </details>`;
  return {
    forGuests: !reader.lists,
    replies: cursor
      ? undefined
      : [
          pageReply('GET /search', { query: search }, reply),
          ...(counts ? [pageReply('GET /search/facets', { query: narrowingOf(typed) }, counts)] : []),
          ...rateReplies(pageText),
        ],
    rendered: frame(language, { tab: category ? undefined : 'Search', bar, underBar, content }),
    preview: cursor ? undefined : previewOf(typed, found, language),
  };
}
