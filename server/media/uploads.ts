import type { FastifyRequest } from 'fastify';
import type { Context } from '../http/context';
import { Refusal } from '../http/refusal';
import { writePhotoFiles, type StoredPhoto } from './photos';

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

export const receivePhoto = async (ctx: Context, request: FastifyRequest): Promise<StoredPhoto> =>
  writePhotoFiles(ctx, await uploadedFile(request));
