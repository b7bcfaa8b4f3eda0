import { byId } from '@marketplace/contract/api/fields';
import { API } from '@marketplace/contract/api/index';
import { shopPath } from '@marketplace/contract/references';
import { shopPlaceText } from '@marketplace/contract/shops/shopFacts';
import { markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { shopCategories, shopListings } from '../search/shopGoods';
import { shopSeenBy } from '../shops/queries';
import { absence } from './absence';
import { cardList, FIRST_PAGE } from './cardList';
import { frame } from './frame';
import { storeData } from './headTags';
import type { Reader, SitePage } from './page';
import { contactBar, reportLink, pageTextFor } from './parts';
import { aboutShop, shopFinder, shopHeader } from './shopParts';

const filters = API['GET /shops/:id/listings'].query.omit({ cursor: true, limit: true });

export async function shopPage(ctx: Context, reader: Reader, typedId: string, query: object): Promise<SitePage> {
  const { language } = reader;
  const t = translatorFor(language);
  const { id } = found(byId.safeParse({ id: typedId }).data);
  const shop = await shopSeenBy(ctx, null, id);
  if (reader.hidden.includes(id)) return {};
  const wanted = { ...filters.safeParse(query).data, ...FIRST_PAGE };
  const [{ items }, { items: counts }, pageText] = await Promise.all([
    shopListings(ctx, null, id, wanted),
    shopCategories(ctx, null, id),
    pageTextFor(ctx, reader),
  ]);
  const path = shopPath(id);
  const bar = contactBar(path, shop, language);
  const noMatch = markup`<div class="empty"><h2>${t('common.noChoice')}</h2><a class="button" href="?">${t('shops.page.showAll')}</a></div>`;
  const content = markup`
    <div class="list split by-shop wide">
      ${shopHeader(shop, bar, language)}
      <div>
        ${absence(shop, language)}${shopFinder(counts, wanted, language)}
        ${items.length === 0 && counts.length > 0 ? noMatch : cardList('grid', items, pageText)}
        <section id="about" class="panel"><h2>${t('shops.page.about')}</h2>${aboutShop(shop, language)}</section>
      </div>
    </div>`;
  return {
    rendered: frame(language, {
      bar: reportLink(`${path}/report`, t('reports.button.shop')),
      content,
      footer: bar,
      isFooterForPhones: true,
    }),
    preview: {
      title: shop.name,
      description: [
        shop.verified && t('listings.verified'),
        shopPlaceText(shop),
        shop.description,
        ...items.slice(0, 5).map(({ title }) => title),
      ]
        .filter(Boolean)
        .join(' · '),
      path,
      photoKey: items[0]?.photo.key ?? shop.avatarUrl?.split('/')[2],
      structured: storeData(shop, reader),
    },
  };
}
