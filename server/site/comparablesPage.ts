import { byListingId } from '@marketplace/contract/api/fields';
import { markup } from '@marketplace/contract/site/markup';
import { LISTS } from '@marketplace/contract/site/serverPage';
import { translatorFor } from '@marketplace/contract/translator';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { listingSeenBy } from '../listings/listingViews';
import { pricedComparables } from '../prices/priceGuide';
import { cardList, wantedBy } from './cardList';
import { frame } from './frame';
import type { Reader, SitePage } from './page';
import { pageTextFor } from './parts';

export async function comparablesPage(ctx: Context, reader: Reader, typedRef: string): Promise<SitePage> {
  if (reader.lists === LISTS.none) return {};
  const { id } = found(byListingId.safeParse({ id: typedRef }).data);
  const priced = await pricedComparables(ctx.db, await listingSeenBy(ctx, null, id), id);
  const cards = wantedBy(
    reader,
    priced.map(({ card }) => card)
  );
  return {
    forGuests: !reader.lists,
    rendered: frame(reader.language, {
      bar: markup`<h1 class="title">${translatorFor(reader.language)('prices.comparables')}</h1>`,
      content: markup`<div class="list wide">${cardList('grid', cards, await pageTextFor(ctx, reader))}</div>`,
    }),
  };
}
