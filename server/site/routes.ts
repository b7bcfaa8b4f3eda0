import fastifyStatic from '@fastify/static';
import type { Area } from '../http/area';

const APP_PAGES = ['/', '/item/:ref', '/shop/:id', '/browse*', '/sign-in*', '/my', '/my/*', '/staff', '/staff/*'];

export const siteArea: Area = {
  async routes(_route, app, { settings }) {
    await app.register(fastifyStatic, { root: settings.webFolder, decorateReply: false, index: false, preCompressed: true });
    for (const page of APP_PAGES)
      app.get(page, { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html', settings.webFolder));
  },
};
