import type { CategoryId } from '@marketplace/contract/catalogue/table';
import { readTitle } from '@marketplace/contract/catalogue/titleReading';
import { LIMITS } from '@marketplace/contract/limits';
import { rowsOf, STALL_BATCH } from '../../../domain/listings/batchTypes';
import type { Draft, DraftForm } from '../../../domain/listings/draftTypes';
import { randomKey } from '../../../utils/randomKey';
import { newDraft, type DraftStore } from '../draftStore';
import { edited } from '../edits';
import type { Outbox } from '../outbox';
import { recategorised, sharedTerms } from './rowForms';

export const canJoin = (above: Draft | undefined, row: Draft): above is Draft =>
  above !== undefined && !above.queued && !row.queued && above.form.photos.length + row.form.photos.length <= LIMITS.photosPerListing;

const isUntyped = ({ title, price }: DraftForm) => `${title}${price}`.trim() === '';

/** What a seller does to the rows of a batch. Each row is an ordinary draft, so all of this works offline. */
export function createBatches(draftStore: DraftStore, outbox: Outbox) {
  const drafts = () => draftStore.store.getState().drafts;

  function around(id: string) {
    const rows = rowsOf(drafts(), draftStore.get(id)?.batch?.id ?? '');
    const index = rows.findIndex(row => row.id === id);
    return { rows, above: rows[index - 1], row: rows[index], below: rows[index + 1] };
  }

  function change(id: string, next: (draft: Draft) => Partial<Draft>) {
    outbox.sendAfterPause();
    return draftStore.change(id, next);
  }

  const discard = (id: string) => change(id, ({ form }) => ({ queued: 'deletion', batch: undefined, form: { ...form, photos: [] } }));

  return {
    discard,

    /** Gives a row's photos to the row above, with its text if that one has none. */
    async join(id: string): Promise<void> {
      const { above, row } = around(id);
      if (!row || !canJoin(above, row)) return;
      const { form, batch } = isUntyped(above.form) && !isUntyped(row.form) ? row : above;
      await change(above.id, draft => ({
        ...edited({ ...draft, form }, () => ({ photos: [...above.form.photos, ...row.form.photos] })),
        batch: {
          ...batch,
          position: above.batch.position,
          joined: [...(above.batch.joined ?? []), ...(form === row.form ? [] : [row.form])],
        },
      }));
      await discard(id);
    },

    /** Undoes a row's last join, text included. With none to undo, its last photo gets a row of its own, which starts from `blank`. */
    async separate(id: string, blank: DraftForm): Promise<void> {
      const { rows, row, below } = around(id);
      if (!row || row.form.photos.length < 2) return;
      const { joined = [], position } = row.batch;
      const start = row.form.photos.findIndex(photo => photo.id === joined.at(-1)?.photos[0]?.id);
      const [former, cut] = start > 0 ? [joined.at(-1), start] : [undefined, -1];
      const { category, ...terms } = row.batch.id === STALL_BATCH ? sharedTerms(rows) : {};
      const own = former && !isUntyped(former) ? former : undefined;
      // A price stays in the currency in which it was typed.
      const form = { ...(own ?? blank), ...terms, ...(own?.price && { currency: own.currency }), photos: row.form.photos.slice(cut) };
      const batch = {
        id: row.batch.id,
        position: (position + (below?.batch.position ?? position + 2)) / 2,
        keepsCategory: Boolean(category),
      };
      await draftStore.put({ ...newDraft(randomKey(), { ...form, ...(category && recategorised(form, category)) }), batch });
      await change(id, draft => ({
        ...edited(draft, ({ photos }) => ({ photos: photos.slice(0, cut) })),
        batch: { ...row.batch, joined: joined.slice(0, -1) },
      }));
    },

    setCategory: (ids: string[], category: CategoryId | null) =>
      Promise.all(
        ids.map(id =>
          change(id, draft => ({
            ...edited(draft, form => recategorised(form, category)),
            batch: draft.batch && { ...draft.batch, keepsCategory: category !== null },
          }))
        )
      ),

    /** Makes a draft the first row of the batch that holds its other colours. */
    headColourGroup(id: string, colourGroup: string): Promise<void> {
      if (id === draftStore.store.getState().sellTabId) draftStore.clearSellTab();
      return change(id, draft => ({
        ...edited(draft, ({ colour, title, category }) => ({
          colourGroup,
          colour: colour ?? readTitle(title, category ?? undefined).colour ?? null,
        })),
        batch: draft.batch?.id === colourGroup ? draft.batch : { id: colourGroup, position: 0, keepsCategory: true },
      }));
    },

    /** Each is submitted once its photos are up, even if that is after a restart. */
    async submit(ids: string[]): Promise<void> {
      await Promise.all(ids.map(id => draftStore.change(id, ({ queued }) => ({ queued: queued ?? 'submission', submitError: undefined }))));
      outbox.sendAll();
    },

    takeBack: (id: string) => draftStore.change(id, ({ queued }) => ({ queued: queued === 'submission' ? undefined : queued })),

    /** Joining and separating each write two drafts. If the app was ended between the two, a row repeats photos of the one above. */
    async repair(): Promise<void> {
      const repeats = ({ id, form }: Draft) => around(id).above?.form.photos.some(photo => photo.id === form.photos[0]?.id);
      await Promise.all(Object.values(drafts()).flatMap(draft => (repeats(draft) ? discard(draft.id) : [])));
    },
  };
}
