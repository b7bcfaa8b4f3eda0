import { z } from 'zod';
import { SetupError } from '../db/setupError';
import { S3_TIMEOUT_MS, s3Store, type Bucket } from '../gateways/s3Store';
import { readSettings } from './settings';

/** In the bucket while photos are being copied to it. */
export const UNFINISHED_FILE = 'copy-unfinished';
const PRIVACY_TEST_FILE = 'privacy-test';

const BUCKET_SETTINGS = {
  S3_URL: z
    .url({ protocol: /^https?$/ })
    .transform(text => new URL(text))
    .refine(url => /^\/[a-z\d][a-z\d.-]+[a-z\d]\/?$/.test(url.pathname) && !url.username)
    .describe("the store's address and its bucket, such as http://10.0.0.5:8333/photos"),
  S3_ACCESS_KEY: z.string().describe("the access key for S3_URL's bucket"),
  S3_SECRET_KEY: z.string().describe("the secret key for S3_URL's bucket"),
  S3_REGION: z.string().default('us-east-1').describe("the store's region"),
};

/** No bucket, and no problem, without S3_URL. */
export function readBucketSettings(env: NodeJS.ProcessEnv): { bucket?: Bucket; problems: string[] } {
  if (!env.S3_URL?.trim()) return { problems: [] };
  const { values, problems } = readSettings(BUCKET_SETTINGS, env);
  const bucket = { url: values.S3_URL, accessKey: values.S3_ACCESS_KEY, secretKey: values.S3_SECRET_KEY, region: values.S3_REGION };
  return problems.length ? { problems } : { bucket: bucket as Bucket, problems };
}

/** Rejects unless the bucket can be written to, and read only with its keys. */
export async function tryBucket(bucket: Bucket): Promise<void> {
  const store = s3Store(bucket);
  await store.write(PRIVACY_TEST_FILE, Buffer.from('test')).catch((error: Error) => {
    throw new SetupError(`S3_URL cannot be written to: check that its bucket exists, and the keys. ${error.message}`);
  });
  const address = `${bucket.url.href.replace(/\/$/, '')}/${PRIVACY_TEST_FILE}`;
  const { ok } = await fetch(address, { method: 'HEAD', signal: AbortSignal.timeout(S3_TIMEOUT_MS) });
  await store.remove(PRIVACY_TEST_FILE);
  if (ok) throw new SetupError("S3_URL's bucket can be read without a key, which would show private photos. Make it private.");
}

export async function refuseUnfinishedCopy(bucket: Bucket): Promise<void> {
  if (await s3Store(bucket).read(UNFINISHED_FILE))
    throw new SetupError('S3_URL holds only some of the photos: run the move-photos or restore command again, to its end.');
}
