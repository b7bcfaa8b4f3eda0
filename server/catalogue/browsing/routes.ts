import type { PageQuery } from '@marketplace/contract/api/fields';
import { queryTerms } from '@marketplace/contract/catalogue/query';
import { readTitle } from '@marketplace/contract/catalogue/titleReading';
import type { Area } from '../../http/area';
import { found } from '../../http/refusal';
import { completeQuery } from '../search/completions';
import { countFacets } from '../search/facets';
import { needsOf } from '../search/filters';
import { searchIndexRebuild } from '../search/rebuild';
import { searchListings } from '../search/results';
import { searchTurns } from '../search/searchTurns';
import { exchangeRateOf, setExchangeRate } from './exchangeRate';
import { cityFirst, shopListings, similarListings } from './lists';
import { ANY_LISTING, replyCache, type Answer } from './replyCache';

export const browsingArea: Area = {
  routes(route, _app, ctx) {
    const { db } = ctx;
    const rate = exchangeRateOf(ctx);
    const cached = replyCache(ctx);
    const inTurn = searchTurns();

    async function cityPage(viewerId: string | null, query: PageQuery & { city?: string; discounted?: boolean }): Promise<Answer> {
      const body = await cityFirst(db, viewerId, query);
      const { city } = query;
      const isAllInCity = city && body.nextCursor && body.items.every(card => card.city === city);
      return { body, cards: body.items, concern: isAllInCity ? needsOf({ city: [city] }) : ANY_LISTING };
    }
    route('GET /feed', cached('list', cityPage));
    route(
      'GET /deals',
      cached('list', (viewerId, query) => cityPage(viewerId, { ...query, discounted: true }))
    );

    route(
      'GET /search',
      cached('list', async (viewerId, query) => {
        const { body, concern } = await inTurn(query.q, async () => searchListings(db, viewerId, query, await rate()));
        return { body, cards: body.items, concern };
      })
    );
    route(
      'GET /search/facets',
      cached('summary', async (viewerId, query) => ({
        body: await inTurn(query.q, async () => countFacets(db, viewerId, query, await rate())),
        concern: ANY_LISTING,
      }))
    );
    route(
      'GET /suggestions/search',
      cached('summary', async (viewerId, { q }) => ({
        body: { items: await inTurn(q, () => completeQuery(db, viewerId, q)) },
        concern: queryTerms(q, { unfinished: true }),
      }))
    );

    route('GET /suggestions/listing', async (_ctx, { query }) => readTitle(query.title));
    route('GET /listings/:id/similar', (_ctx, { viewerId, params, query }) => similarListings(ctx, viewerId, params.id, query));
    route('GET /shops/:id/listings', (_ctx, { viewerId, params, query }) => shopListings(ctx, viewerId, params.id, query));

    route('GET /exchange-rate', async () => ({ cdfPerUsd: found(await rate()) }));
    route('PUT /moderation/exchange-rate', async (tx, { body }) => {
      await setExchangeRate(tx, body.cdfPerUsd);
      return body;
    });
  },
  backfills: [searchIndexRebuild],
};
