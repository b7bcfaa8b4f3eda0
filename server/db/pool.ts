import { Socket } from 'node:net';
import { LIMITS } from '@marketplace/contract/limits';
import { Pool, type PoolClient, type PoolConfig } from 'pg';
import { Outage } from './outages';

// A new connection must parse and plan every prepared statement again.
const IDLE_CONNECTION_MS = 600_000;

const ignore = () => {};

type OnConnection = (error: Error | undefined, client: PoolClient | undefined, release: () => void) => void;

/** A pool in which nothing waits for ever: not for a connection, and not for an answer. */
export class BoundedPool extends Pool {
  private readonly sockets = new Set<Socket>();
  private readonly borrowed = new Set<PoolClient>();
  private isSuspended = false;

  constructor(config: PoolConfig & { statement_timeout: number }) {
    super({ ...config, idleTimeoutMillis: IDLE_CONNECTION_MS });
    this.options.stream = () => this.newSocket();
    // A lost connection fails its own query, and the pool opens another when one is next needed.
    this.on('error', ignore);
    this.on('acquire', client => this.borrowed.add(client));
    this.on('release', (_error, client) => this.borrowed.delete(client));
    this.on('connect', client => this.watch(client, config.statement_timeout + LIMITS.databaseSilenceSeconds * 1000));
  }

  /** Suspending fails every query, whether it is under way, waiting or still to come. */
  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    if (isSuspended) this.sockets.forEach(socket => socket.destroy());
  }

  override connect(): Promise<PoolClient>;
  override connect(onConnection: OnConnection): void;
  override connect(onConnection?: OnConnection): Promise<PoolClient> | void {
    if (this.waitingCount < LIMITS.queriesWaiting) return onConnection ? super.connect(onConnection) : super.connect();
    const outage = new Outage('Too many queries are waiting for the database');
    return onConnection ? onConnection(outage, undefined, ignore) : Promise.reject(outage);
  }

  private newSocket(): Socket {
    const socket = new Socket().once('close', () => this.sockets.delete(socket));
    this.sockets.add(socket);
    // Put off to the next tick, because pg starts connecting this client later in the current one.
    if (this.isSuspended) process.nextTick(() => socket.destroy(new Outage('The database does not answer')));
    return socket;
  }

  private watch(client: PoolClient & { readyForQuery?: boolean }, longestSilenceMs: number): void {
    const socket = client.connection.stream as Socket;
    // A timeout on the socket is used because pg's query_timeout would return the connection to the pool with its transaction still open.
    socket.setTimeout(longestSilenceMs).on('timeout', () => client.readyForQuery || socket.destroy());
    client.on('error', error => {
      if (!this.borrowed.has(client)) return;
      // Drizzle never gives a connection back if its BEGIN fails, so each outage would shrink the pool for good.
      client.release(error);
      client.release = ignore;
    });
  }
}
