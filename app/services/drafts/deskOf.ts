import { languageOf } from '@marketplace/contract/language';
import i18next from 'i18next';
import type { AppServices } from '../appServices';
import { createDraftDesk, type DraftDesk } from './desk';

const desks = new WeakMap<AppServices, DraftDesk>();

/** The signed-in person's desk. It is no part of `AppServices` because it needs zod, which the first download leaves out. */
export function deskOf(services: AppServices): DraftDesk {
  const open = desks.get(services);
  if (open) return open;

  const desk = createDraftDesk(services.api, () => languageOf(i18next.language));
  desks.set(services, desk);
  const unsubscribe = services.session.store.subscribe((now, before) => {
    if (now.user?.id === before.user?.id) return;
    unsubscribe();
    desks.delete(services);
    desk.close();
  });
  return desk;
}
