import { createHmac } from 'node:crypto';
import type { Staleness } from '@marketplace/contract/changes';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../db/database';
import type { Signals, SignalTable, Topic } from '../db/signals';
import type { FileStore } from '../gateways/fileStore';
import type { MobileMoneyGateways } from '../gateways/mobileMoney/gateway';
import type { SmsGateway } from '../gateways/sms';
import { holdAccount } from './accountHold';
import type { LastingKeys } from './lastingKeys';
import type { Owner } from './owner';

export interface Settings {
  demo: boolean;
  secret: string;
  /** Without a final slash. The demo has none, and answers with whatever address it was reached at. */
  publicUrl?: string;
  /** The website's build. */
  webFolder: string;
  /** Who signed the phone app. With these, Android and iOS let it open the site's links. */
  androidCertificates?: string[];
  appleTeamId?: string;
  /** With it, Orange Money's callbacks are served. */
  orangeCallbackPassword?: string;
  /** With it, a moderator who has no authenticator cannot moderate. */
  requiresSecondFactor?: boolean;
  owner?: Owner;
  /** The owner's own, in place of the built-in ones. */
  logoFile?: string;
  pagesFolder?: string;
}

/** Work that goes on after the request or job that began it. It ends with the process, so the database must already know of it. */
export interface Tasks {
  /** `work` gets a context outside any request or transaction, and a signal that the server is stopping. */
  start(name: string, work: (ctx: Context, stopping: AbortSignal) => Promise<void>): void;
  /** Signals the tasks, and waits for them. */
  stop(): Promise<void>;
}

/** All that a rule needs. Inside `transaction`, `db` is the transaction: the embedded database would deadlock on any other handle. */
export interface Context {
  db: Db;
  settings: Settings;
  lastingKeys: LastingKeys;
  signals: Signals;
  photoStore: FileStore;
  sms: SmsGateway;
  mobileMoney: MobileMoneyGateways;
  tasks: Tasks;
  log: FastifyBaseLogger;
  /** Present during a signed-in write. Each of its transactions first makes sure that this account exists, and keeps it so. */
  writerId?: string;
  /** Present during a request. Its transactions wait here, so that one caller's, stuck behind one lock, cannot take every connection. */
  callerQueue?: <T>(work: () => Promise<T>) => Promise<T>;
  /** Present during a signed-in write, whose reply says what it made stale. Called after each commit that announced a change. */
  onChange?: (stale: Staleness) => void;
  /** Present inside a transaction. */
  afterCommit?: (() => void)[];
}

/** Inside another transaction, the work joins it. */
export async function transaction<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  if (ctx.afterCommit) return work(ctx);
  const afterCommit: (() => void)[] = [];
  const run = () =>
    ctx.db.transaction(async db => {
      if (ctx.writerId) await holdAccount(db, ctx.writerId, 'key share');
      return work({ ...ctx, db, afterCommit });
    });
  const result = await (ctx.callerQueue ? ctx.callerQueue(run) : run());
  for (const step of afterCommit) step();
  return result;
}

export function onceCommitted(ctx: Context, step: () => void): void {
  if (ctx.afterCommit) ctx.afterCommit.push(step);
  else step();
}

/** Tells every process once the transaction has committed, and this one before its reply goes out. */
export async function signal<T extends Topic>(ctx: Context, topic: T, ...details: SignalTable[T][]): Promise<void> {
  await ctx.signals.tellOthers(ctx.db, topic, details);
  onceCommitted(ctx, () => details.forEach(detail => ctx.signals.tellThisProcess(topic, detail)));
}

const hmac = (key: string, parts: string[]): string => createHmac('sha256', key).update(parts.join('\0')).digest('base64url');

/** For what signs people in, and for counts that last a day at most: a change of SECRET forgets them. */
export const keyedHash = ({ settings }: { settings: Pick<Settings, 'secret'> }, ...parts: string[]): string => hmac(settings.secret, parts);

/** For whatever is kept longer. Store the first, and look for both. */
export const lastingHashes = ({ lastingKeys: { current, former } }: Pick<Context, 'lastingKeys'>, ...parts: string[]): [string, string] => [
  hmac(current, parts),
  hmac(former, parts),
];
