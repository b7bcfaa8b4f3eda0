import { languageOf } from '@marketplace/contract/language';
import { LIMITS } from '@marketplace/contract/limits';
import i18next from 'i18next';
import { STALL_BATCH } from '../../domain/listings/batchTypes';
import type { DraftForm } from '../../domain/listings/draftTypes';
import type { SharedPost } from '../../domain/listings/sharedPost';
import { createQueue } from '../../utils/createQueue';
import { log } from '../../utils/log';
import { importPhoto } from './draftPhotos';
import type { DraftSync } from './draftSync';
import { withEdit } from './edits';
import { postProposalFor } from './proposals';
import { sharedPosts } from './sharedPosts';

/** What the seller should be told. */
export type ShareOutcome = 'setAside' | 'tooManyPhotos' | 'lostPhotos' | 'batch';

const inTurn = createQueue();

/** Photos and text shared one after the other make one listing. Anything that would mix two items starts another. */
const collides = (post: SharedPost, form: DraftForm | undefined) =>
  Boolean((post.photos.length > 0 && form?.photos.length) || (post.text && form && `${form.title}${form.description}`.trim()));

const fieldsFrom = ({ text }: SharedPost, form: DraftForm) => postProposalFor(form, text, languageOf(i18next.language))?.edit ?? {};

/** More photos than a listing takes are several items, which their caption describes alike. */
async function fillBatch(post: SharedPost, draftSync: DraftSync, blank: DraftForm, tell: (outcome: ShareOutcome) => void) {
  const photos = post.photos.map(name => ({ id: name, uri: sharedPosts.photoUri(name) }));
  await draftSync.intake.add(STALL_BATCH, photos, withEdit(blank, fieldsFrom(post, blank)));
  tell('batch');
  if (post.lostPhotos) tell('lostPhotos');
}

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
  await draftSync.edit(draftId, blank, form => fieldsFrom(post, form));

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

/** Moves every waiting share into the Sell tab's draft, or into a batch. */
export const draftSharedPosts = (draftSync: DraftSync, blank: DraftForm, tell: (outcome: ShareOutcome) => void): Promise<void> =>
  inTurn(async () => {
    await draftSync.started;
    for (let post = await sharedPosts.next(); post; post = await sharedPosts.next()) {
      await (post.photos.length > LIMITS.photosPerListing ? fillBatch : fillDraft)(post, draftSync, blank, tell);
      await sharedPosts.remove(post);
      draftSync.sendAll();
    }
  });
