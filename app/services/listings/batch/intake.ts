import { LIMITS } from '@marketplace/contract/limits';
import { createStore } from 'zustand/vanilla';
import { rowsOf, STALL_BATCH, type ChosenPhoto, type PhotoChoice } from '../../../domain/listings/batchTypes';
import type { DraftForm } from '../../../domain/listings/draftTypes';
import { chosenPhotoFiles } from '../../../repositories/draftPhotoFiles';
import { photoChoices } from '../../../repositories/drafts';
import { oneTabAtATime } from '../../../repositories/otherTabs';
import { createQueue } from '../../../utils/createQueue';
import { log } from '../../../utils/log';
import { importPhoto } from '../draftPhotos';
import { newDraft, type DraftStore } from '../draftStore';
import type { Outbox } from '../outbox';
import { sharedTerms } from './rowForms';

export interface IntakeState {
  choices: PhotoChoice[];
  /** Why each photo that got no draft could not be read, since the last choice. */
  failures: unknown[];
  /** How many of the last choice did not fit in the batch. */
  leftOut: number;
}

export const waitingIn = ({ choices }: IntakeState, batchId: string): number =>
  choices.reduce((count, choice) => count + (choice.batchId === batchId ? choice.photos.length : 0), 0);

const SECOND_TRY_MS = 500;

/** A page that is closing aborts its reads. The pause outlasts it, so that a good photo is not given up as unreadable. */
const twice = (work: () => Promise<void>) => work().catch(() => new Promise(resolve => setTimeout(resolve, SECOND_TRY_MS)).then(work));

/** Turns chosen photos into drafts, one at a time as a small phone's memory demands. A run that is cut short goes on at the next launch. */
export function createIntake(draftStore: DraftStore, outbox: Outbox) {
  const store = createStore<IntakeState>(() => ({ choices: [], failures: [], leftOut: 0 }));
  const [afterOtherWrites, afterOtherRuns] = [createQueue(), createQueue()];
  const rowsIn = (batchId: string) => rowsOf(draftStore.store.getState().drafts, batchId);
  let closed = false;

  const update = (change: (choices: PhotoChoice[]) => PhotoChoice[]) =>
    afterOtherWrites(async () => {
      const choices = change((await photoChoices.read()) ?? []).filter(({ photos }) => photos.length > 0);
      if (closed) return [];
      await (choices.length > 0 ? photoChoices.write(choices) : photoChoices.clear());
      store.setState({ choices });
      return choices;
    });

  async function makeDraft({ batchId, form: start }: PhotoChoice, chosen: ChosenPhoto) {
    const photo = await importPhoto(await chosenPhotoFiles.uriOf(chosen));
    const rows = rowsIn(batchId);
    const form = { ...start, ...(batchId === STALL_BATCH && !start.title && !start.price && sharedTerms(rows)), photos: [photo] };
    const batch = { id: batchId, position: (rows.at(-1)?.batch.position ?? 0) + 1, keepsCategory: form.category !== null };
    await draftStore.put({ ...newDraft(chosen.id, form), batch });
    outbox.sendAfterPause();
  }

  async function takeAll() {
    await draftStore.loaded;
    let [choice] = await update(choices => choices);
    while (choice?.photos[0]) {
      const [chosen] = choice.photos;
      if (!draftStore.get(chosen.id))
        await twice(makeDraft.bind(null, choice, chosen)).catch((error: unknown) =>
          store.setState(({ failures }) => ({ failures: [...failures, error] }))
        );
      [choice] = await update(choices => choices.map(one => ({ ...one, photos: one.photos.filter(({ id }) => id !== chosen.id) })));
      if (!closed) await chosenPhotoFiles.release(chosen);
    }
  }
  const resume = () => afterOtherRuns(() => oneTabAtATime('chosen photos', takeAll));

  return {
    store,
    resume,
    /** Resolves once the choice is stored. The drafts follow. */
    async add(batchId: string, chosen: ChosenPhoto[], form: DraftForm): Promise<void> {
      const room = Math.max(0, LIMITS.draftsPerBatch - rowsIn(batchId).length - waitingIn(store.getState(), batchId));
      const photos = chosen.slice(0, room);
      store.setState({ failures: [], leftOut: chosen.length - photos.length });
      await update(choices => [...choices, { batchId, form, photos }]);
      // Without room for the originals, they are still read for as long as the page stays open.
      await chosenPhotoFiles.hold(photos).catch(log.warn);
      resume().catch(log.warn);
    },
    close: () => void (closed = true),
  };
}
