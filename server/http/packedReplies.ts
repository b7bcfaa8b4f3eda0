import { hash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

const COMPRESS_FROM_BYTES = 1024;

const COMPRESSORS = {
  br: (bytes: Buffer) => brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } }),
  gzip: (bytes: Buffer) => gzipSync(bytes),
};
type Encoding = keyof typeof COMPRESSORS;

// A weighted encoding ("br;q=0.5") is left to the compression plugin to negotiate.
const ACCEPTED = { br: /\bbr\s*(,|$)/, gzip: /\bgzip\s*(,|$)/ };

/** A JSON reply that will be sent many times, so is serialised, hashed and compressed only once. */
export interface PackedReply {
  bytes: Buffer;
  etag: string;
  compressed: Partial<Record<Encoding, Buffer>>;
}

/** Written by the route's own serialiser, which leaves out any field that its schema does not name. */
export function packReply(reply: FastifyReply, body: unknown): PackedReply {
  const bytes = Buffer.from(reply.serialize(body) as string);
  return { bytes, etag: `W/"${hash('sha1', bytes, 'base64')}"`, compressed: {} };
}

/** Sets the headers, and gives the bytes to send. */
export function unpackFor(reply: FastifyReply, { bytes, etag, compressed }: PackedReply): Buffer {
  const accepted = (bytes.length >= COMPRESS_FROM_BYTES && reply.request.headers['accept-encoding']) || '';
  const encoding = ACCEPTED.br.test(accepted) ? 'br' : ACCEPTED.gzip.test(accepted) ? 'gzip' : undefined;
  reply.header('content-type', 'application/json; charset=utf-8').header('etag', etag);
  if (!encoding) return bytes;
  reply.header('content-encoding', encoding).header('vary', 'accept-encoding');
  // Copied, since zlib's result is a slice that keeps a 16 KB block alive.
  return (compressed[encoding] ??= Buffer.from(COMPRESSORS[encoding](bytes)));
}
