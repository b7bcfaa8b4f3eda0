import { languageOf } from '@marketplace/contract/language';
import i18next from 'i18next';
import type { AppServices } from '../appServices';
import type { Session } from '../session/session';
import { createDraftDesk, type DraftDesk } from './desk';

const desks = new WeakMap<Session, DraftDesk>();

/** The signed-in person's desk. It is no part of `AppServices` because it needs zod, which the first download leaves out. */
export function deskOf({ api, session }: AppServices): DraftDesk {
  const open = desks.get(session);
  if (open) return open;

  const desk = createDraftDesk(api, () => languageOf(i18next.language));
  desks.set(session, desk);
  const unsubscribe = session.store.subscribe((now, before) => {
    if (now.user?.id === before.user?.id) return;
    unsubscribe();
    desks.delete(session);
    desk.close();
  });
  return desk;
}
