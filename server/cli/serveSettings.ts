import cluster from 'node:cluster';
import { access, constants, mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { searchEndpoints } from '@marketplace/contract/api/search';
import { OPERATORS } from '@marketplace/contract/orders/payMethods';
import { z } from 'zod';
import { withConnection } from '../db/postgres';
import { SetupError } from '../db/setupError';
import { kannelObjection } from '../gateways/kannel';
import { readBucketSettings, refuseUnfinishedCopy, tryBucket } from './bucketSettings';
import { isSandbox, readMobileMoneySettings } from './mobileMoneySettings';
import { isSecure, list } from './settingFields';
import { count, logLevel, port, readSettings } from './settings';
import { SITE_SETTINGS, tryLogo, tryPages } from './siteSettings';

// Each process may open 11 connections, and PostgreSQL allows 100 unless told otherwise.
const MOST_WORKERS_BY_DEFAULT = 8;

const publicUrl = z
  .url({ protocol: /^https?$/ })
  .transform(text => new URL(text))
  .refine(url => url.href === `${url.origin}/`)
  .refine(isSecure)
  .transform(url => url.origin);

export const SERVE_SETTINGS = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a PostgreSQL address, such as postgres://user:password@localhost/marketplace'),
  PUBLIC_URL: publicUrl.describe('the https:// address that people open, with no path'),
  SECRET: z.string().min(32).describe('32 or more random characters, such as "openssl rand -hex 32" prints'),
  MEDIA_DIR: z
    .string()
    .transform(folder => path.resolve(folder))
    .optional()
    .describe('the folder for photos'),
  CDF_PER_USD: z.coerce
    .number()
    .pipe(searchEndpoints['GET /exchange-rate'].reply.shape.cdfPerUsd)
    .describe('the first exchange rate, in francs to the dollar, such as 2850'),
  KANNEL_URL: z
    .url({ protocol: /^https?$/ })
    .refine(text => !text.includes('@'))
    .describe("the address of Kannel's sendsms, such as http://127.0.0.1:13013/cgi-bin/sendsms"),
  KANNEL_USER: z.string().describe("the username of Kannel's sendsms-user"),
  KANNEL_PASSWORD: z.string().describe("the password of Kannel's sendsms-user"),
  SMS_CALLING_CODES: list
    .transform(codes => codes.map(code => code.replace(/^(\+|00)/, '')))
    .pipe(z.array(z.string().regex(/^[1-9]\d{0,2}$/)).min(1))
    .default(['243'])
    .describe('the calling codes that texts may go to, such as 243,242'),
  SMS_PER_DAY: count.default(2000).describe('the most texts to send in 24 hours'),
  ORDER_SMS_PER_DAY: z.coerce
    .number()
    .int()
    .min(0)
    .default(500)
    .describe('the most texts about unseen orders to send in 24 hours, or 0 for none'),
  TRUSTED_PROXIES: list
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine(range => !range.endsWith('/0'))))
    .default([])
    .describe('the IP addresses or ranges of your proxies on other machines, such as 192.168.1.5,10.0.0.0/8'),
  ANDROID_CERTIFICATES: list
    .transform(prints => prints.map(print => print.toUpperCase()))
    .pipe(z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/)))
    .optional()
    .describe("the SHA-256 fingerprints of the Android app's signing certificates, as keytool prints them"),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/)
    .optional()
    .describe("the ten characters of the iOS app's team id"),
  ...SITE_SETTINGS,
  SECOND_FACTOR: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['optional', 'required']))
    .default('optional')
    .describe('optional or required'),
  METRICS_PORT: count.max(65_535).optional().describe('a port number for Prometheus, such as 9464'),
  METRICS_HOST: z.string().default('127.0.0.1').describe('the address on which to serve metrics'),
  HOST: z.string().default('127.0.0.1').describe('the address to listen on'),
  PORT: port,
  WORKERS: count
    .max(64)
    .default(Math.min(availableParallelism(), MOST_WORKERS_BY_DEFAULT))
    .describe('how many processes to run, from 1 to 64'),
  LOG_LEVEL: logLevel('info'),
};
export type ServeSettings = z.output<z.ZodObject<typeof SERVE_SETTINGS>> &
  Omit<ReturnType<typeof readMobileMoneySettings> & ReturnType<typeof readBucketSettings>, 'problems'>;

async function tryFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new SetupError(`MEDIA_DIR cannot be written to (${(error as Error).message})`);
  }
}

const KANNEL_PROBLEMS = {
  account: 'KANNEL_PASSWORD or KANNEL_USER is refused by Kannel: they must be those of its sendsms-user',
  path: "KANNEL_URL leads to a server with no such page: Kannel's is /cgi-bin/sendsms",
};

/** A gateway that is down is no reason to keep the site down: only signing in needs it. */
async function tryKannel({ KANNEL_URL: url, KANNEL_USER: username, KANNEL_PASSWORD: password }: Partial<ServeSettings>): Promise<void> {
  const objection = url && username && password && (await kannelObjection({ url, username, password }));
  if (objection) throw new SetupError(KANNEL_PROBLEMS[objection]);
}

/** Reads every setting and tries the database, the folder and the gateway, so that one message names all that is wrong. */
export async function checkServeSettings(env: NodeJS.ProcessEnv): Promise<ServeSettings> {
  const { values, problems } = readSettings(SERVE_SETTINGS, env);
  const { problems: paymentProblems, ...mobileMoney } = readMobileMoneySettings(env);
  const { bucket, problems: bucketProblems } = readBucketSettings(env);
  if (!values.MEDIA_DIR && !bucket && !bucketProblems.length)
    problems.push('MEDIA_DIR is missing: the folder for photos, unless S3_URL is set');
  const sandboxes = OPERATORS.filter(operator => isSandbox(operator, mobileMoney.accounts));
  problems.push(
    ...bucketProblems,
    ...paymentProblems,
    ...sandboxes.map(
      operator => `${operator.toUpperCase()}_URL is a sandbox, whose play money would pay real orders: it is only for payment-test`
    )
  );
  const note = (error: Error) => void problems.push(error.message);
  if (values.DATABASE_URL) await withConnection(values.DATABASE_URL, client => client.query('select 1')).catch(note);
  // A worker that replaces another must start whatever has become of the disk and the gateway.
  if (cluster.isPrimary && bucket)
    await tryBucket(bucket)
      .then(() => refuseUnfinishedCopy(bucket))
      .catch(note);
  else if (cluster.isPrimary && values.MEDIA_DIR) await tryFolder(values.MEDIA_DIR).catch(note);
  if (cluster.isPrimary && values.SITE_LOGO) await tryLogo(values.SITE_LOGO).catch(note);
  if (cluster.isPrimary && values.PAGES_DIR) await tryPages(values.PAGES_DIR).catch(note);
  if (cluster.isPrimary) await tryKannel(values).catch(note);
  if (problems.length) throw new SetupError(['Cannot serve until these settings are put right:', ...problems].join('\n  '));
  return { ...values, ...mobileMoney, bucket } as ServeSettings;
}
