import { DEFAULT_LANGUAGE, PRODUCT_NAME } from '@marketplace/contract/language';
import { LOGO_SIZES, logoPath } from '@marketplace/contract/site/brand';
import { PALETTES } from '@marketplace/contract/site/palette';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../core/context';
import { drawLogo } from '../media/logo';

const A_DAY = 'public, max-age=86400';

const MANIFEST = {
  name: PRODUCT_NAME,
  lang: DEFAULT_LANGUAGE,
  start_url: '/',
  display: 'standalone',
  background_color: PALETTES.light.background,
  theme_color: PALETTES.light.primary,
  icons: LOGO_SIZES.map(size => ({ src: logoPath(size), sizes: `${size}x${size}`, type: 'image/png' })),
};

/** Made here and not by the website's build, so that an owner's name and logo need no rebuild. */
export function brandRoutes(site: FastifyInstance, ctx: Context): void {
  site.get('/manifest.webmanifest', async (_request, reply) =>
    reply.type('application/manifest+json').header('cache-control', A_DAY).send(MANIFEST)
  );
  for (const size of LOGO_SIZES) {
    let picture: Buffer | undefined;
    site.get(logoPath(size), async (_request, reply) => {
      picture ??= await drawLogo(ctx, size);
      return reply.type('image/png').header('cache-control', A_DAY).send(picture);
    });
  }
}
