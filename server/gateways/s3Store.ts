import http from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Client, S3Error, type BucketItem } from 'minio';
import { Outage } from '../db/outages';
import type { FileStore } from './fileStore';

export interface Bucket {
  /** The store's address, with the bucket's name as its path. */
  url: URL;
  accessKey: string;
  secretKey: string;
  region: string;
}

export const S3_TIMEOUT_MS = 15_000;
const LISTED_AT_ONCE = 1000;

function asOutage(cause: NodeJS.ErrnoException): never {
  throw new Outage(`The photo store failed (${cause.code ?? cause.message})`, { cause });
}

/** Photos in a bucket of an S3-compatible store. Only the server reads it, so that it still decides who sees a photo. */
export function s3Store({ url, ...credentials }: Bucket): FileStore {
  const useSSL = url.protocol === 'https:';
  // The client has no timeout of its own.
  const request = ((options: http.RequestOptions, onResponse: (response: http.IncomingMessage) => void) =>
    (useSSL ? https : http).request({ ...options, signal: AbortSignal.timeout(S3_TIMEOUT_MS) }, onResponse)) as typeof http.request;
  const client = new Client({ ...credentials, endPoint: url.hostname, port: Number(url.port), useSSL, transport: { request } });
  const bucket = url.pathname.replaceAll('/', '');

  return {
    write: (name, bytes) => client.putObject(bucket, name, bytes).then(() => undefined, asOutage),
    async read(name) {
      try {
        // Read whole, so that a slow phone holds no connection to the store.
        const bytes = await buffer(await client.getObject(bucket, name));
        return { length: bytes.length, body: Readable.from(bytes) };
      } catch (error) {
        return error instanceof S3Error && error.code === 'NoSuchKey' ? undefined : asOutage(error as Error);
      }
    },
    remove: name => client.removeObject(bucket, name).catch(asOutage),
    async *list() {
      const files = [];
      try {
        for await (const { name, size, lastModified } of client.listObjectsV2(bucket, '', true) as AsyncIterable<BucketItem>) {
          if (name?.split('/').length === 2 && lastModified) files.push({ name, length: size, writtenAt: lastModified });
          if (files.length === LISTED_AT_ONCE) yield files.splice(0);
        }
      } catch (error) {
        asOutage(error as Error);
      }
      yield files;
    },
  };
}
