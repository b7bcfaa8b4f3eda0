import { CHANNELS } from '@marketplace/contract/contact/contactLinks';
import type { Markup } from '@marketplace/contract/site/markup';
import type { FastifyInstance, FastifyReply } from 'fastify';
import phoneApp from '../../contract/phoneApp.json';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { originOf } from '../http/routes';
import { sitemap, sitemapPart } from './sitemap';

const DISALLOWED_PATHS = [
  ...['item', 'shop'].flatMap(page => [...CHANNELS, 'report'].map(action => `/${page}/*/${action}`)),
  '/listings/*/contact',
  '/shops/*/contact',
  '/my/',
  '/staff/',
  '/sign-in',
];

const AN_HOUR = { 'cache-control': 'public, max-age=3600' };

const sendXml = (reply: FastifyReply, { text }: Markup) =>
  reply.type('application/xml').headers(AN_HOUR).send(`<?xml version="1.0" encoding="UTF-8"?>${text}`);

/** What search engines read, and what Android and iOS read before they let the phone app open this site's links. */
export function crawlerRoutes(site: FastifyInstance, ctx: Context): void {
  site.get('/robots.txt', (request, reply) => {
    const lines = ['User-agent: *', ...DISALLOWED_PATHS.map(path => `Disallow: ${path}`), `Sitemap: ${originOf(ctx, request)}/sitemap.xml`];
    return reply.headers(AN_HOUR).send(`${lines.join('\n')}\n`);
  });
  site.get('/sitemap.xml', async (request, reply) => sendXml(reply, await sitemap(ctx.db, originOf(ctx, request))));
  site.get<{ Params: { start: string } }>('/sitemap-:start.xml', async (request, reply) =>
    sendXml(reply, found(await sitemapPart(ctx.db, originOf(ctx, request), request.params.start)))
  );

  site.get('/.well-known/assetlinks.json', async () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: phoneApp.id, sha256_cert_fingerprints: found(ctx.settings.androidCertificates) },
    },
  ]);
  site.get('/.well-known/apple-app-site-association', async () => ({
    applinks: {
      details: [
        {
          appIDs: [`${found(ctx.settings.appleTeamId)}.${phoneApp.id}`],
          components: [
            ...CHANNELS.map(channel => ({ '/': `/*/${channel}`, exclude: true })),
            ...phoneApp.linkPaths.map(path => ({ '/': `${path}*` })),
          ],
        },
      ],
    },
  }));
}
