import { Socket } from 'node:net';
import { LIMITS } from '@marketplace/contract/limits';
import { Client, type ClientConfig } from 'pg';
import type { Database } from './database';

const RELISTEN_MS = 1000;
const PING_MS = 2000;

const ignore = () => {};

/**
 * Listens until the function that it gives is called, through any number of lost connections. It also pings, since a database that
 * hangs closes nothing: `onSilence` hears when answers stop, and when they come again.
 */
export async function keepListening(
  config: ClientConfig,
  onSilence: (isSilent: boolean) => void,
  ...[channel, onPayload, onGap]: Parameters<Required<Database>['listen']>
): Promise<() => Promise<void>> {
  let client: Client;
  let next: NodeJS.Timeout | undefined;
  let stopped = false;

  function pingLater() {
    if (!stopped) next = setTimeout(() => client.query('select 1').then(pingLater, () => client.end()), PING_MS);
  }

  async function listen() {
    let isAnswering = true;
    const socket = new Socket().setTimeout(LIMITS.databaseSilenceSeconds * 1000, () => {
      isAnswering = false;
      socket.destroy();
      onSilence(true);
    });
    client = new Client({ ...config, stream: () => socket }).on('error', ignore);
    client.on('notification', ({ payload }) => payload && onPayload(payload));
    client.once('end', () => {
      clearTimeout(next);
      if (!stopped) next = setTimeout(() => listen().then(onGap, () => client.end()), RELISTEN_MS);
    });
    // Even a refusal, as when there are too many connections, shows that the database is not hanging.
    await client.connect().finally(() => isAnswering && onSilence(false));
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    pingLater();
  }
  await listen();

  return () => {
    stopped = true;
    clearTimeout(next);
    return client.end();
  };
}
