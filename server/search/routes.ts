import type { PageQuery } from '@marketplace/contract/api/fields';
import { queryTerms } from '@marketplace/contract/catalogue/query';
import { readTitle } from '@marketplace/contract/catalogue/titleReading';
import { found } from '../core/errors';
import type { Area } from '../http/area';
import { addressOf } from '../http/visitors';
import { cachedListing } from './cache/cachedListing';
import { ANY_LISTING, cachedLists, type Answer } from './cache/cachedLists';
import { hiddenIds } from './cache/hiddenIds';
import { completeQuery } from './completions';
import { emptySearchCounter, foundNothing } from './emptySearches';
import { exchangeRateOf, setExchangeRate } from './exchangeRate';
import { countFacets } from './facets';
import { clausesOf } from './filters';
import { keepWordLookups } from './indexing/wordLookups';
import { cityFirst, similarListings } from './lists';
import { searchIndexRebuild } from './rebuild';
import { searchListings } from './results';
import { searchLimiter } from './searchLimiter';
import { shopNamesRebuild, shopsByName } from './shopsByName';
import { shopCategories, shopListings } from './shopGoods';

export const searchArea: Area = {
  routes(route, _app, ctx) {
    const { db } = ctx;
    const rate = exchangeRateOf(ctx);
    const hiddenFrom = hiddenIds(ctx);
    const cached = cachedLists(ctx, hiddenFrom);
    const limited = searchLimiter();
    const countEmpty = emptySearchCounter(ctx);
    keepWordLookups(ctx);

    route('GET /listings/:id', cachedListing(ctx, hiddenFrom));

    async function cityPage(viewerId: string | null, query: PageQuery & { city?: string; discounted?: boolean }): Promise<Answer> {
      const body = await cityFirst(db, viewerId, query);
      const { city } = query;
      const isAllInCity = city && body.nextCursor && body.items.every(card => card.city === city);
      return { body, cards: body.items, dependencies: isAllInCity ? clausesOf({ city: [city] }) : ANY_LISTING };
    }
    route('GET /feed', cached('list', cityPage));
    route(
      'GET /deals',
      cached('list', (viewerId, query) => cityPage(viewerId, { ...query, discounted: true }))
    );

    route(
      'GET /search',
      cached('list', async (viewerId, query, asker) => {
        const { body, dependencies } = await limited(asker, query.q, async () => searchListings(db, viewerId, query, await rate()));
        const onSent: Answer['onSent'] = foundNothing(query, body) ? request => countEmpty(addressOf(request), query.q ?? '') : undefined;
        return { body, cards: body.items, dependencies, onSent };
      })
    );
    route(
      'GET /search/facets',
      cached('summary', async (viewerId, query, asker) => ({
        body: await limited(asker, query.q, async () => countFacets(db, viewerId, query, await rate())),
        dependencies: ANY_LISTING,
      }))
    );
    route(
      'GET /suggestions/search',
      cached('summary', async (viewerId, { q }, asker) => ({
        body: { items: await limited(asker, q, () => completeQuery(db, viewerId, q)) },
        dependencies: queryTerms(q, { unfinished: true }),
      }))
    );

    route('GET /suggestions/listing', async (_ctx, { query }) => readTitle(query.title));
    route('GET /search/shops', async (_ctx, { viewerId, query }) => ({
      items: await shopsByName(db, viewerId, query.q, query.limit),
      nextCursor: null,
    }));
    route('GET /listings/:id/similar', (_ctx, { viewerId, params, query }) => similarListings(ctx, viewerId, params.id, query));
    route('GET /shops/:id/listings', (_ctx, { viewerId, params, query }) => shopListings(ctx, viewerId, params.id, query));
    route('GET /shops/:id/categories', (_ctx, { viewerId, params }) => shopCategories(ctx, viewerId, params.id));

    route('GET /exchange-rate', async () => ({ cdfPerUsd: found(await rate()) }));
    route('PUT /moderation/exchange-rate', async (tx, { body }) => {
      await setExchangeRate(tx, body.cdfPerUsd);
      return body;
    });
  },
  backfills: [searchIndexRebuild, shopNamesRebuild],
};
