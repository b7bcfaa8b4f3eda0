import { EventEmitter } from 'node:events';
import type { SocketEvent } from '@marketplace/contract/api/notices';
import { sql } from 'drizzle-orm';
import { newId } from './columns';
import type { Database, Db } from './database';

export interface SignalTable {
  /** `to` is a user's id, or `moderators`. */
  socket: { to: string; event: SocketEvent };
  /** Something that public replies show has changed: one listing, which had or has these search tokens, or (null) anything. */
  catalogue: { tokens: string[] } | null;
  /** What this person may see has changed: a block or a report. */
  viewer: { userId: string };
  signedOut: { sessionId: string };
  /** Signals from other processes may have been missed. */
  gap: null;
}
export type Topic = keyof SignalTable;

export interface Signals {
  on<T extends Topic>(topic: T, hear: (detail: SignalTable[T]) => void): void;
  tellThisProcess<T extends Topic>(topic: T, detail: SignalTable[T]): void;
  /** PostgreSQL delivers it when `db`'s transaction commits. */
  tellOthers<T extends Topic>(db: Db, topic: T, detail: SignalTable[T]): Promise<void>;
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
    async tellOthers(db, topic, detail) {
      if (database.listen) await db.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ from: thisProcess, topic, detail })})`);
    },
  };
}
