import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { useServices } from '../../contexts/services';
import { showToast } from '../../contexts/toasts';
import { cachedRate } from '../../queries/exchangeRate';
import { refetchNotices, registerDevice } from '../../queries/notices';
import { isCheapToRefetch } from '../../services/api/queries';
import { log } from '../../utils/log';
import { useUser } from '../accounts/useUser';
import { useGo } from '../useGo';
import { useOnline } from '../useOnline';
import { meaningOf } from './noticeTable';

/** While someone is signed in: holds the socket and shows pushes as toasts or notifications. */
export function useLiveUpdates(): void {
  const services = useServices();
  const { socket, push, queryClient } = services;
  const go = useGo();
  const userId = useUser()?.id;
  const online = useOnline();
  const connectedFor = useRef<string>(undefined);

  useEffect(() => {
    if (!userId || !online) return;
    return socket.connect(() => {
      // Events sent while the socket was down are gone.
      if (connectedFor.current === userId) void queryClient.invalidateQueries({ predicate: isCheapToRefetch });
      else Promise.all([registerDevice(services), refetchNotices(services)]).catch(log.warn);
      connectedFor.current = userId;
    });
  }, [userId, online, services, socket, queryClient]);

  useEffect(
    () =>
      push.onMessage(event => {
        const meaning = meaningOf(event, cachedRate(services));
        if (!meaning) return;
        const { text, opens = ['Notices'], offer } = meaning;
        const steps = [{ label: t('common.open'), opens }, ...(offer ? [offer] : [])].filter(step => !go.isAt(...step.opens));
        showToast({ text, actions: steps.map(step => ({ label: step.label, onPress: () => go.to(...step.opens) })) });
      }),
    [push, go, services]
  );

  useEffect(() => push.notifyWhenAway(event => meaningOf(event, cachedRate(services))), [push, services]);
  useEffect(() => push.onTap(event => go.to(...(meaningOf(event)?.opens ?? ['Notices']))), [push, go]);
  useEffect(() => void push.setSignedIn(Boolean(userId)).catch(log.warn), [push, userId]);
}
