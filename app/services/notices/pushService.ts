import type { NoticeEvent } from '@marketplace/contract/api/notices';
import { deviceValue } from '../../repositories/storedValue';
import { randomKey } from '../../utils/randomKey';
import type { EventSocket } from './socket';

export interface PushService {
  /** The token to give the server, or null where pushes are refused. */
  register(): Promise<string | null>;
  /** Returns a function that stops listening. */
  onMessage(callback: (event: NoticeEvent) => void): () => void;
}

const localToken = deviceValue<string>('pushToken');

/** A stand-in for a push provider: a made-up token, and the socket's notices while the app is open. */
export const createLocalPush = (socket: EventSocket): PushService => ({
  async register() {
    const token = (await localToken.read()) ?? `local-${randomKey()}`;
    await localToken.write(token);
    return token;
  },
  onMessage: callback => socket.onEvent(event => 'noticeId' in event && callback(event)),
});
