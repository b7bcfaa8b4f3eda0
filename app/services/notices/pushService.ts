import type { Call } from '@marketplace/contract/api/index';
import type { Notice, NoticeEvent } from '@marketplace/contract/api/notices';
import { focusManager } from '@tanstack/react-query';
import type { NoticeWords } from '../../domain/notices/systemNotifications';
import { localPushToken, shownNoticeIds } from '../../repositories/notices';
import { createQueue } from '../../utils/createQueue';
import { log } from '../../utils/log';
import { randomKey } from '../../utils/randomKey';
import type { Session } from '../accounts/session';
import type { ApiClient } from '../api/client';
import type { Transport } from '../api/transport';
import type { EventSocket } from './socket';
import { systemNotifications } from './systemNotifications';

// Several times the page of notices that is fetched.
const IDS_REMEMBERED = 100;

/** After these, a person waits for somebody's answer. */
const AWAITS_NEWS: Call[] = ['POST /orders', 'POST /listings/:id/submit', 'POST /services', 'POST /service-requests'];

type WordsOf = (event: NoticeEvent) => NoticeWords | undefined;

export interface PushService {
  /** The token to give the server, or null where pushes are refused. */
  register(): Promise<string | null>;
  /** Each of the three listens until the function that it returns is called. */
  onMessage(callback: (event: NoticeEvent) => void): () => void;
  onTap(callback: (event: NoticeEvent) => void): () => void;
  /** Shows as notifications the notices that come while another app is in front. */
  notifyWhenAway(wordsOf: WordsOf): () => void;
  /** Fetches the unread notices, and shows those that this device has not. `loadWords` runs only if there are some. */
  notifyUnread(loadWords: () => Promise<WordsOf>): Promise<void>;
  /** Starts or stops waking the closed app. Stopping also removes what is shown. */
  setSignedIn(isSignedIn: boolean): Promise<void>;
}

/** Asks for the permission when there is first something to hear about. */
export const askingToNotify =
  (transport: Transport): Transport =>
  async (call, input, token) => {
    const reply = await transport(call, input, token);
    if (AWAITS_NEWS.includes(call)) systemNotifications().askPermission().catch(log.warn);
    return reply;
  };

/** Pushes with no provider: a made-up token, the socket's notices while the app runs, and a fetch whenever the system wakes it. */
export function createLocalPush(socket: EventSocket, api: ApiClient, session: Session): PushService {
  const system = systemNotifications();
  const inTurn = createQueue();
  const userId = () => session.store.getState().user?.id;

  /** With no words, the notice is only remembered as shown. */
  const showOnce = ({ id, event }: Pick<Notice, 'id' | 'event'>, words: NoticeWords | undefined, ownerId: string | undefined) =>
    inTurn(async () => {
      if (!(await system.isAllowed())) return;
      const shown = (await shownNoticeIds.read()) ?? [];
      if (shown.includes(id) || ownerId !== userId()) return;
      if (words) await system.show(id, event, words);
      await shownNoticeIds.write([id, ...shown].slice(0, IDS_REMEMBERED));
    });

  return {
    async register() {
      const token = (await localPushToken.read()) ?? `local-${randomKey()}`;
      await localPushToken.write(token);
      return token;
    },
    onMessage: callback => socket.onEvent(event => 'noticeId' in event && callback(event)),
    onTap: system.onTap,

    notifyWhenAway: wordsOf =>
      socket.onEvent(event => {
        if (!('noticeId' in event)) return;
        showOnce({ id: event.noticeId, event }, focusManager.isFocused() ? undefined : wordsOf(event), userId()).catch(log.warn);
      }),

    async notifyUnread(loadWords) {
      const ownerId = userId();
      if (!ownerId || !(await system.isAllowed())) return;
      // Most wakings find nothing new, and the newest notice is enough to tell.
      const [newest] = (await api.call('GET /me/notices', { query: { limit: 1 } })).items;
      if (!newest || newest.read) return;
      const [{ items }, wordsOf] = await Promise.all([api.call('GET /me/notices'), loadWords()]);
      for (const notice of items.filter(({ read }) => !read).reverse()) await showOnce(notice, wordsOf(notice.event), ownerId);
    },

    async setSignedIn(isSignedIn) {
      await Promise.all([system.setWaking(isSignedIn), isSignedIn || inTurn(system.clear)]);
    },
  };
}
