import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../contexts/services';
import { showToast } from '../../contexts/toasts';
import { isCheapToRefetch } from '../../services/api/queries';
import { log } from '../../utils/log';
import { useUser } from '../accounts/useUser';
import { useGo } from '../useGo';
import { useOnline } from '../useOnline';
import { meaningOf } from './noticeTable';
import { NOTICES_PATH } from './useNotices';

/** While someone is signed in: holds the socket, refreshes what its events name, and shows pushes as toasts. */
export function useLiveUpdates(): void {
  const { api, socket, push, queryClient, refresh } = useServices();
  const go = useGo();
  const userId = useUser()?.id;
  const online = useOnline();
  const connectedFor = useRef<string>(undefined);

  useEffect(() => {
    if (!userId || !online) return;

    async function registerDevice() {
      const pushToken = await push.register();
      if (pushToken) await api.call('POST /devices', { body: { pushToken, platform: Platform.OS } });
    }

    return socket.connect(() => {
      // Events sent while the socket was down are gone.
      if (connectedFor.current === userId) void queryClient.invalidateQueries({ predicate: isCheapToRefetch });
      else Promise.all([registerDevice(), refresh([NOTICES_PATH])]).catch(log.warn);
      connectedFor.current = userId;
    });
  }, [userId, online, api, socket, push, queryClient, refresh]);

  useEffect(
    () =>
      socket.onEvent(event => void refresh(event.type === 'stale' ? event.paths : [NOTICES_PATH, ...(meaningOf(event)?.refreshes ?? [])])),
    [socket, refresh]
  );

  useEffect(
    () =>
      push.onMessage(event => {
        const meaning = meaningOf(event);
        if (!meaning) return;
        const { text, opens = ['Notices'] } = meaning;
        showToast({ text, actions: go.isAt(...opens) ? [] : [{ label: t('common.open'), onPress: () => go.to(...opens) }] });
      }),
    [push, go]
  );
}
