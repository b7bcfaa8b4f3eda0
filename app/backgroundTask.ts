import { meaningOf } from './hooks/notices/noticeTable';
import { loadDeferredWords, switchLanguage } from './locales';
import { chosenLanguage } from './repositories/preferences';
import { sharedServices, type AppServices } from './services/appServices';
import { whenWoken } from './services/notices/systemNotifications';

/** What the closed app does when the system wakes it: it shows unread notices. */
export function defineBackgroundTask(services: () => AppServices = sharedServices): void {
  whenWoken(async () => {
    const { session, push } = services();
    if (!session.store.getState().user) await session.restore();
    await switchLanguage(await chosenLanguage.read());
    await loadDeferredWords();
    await push.notifyUnread(meaningOf);
  });
}
