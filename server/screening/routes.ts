import type { Area } from '../http/area';
import { closeWorker } from './photos/recogniser';
import { SCREENING_BACKFILLS } from './progress';
import { screenPending } from './screener';
import { addTerm, allTerms, removeTerm } from './terms';

export const screeningArea: Area = {
  routes(route, app) {
    route('GET /moderation/terms', async ctx => ({ items: await allTerms(ctx) }));
    route('POST /moderation/terms', (ctx, { body }) => addTerm(ctx, body));
    route('DELETE /moderation/terms/:id', (ctx, { params }) => removeTerm(ctx, params.id));
    app.addHook('onClose', closeWorker);
  },
  jobs: [{ name: 'screen pending listings', everySeconds: 60, alsoWhenStale: '/moderation/listings', run: screenPending }],
  backfills: SCREENING_BACKFILLS,
};
