import { EventEmitter } from 'node:events';
import type { SocketEvent } from '@marketplace/contract/api/notices';
import type { Staleness } from '@marketplace/contract/changes';
import { sql } from 'drizzle-orm';
import { newId } from './columns';
import type { Database, Db } from './database';

/** How far a change goes, where that spares cached replies under its paths. */
export interface Reach {
  /** The search tokens that its listings had or have. No list that could not hold them changes. */
  tokens?: string[];
  /** No listing changes but this person's. */
  sellerId?: string;
}

export interface SignalTable {
  notice: { userId: string; event: SocketEvent };
  /** Sent by `announce`. */
  change: { stale: Staleness } & Reach;
  /** Words that no listing held before, or null if they are too many to send. */
  newWords: string[] | null;
  signedOut: { sessionId: string };
  /** Signals from other processes may have been missed. */
  gap: null;
}
export type Topic = keyof SignalTable;

export interface Signals {
  on<T extends Topic>(topic: T, hear: (detail: SignalTable[T]) => void): void;
  tellThisProcess<T extends Topic>(topic: T, detail: SignalTable[T]): void;
  /** PostgreSQL delivers them when `db`'s transaction commits. */
  tellOthers<T extends Topic>(db: Db, topic: T, details: SignalTable[T][]): Promise<void>;
}

const CHANNEL = 'marketplace';

export async function openSignals(database: Database): Promise<Signals> {
  const emitter = new EventEmitter();
  const thisProcess = newId();
  await database.listen?.(
    CHANNEL,
    payload => {
      const { from, topic, detail } = JSON.parse(payload) as { from: string; topic: Topic; detail: unknown };
      if (from !== thisProcess) emitter.emit(topic, detail);
    },
    () => emitter.emit('gap', null)
  );
  return {
    on: (topic, hear) => void emitter.on(topic, hear),
    tellThisProcess: (topic, detail) => void emitter.emit(topic, detail),
    async tellOthers(db, topic, details) {
      if (!database.listen) return;
      const calls = details.map(detail => sql`pg_notify(${CHANNEL}, ${JSON.stringify({ from: thisProcess, topic, detail })})`);
      await db.execute(sql`select ${sql.join(calls, sql`, `)}`);
    },
  };
}
