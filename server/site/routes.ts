import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import { withoutTrailingText } from '@marketplace/contract/references';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import type { Area } from '../http/area';
import { shopIdAt } from '../shops/handles';
import { aboutRoutes } from './aboutRoutes';
import { brandRoutes } from './brandRoutes';
import { comparablesPage } from './comparablesPage';
import { crawlerRoutes } from './crawlerRoutes';
import { guestCallsFor } from './guestCalls';
import { homePage } from './homePage';
import { listingPage } from './listingPage';
import { missingPage } from './missingPage';
import { isNotFound, readerOf, sendPage, wantsPage, type Reader, type SitePage } from './page';
import { redirectRoutes } from './redirects';
import { resultsPage } from './resultsPage';
import { scamPage } from './scamPage';
import { securityHeaders } from './securityHeaders';
import { shopPage } from './shopPage';

/** Addresses that only the app can draw. */
const APP_PAGES = ['/browse/*', '/item/:id/*', '/shop/:id/*', '/sign-in', '/my', '/my/*', '/staff', '/staff/*'];

// Their names hold a hash of their content.
const HASHED = /^assets[\\/]/;

type PageRequest = FastifyRequest<{ Params: { id: string }; Querystring: Record<string, unknown> }>;

function pageRoutes(site: FastifyInstance, ctx: Context): void {
  const serve = (url: string, draw: (reader: Reader, request: PageRequest) => Promise<SitePage>) =>
    site.get(url, async (request: PageRequest, reply) => {
      const reader = readerOf(ctx, request);
      const page = await draw(reader, request).catch((error: unknown) => {
        if (isNotFound(error)) return missingPage(reader);
        throw error;
      });
      return sendPage(ctx, reply, page);
    });

  serve('/', reader => homePage(ctx, reader));
  serve('/browse', (reader, request) => resultsPage(ctx, reader, guestCallsFor(request), request.query));
  serve('/browse/:id', async (reader, request) => {
    const category = found(CATEGORY_IDS.find(id => id === request.params.id));
    return resultsPage(ctx, reader, guestCallsFor(request), request.query, category);
  });
  serve('/item/:id', (reader, { params }) =>
    listingPage(ctx, reader, params.id).catch((failure: unknown) => scamPage(ctx, reader, params.id, failure))
  );
  serve('/item/:id/prices', (reader, { params }) => comparablesPage(ctx, reader, params.id));
  serve('/shop/:id', (reader, { params, query }) => shopPage(ctx, reader, params.id, query));
  serve('/s/:id', async (reader, { params, query }) => shopPage(ctx, reader, await shopIdAt(ctx, params.id), query));
  for (const url of APP_PAGES) serve(url, async () => ({}));
}

async function fileRoutes(files: FastifyInstance, ctx: Context): Promise<void> {
  const { webFolder } = ctx.settings;
  // Every address that nothing else serves ends here, so a browser's wrong turn gets a page rather than the API's error.
  files.addHook('onRequest', async (request, reply) => {
    const { '*': name } = request.params as { '*': string };
    if (wantsPage(request) && !path.extname(name)) return sendPage(ctx, reply, missingPage(readerOf(ctx, request)));
  });
  await files.register(fastifyStatic, {
    root: webFolder,
    decorateReply: false,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader('cache-control', HASHED.test(path.relative(webFolder, file)) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
}

export const siteArea: Area = {
  async routes(route, app, ctx) {
    redirectRoutes(route);
    app.addHook('onRequest', (_request, reply, done) => {
      reply.header('x-content-type-options', 'nosniff');
      done();
    });
    // In a scope of its own: the API's replies would pay for a kilobyte of headers that only a page can use.
    await app.register(async site => {
      site.addHook('onRoute', options => void (options.schema = { ...options.schema, hide: true }));
      await site.register(helmet, securityHeaders(ctx.settings));
      site.addHook('onRequest', async ({ url }, reply) => {
        const meant = withoutTrailingText(url);
        if (meant !== url) return reply.redirect(meant, 301);
      });
      pageRoutes(site, ctx);
      aboutRoutes(site, ctx);
      brandRoutes(site, ctx);
      crawlerRoutes(site, ctx);
      await site.register(files => fileRoutes(files, ctx));
    });
  },
};
