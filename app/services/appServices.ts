import type { StalePath } from '@marketplace/contract/stalePaths';
import type { QueryClient } from '@tanstack/react-query';
import { createQueryStorage, type QueryStorage } from '../repositories/queryCache';
import { log } from '../utils/log';
import { createSession, type Session } from './accounts/session';
import { createApiClient, type ApiClient } from './api/client';
import { createQueryClient, underPaths } from './api/queries';
import { followStaleness } from './api/staleness';
import { httpTransport, type Transport } from './api/transport';
import { createConnection, type Connection } from './network/connection';
import { askingToNotify, createLocalPush, type PushService } from './notices/pushService';
import { createEventSocket, type EventSocket } from './notices/socket';

export interface AppServices {
  api: ApiClient;
  connection: Connection;
  session: Session;
  queryClient: QueryClient;
  queryStorage: QueryStorage;
  socket: EventSocket;
  push: PushService;
  /** Refetches what a refusal or a reply has shown to be out of date. A write's own changes need no call. '/me' also reloads the signed-in user. */
  refresh(paths: readonly StalePath[]): Promise<void>;
}

export function createAppServices(transport: Transport = httpTransport): AppServices {
  const connection = createConnection(transport);
  const session = createSession(connection.transport);
  const queryClient = createQueryClient();
  const staleness = followStaleness(queryClient, () => reloadUser().catch(log.warn));
  const api = createApiClient(askingToNotify(staleness.watching(connection.transport)), session);

  const reloadUser = async (): Promise<void> => session.updateUser(await api.call('GET /me'));

  const socket = createEventSocket(async checked => {
    if (checked) await reloadUser();
    return session.accessToken();
  });
  socket.onEvent(event => event.type === 'stale' && staleness.onStale(event.paths));

  async function refresh(paths: readonly StalePath[]) {
    await Promise.all([paths.includes('/me') && reloadUser().catch(log.warn), queryClient.invalidateQueries(underPaths(paths))]);
  }

  return {
    api,
    connection,
    session,
    queryClient,
    queryStorage: createQueryStorage(),
    socket,
    push: createLocalPush(socket, api, session),
    refresh,
  };
}

let shared: AppServices | undefined;

/** The screens and the background task may run at once, and two sessions would each replace the other's refresh token. */
export const sharedServices = (): AppServices => (shared ??= createAppServices());
