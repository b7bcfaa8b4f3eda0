import type { ColourId } from '@marketplace/contract/catalogue/colours';
import type { CategoryId } from '@marketplace/contract/catalogue/table';
import { LIMITS } from '@marketplace/contract/limits';
import { characterCount } from '@marketplace/contract/text';
import type { DraftFields, DraftForm } from '../../../../domain/listings/draftTypes';
import { blockedFields, retitled } from '../../../../services/listings/batch/rowForms';
import { recoloured } from '../../../../services/listings/colourForms';
import { postProposalFor } from '../../../../services/listings/proposals';
import { CallFailure, failureText } from '../../../../utils/failure';
import { useWords } from '../../../useWords';
import { useDraftForm } from '../useDraftForm';
import { useDraftSync } from '../useDraftSync';

const ON_THE_ROW = ['title', 'priceMinor', 'category'];
/** More characters than this at once were pasted, not typed. */
const LONGEST_WORD = 12;

/** One row of a batch. Once it `isChecked`, it says what it lacks. */
export function useBatchRow(id: string, isChecked: boolean) {
  const { batches } = useDraftSync();
  const { t, language } = useWords();
  const editor = useDraftForm(id, isChecked);
  const { draft, form } = editor;

  /** A whole post, pasted into an empty row, fills it. Text too long for a title counts as one, even with no price. */
  function withTitle(before: DraftForm, text: string): Partial<DraftForm> {
    const post = !before.title && text.length > LONGEST_WORD ? postProposalFor(before, text, language)?.edit : undefined;
    const isPost = Boolean(post?.price) || characterCount(text) > LIMITS.titleMax;
    return post?.title && isPost ? post : retitled(before, text, draft?.batch?.keepsCategory);
  }

  function problem(): string | undefined {
    if (!draft || draft.queued) return undefined;
    const { submitError, conflict } = draft;
    const refusal = form.photos.find(photo => photo.refusal)?.refusal;
    if (refusal) return t(`errors.refusal.${refusal}`);
    if (conflict) return t('selling.conflict.title');
    if (submitError) return failureText(new CallFailure(submitError.code, undefined, submitError.reply));
    const elsewhere = blockedFields(draft).filter(field => isChecked && !ON_THE_ROW.includes(field));
    const names = new Set(elsewhere.map(field => t(`selling.field.${field.replace(/\..*/, '') as keyof DraftFields}`)));
    return names.size > 0 ? t('selling.batch.toComplete', { fields: [...names].join(', ') }) : undefined;
  }

  return {
    editor,
    problem: problem(),
    setTitle: (text: string) => editor.edit(before => withTitle(before, text)),
    setCategory: (category: CategoryId) => batches.setCategory([id], category),
    setColour: (colour: ColourId) => editor.edit(before => recoloured(before, colour, language)),
    join: () => batches.join(id),
    separate: (blank: DraftForm) => batches.separate(id, blank),
    discard: () => batches.discard(id),
    takeBack: () => batches.takeBack(id),
  };
}
