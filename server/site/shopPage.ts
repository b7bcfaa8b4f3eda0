import { byId } from '@marketplace/contract/api/fields';
import type { Shop } from '@marketplace/contract/api/shops';
import { placeText } from '@marketplace/contract/cities';
import { instantText } from '@marketplace/contract/formats';
import type { Language } from '@marketplace/contract/language';
import { shopPath } from '@marketplace/contract/references';
import { markup, type Markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiAccountMultipleOutline } from '@mdi/js';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { shopListings } from '../search/lists';
import { shopSeenBy } from '../shops/queries';
import { absence } from './absence';
import { cardList, FIRST_PAGE, heading } from './cardList';
import { frame } from './frame';
import { storeData } from './headTags';
import type { Reader, SitePage } from './page';
import { avatar, contactLinks, fact, reportLink, safetyLine, shopBadges, pageTextFor } from './parts';

/** The last block holds the place of Follow and Block, which need the app. */
function profile(shop: Shop, language: Language): Markup {
  const t = translatorFor(language);
  const links = contactLinks(shopPath(shop.id), shop, language);
  return markup`
    <aside class="panel profile">
      <div class="seller">
        ${avatar(shop)}
        <div>
          <h1>${shop.name}</h1>
          <p class="muted">${placeText(shop.city)}<br>${t('shops.page.joined', { date: instantText(shop.createdAt, 'month', language) })}</p>
          ${shopBadges(shop, language)}
        </div>
      </div>
      ${fact(mdiAccountMultipleOutline, t('shops.page.followers', { count: shop.followerCount }))}
      ${absence(shop, language)}
      ${links && markup`<div class="reach">${links}${safetyLine(language)}</div>`}
      <div class="awaited"></div>
    </aside>`;
}

export async function shopPage(ctx: Context, reader: Reader, typedId: string): Promise<SitePage> {
  const { language } = reader;
  const t = translatorFor(language);
  const { id } = found(byId.safeParse({ id: typedId }).data);
  const shop = await shopSeenBy(ctx, null, id);
  if (reader.hidden.includes(id)) return {};
  const [{ items }, pageText] = await Promise.all([shopListings(ctx, null, id, FIRST_PAGE), pageTextFor(ctx, reader)]);
  const path = shopPath(id);
  const content = markup`
    <div class="list split by-shop wide">
      ${profile(shop, language)}
      <div>${heading(t('shops.page.listings'))}${cardList('grid', items, pageText)}</div>
    </div>`;
  return {
    rendered: frame(language, { bar: reportLink(`${path}/report`, t('reports.button.shop')), content }),
    preview: {
      title: shop.name,
      description: [shop.verified && t('listings.verified'), placeText(shop.city), ...items.slice(0, 5).map(({ title }) => title)]
        .filter(Boolean)
        .join(' · '),
      path,
      photoKey: items[0]?.photo.key ?? shop.avatarUrl?.split('/')[2],
      structured: storeData(shop, reader),
    },
  };
}
