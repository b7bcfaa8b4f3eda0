import { languageOf } from '@marketplace/contract/language';
import i18next from 'i18next';
import type { Session } from '../accounts/session';
import type { AppServices } from '../appServices';
import { createDraftSync, type DraftSync } from './draftSync';

const draftSyncs = new WeakMap<Session, DraftSync>();

/** The signed-in person's draft sync. It is not in `AppServices` because it needs zod, which the website's first download leaves out. */
export function draftSyncOf({ api, session }: AppServices): DraftSync {
  const open = draftSyncs.get(session);
  if (open) return open;

  const draftSync = createDraftSync(api, () => languageOf(i18next.language));
  draftSyncs.set(session, draftSync);
  const unsubscribe = session.store.subscribe((now, before) => {
    if (now.user?.id === before.user?.id) return;
    unsubscribe();
    draftSyncs.delete(session);
    draftSync.close();
  });
  return draftSync;
}
