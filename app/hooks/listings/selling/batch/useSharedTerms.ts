import type { CategoryId } from '@marketplace/contract/catalogue/table';
import type { BatchDraft } from '../../../../domain/listings/batchTypes';
import { leadOf, sharedCategory } from '../../../../services/listings/batch/rowForms';
import { useDraftForm, type DraftFormState } from '../useDraftForm';
import { useDraftSync } from '../useDraftSync';

/** What is set once for all the rows: an editor that shows one row, and changes every one. */
export function useSharedTerms(rows: BatchDraft[]) {
  const lead = leadOf(rows)!;
  const draftSync = useDraftSync();
  const editor = useDraftForm(lead.id, true);

  const edit: DraftFormState['edit'] = async given => {
    const change = typeof given === 'function' ? given(lead.form) : given;
    // A fee comes with its currency, which must not become that of a row priced in the other.
    const concerned = rows.filter(({ form }) => !('deliveryFee' in change) || form.currency === change.currency || !form.price.trim());
    await Promise.all(concerned.map(({ id, form }) => draftSync.edit(id, form, () => change)));
  };

  return {
    editor: { ...editor, edit },
    currency: rows.every(({ form }) => form.currency === lead.form.currency) ? lead.form.currency : undefined,
    category: sharedCategory(rows),
    setCategory: (category: CategoryId | null) =>
      draftSync.batches.setCategory(
        rows.map(({ id }) => id),
        category
      ),
  };
}
