import type { Area } from '../http/area';
import { alertJob } from './alertJob';
import { removeSearch, saveSearch, searchesOf, searchKeysRebuild } from './savedSearches';
import { alertSettingsOf, changeAlertSettings } from './settings';

export const alertsArea: Area = {
  routes(route) {
    route('POST /me/searches', (ctx, { user, body }) => saveSearch(ctx, user.id, body.query));
    route('GET /me/searches', (ctx, { user, query }) => searchesOf(ctx, user.id, query));
    route('DELETE /me/searches/:id', (ctx, { user, params }) => removeSearch(ctx, user.id, params.id));
    route('GET /me/alerts', (ctx, { user }) => alertSettingsOf(ctx, user.id));
    route('PATCH /me/alerts', (ctx, { user, body }) => changeAlertSettings(ctx, user.id, body));
  },
  jobs: [alertJob],
  backfills: [searchKeysRebuild],
};
