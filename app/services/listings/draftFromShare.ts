import { LIMITS } from '@marketplace/contract/limits';
import type { DraftForm } from '../../domain/listings/draftTypes';
import type { SharedPost } from '../../domain/listings/sharedPost';
import { createQueue } from '../../utils/createQueue';
import { log } from '../../utils/log';
import { importPhoto } from './draftPhotos';
import type { DraftSync } from './draftSync';
import { sharedPosts } from './sharedPosts';

/** What the seller should be told. */
export type ShareOutcome = 'setAside' | 'tooManyPhotos' | 'lostPhotos';

const inTurn = createQueue();

/** Photos and text shared one after the other make one listing. Anything that would mix two items starts another. */
const collides = (post: SharedPost, form: DraftForm | undefined) =>
  Boolean((post.photos.length > 0 && form?.photos.length) || (post.text && form?.description.trim()));

/** Each step is struck off the stored post as it is done, so that after a crash the rest follows into the same draft. */
async function fillDraft(post: SharedPost, draftSync: DraftSync, blank: DraftForm, tell: (outcome: ShareOutcome) => void) {
  const state = draftSync.store.getState;
  const formOf = (id: string) => state().drafts[id]?.form;
  const resumedId = post.draftId && formOf(post.draftId) ? post.draftId : undefined;
  if (!resumedId && collides(post, formOf(state().sellTabId))) {
    draftSync.clearSellTab();
    tell('setAside');
  }
  const draftId = resumedId ?? state().sellTabId;
  await draftSync.edit(draftId, blank, () => (post.text ? { description: post.text } : {}));

  let { lostPhotos } = post;
  for (const [index, name] of post.photos.entries()) {
    await sharedPosts.update({ ...post, draftId, lostPhotos, text: '', photos: post.photos.slice(index) });
    const form = formOf(draftId);
    // Deleted, or signed out, meanwhile.
    if (!form) return;
    if (form.photos.length >= LIMITS.photosPerListing) return tell('tooManyPhotos');
    const photo = await importPhoto(sharedPosts.photoUri(name)).catch(log.warn);
    if (photo) await draftSync.edit(draftId, blank, ({ photos }) => ({ photos: [...photos, photo].slice(0, LIMITS.photosPerListing) }));
    else lostPhotos = true;
  }
  if (lostPhotos) tell('lostPhotos');
}

/** Moves every waiting share into the Sell tab's draft. */
export const draftSharedPosts = (draftSync: DraftSync, blank: DraftForm, tell: (outcome: ShareOutcome) => void): Promise<void> =>
  inTurn(async () => {
    await draftSync.started;
    for (let post = await sharedPosts.next(); post; post = await sharedPosts.next()) {
      await fillDraft(post, draftSync, blank, tell);
      await sharedPosts.remove(post);
      draftSync.sendAll();
    }
  });
