import { readTitle } from '@marketplace/contract/catalogue/titleReading';
import { readSetting, writeSetting } from '../../db/storedSettings';
import type { Area } from '../../http/area';
import { signal, transaction } from '../../http/context';
import { found } from '../../http/refusal';
import { completeQuery } from '../search/completions';
import { countFacets } from '../search/facets';
import { searchListings } from '../search/results';
import { cityFirst, shopListings, similarListings } from './lists';

export const browsingArea: Area = {
  routes(route, _app, { db }) {
    const rate = () => readSetting(db, 'cdfPerUsd');

    route('GET /feed', (_ctx, { viewerId, query }) => cityFirst(db, viewerId, query));
    route('GET /deals', (_ctx, { viewerId, query }) => cityFirst(db, viewerId, { ...query, discounted: true }));
    route('GET /search', async (_ctx, { viewerId, query }) => searchListings(db, viewerId, query, await rate()));
    route('GET /search/facets', async (_ctx, { viewerId, query }) => countFacets(db, viewerId, query, await rate()));
    route('GET /suggestions/search', async (_ctx, { viewerId, query }) => ({ items: await completeQuery(db, viewerId, query.q) }));
    route('GET /suggestions/listing', async (_ctx, { query }) => readTitle(query.title));
    route('GET /listings/:id/similar', (ctx, { viewerId, params, query }) => similarListings(ctx, viewerId, params.id, query));
    route('GET /shops/:id/listings', (ctx, { viewerId, params, query }) => shopListings(ctx, viewerId, params.id, query));

    route('GET /exchange-rate', async () => ({ cdfPerUsd: found(await rate()) }));
    route('PUT /moderation/exchange-rate', (ctx, { body }) =>
      transaction(ctx, async tx => {
        await writeSetting(tx.db, 'cdfPerUsd', body.cdfPerUsd);
        await signal(tx, 'catalogue', null);
        return body;
      })
    );
  },
};
