import fastifyStatic from '@fastify/static';
import { LIMITS } from '@marketplace/contract/limits';
import type { FastifyRequest } from 'fastify';
import { DAY, spendAllowance } from '../http/allowances';
import type { Area } from '../http/area';
import { Refusal } from '../http/refusal';
import { photoFile, recordPhoto, writePhotoFiles, type StoredPhoto } from './photos';

const refuseMalformed = (): never => {
  throw new Refusal('malformed');
};

async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  const part = request.isMultipart() ? await request.file().catch(refuseMalformed) : undefined;
  if (part?.fieldname !== 'file') throw new Refusal('invalid', { fields: { file: 'required' } });
  const bytes = await part.toBuffer().catch(() => undefined);
  // The plugin gives the cut file without an error when the limit falls between two chunks.
  if (part.file.truncated) throw new Refusal('photo_too_many_bytes');
  return bytes ?? refuseMalformed();
}

export const mediaArea: Area = {
  async routes(route, app, { settings }) {
    await app.register(fastifyStatic, { root: settings.mediaFolder, serve: false });

    route(
      'POST /media',
      (ctx, { user }, photo: StoredPhoto) => recordPhoto(ctx, user.id, photo),
      async (ctx, { user, request }) => {
        await spendAllowance(ctx, `photos:${user.id}`, LIMITS.photosPerUserPerDay, DAY);
        return writePhotoFiles(ctx, await uploadedFile(request));
      }
    );

    route('GET /media/:key/:size', async (_ctx, { params, reply }) =>
      reply.status(200).sendFile(photoFile(params.key, params.size), { maxAge: '1y', immutable: true })
    );
  },
};
