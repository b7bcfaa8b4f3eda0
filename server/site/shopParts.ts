import type { Parsed, Reply } from '@marketplace/contract/api/index';
import type { Shop } from '@marketplace/contract/api/shops';
import type { Language } from '@marketplace/contract/language';
import { shopFacts, shopPlaceText } from '@marketplace/contract/shops/shopFacts';
import { isSearchable, shopSections } from '@marketplace/contract/shops/shopSections';
import { markup, type Markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiInformationOutline, mdiMagnify } from '@mdi/js';
import { avatar, fact, icon, shopBadges } from './parts';

export const aboutShop = (shop: Shop, language: Language): Markup => markup`
  <div class="about">
    ${shop.description && markup`<p class="prose">${shop.description}</p>`}
    ${shopFacts(shop, language).map(line => fact(line.icon, line.text))}
  </div>`;

/** The empty block holds the place of Follow, which needs the app. What follows it shows only on a desktop. */
export function shopHeader(shop: Shop, contactBar: Markup | false, language: Language): Markup {
  const t = translatorFor(language);
  return markup`
    <aside class="profile">
      <div class="seller">
        ${avatar(shop)}
        <div><h1>${shop.name}</h1><p class="muted">${shopPlaceText(shop)}</p>${shopBadges(shop, language)}</div>
      </div>
      ${shop.description && markup`<p class="clamp">${shop.description}</p>`}
      <div class="standing">
        <p class="muted">${t('shops.page.followers', { count: shop.followerCount })}</p>
        <a class="button" href="#about">${icon(mdiInformationOutline)}${t('shops.page.about')}</a>
        <div class="awaited"></div>
      </div>
      ${contactBar}${aboutShop(shop, language)}
    </aside>`;
}

export function shopFinder(
  counts: Reply<'GET /shops/:id/categories'>['items'],
  { q, category, kind }: Parsed<'GET /shops/:id/listings', 'query'>,
  language: Language
): Markup {
  const t = translatorFor(language);
  const label = t('shops.page.search');
  const search = markup`<form role="search">${icon(mdiMagnify)}<input name="q" value="${q ?? ''}" aria-label="${label}" placeholder="${label}"></form>`;
  const link = (text: Markup | string, filter: { category?: string; kind?: string }) =>
    markup`<a class="chip" href="?${String(new URLSearchParams({ ...filter, ...(q && { q }) }))}"${filter.category === category && filter.kind === kind && markup` aria-current="true"`}><span>${text}</span></a>`;
  const sections = shopSections(counts, language).map(section => link(markup`${section.label}<i>${section.count}</i>`, section.filter));
  const chips = markup`<div class="chips line">${link(t('shops.page.all'), {})}${sections}</div>`;
  return markup`<div class="finder">${(isSearchable(counts) || Boolean(q)) && search}${sections.length > 0 && chips}</div>`;
}
