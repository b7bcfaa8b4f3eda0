import type { QueryClient } from '@tanstack/react-query';
import { createQueryStorage, type QueryStorage } from '../repositories/queryCache';
import { log } from '../utils/log';
import { createSession, type Session } from './accounts/session';
import { createApiClient, type ApiClient } from './api/client';
import { createQueryClient, underPaths } from './api/queries';
import { httpTransport, type Transport } from './api/transport';
import { createLocalPush, type PushService } from './notices/pushService';
import { createEventSocket, type EventSocket } from './notices/socket';

export interface AppServices {
  api: ApiClient;
  session: Session;
  queryClient: QueryClient;
  queryStorage: QueryStorage;
  socket: EventSocket;
  push: PushService;
  /** Refetches what is held under these API paths. '/me' also reloads the signed-in user. */
  refresh(paths: readonly string[]): Promise<void>;
}

export function createAppServices(transport: Transport = httpTransport): AppServices {
  const session = createSession(transport);
  const api = createApiClient(transport, session);
  const queryClient = createQueryClient();

  const reloadUser = async () => session.updateUser(await api.call('GET /me'));

  const socket = createEventSocket(async checked => {
    if (checked) await reloadUser();
    return session.accessToken();
  });

  async function refresh(paths: readonly string[]) {
    await Promise.all([paths.includes('/me') && reloadUser().catch(log.warn), queryClient.invalidateQueries(underPaths(paths))]);
  }

  return { api, session, queryClient, queryStorage: createQueryStorage(), socket, push: createLocalPush(socket), refresh };
}
