import { meaningOf } from './hooks/notices/noticeTable';
import { loadDeferredWords, switchLanguage } from './locales';
import { chosenLanguage } from './repositories/preferences';
import { sharedServices, type AppServices } from './services/appServices';
import { whenWoken } from './services/notices/systemNotifications';

/** What the closed app does when the system wakes it: it shows unread notices. */
export function defineBackgroundTask(services: () => AppServices = sharedServices): void {
  whenWoken(async () => {
    const { api, session, push } = services();
    if (!session.store.getState().user) await session.restore();
    await switchLanguage(await chosenLanguage.read());
    await loadDeferredWords();
    await push.notifyUnread(async () => {
      // A notice without its franc figure is better than none.
      const rate = await api.call('GET /exchange-rate').catch(() => undefined);
      return event => meaningOf(event, rate?.cdfPerUsd);
    });
  });
}
