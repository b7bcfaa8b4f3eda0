import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';
import { showFailure, showToast } from '../../../contexts/toasts';
import type { ConflictChoice } from '../../../services/listings/draftSync';
import { differingFields, fieldsOf, isBlank, isSynced } from '../../../services/listings/form';
import { CallFailure, failureText, problemText } from '../../../utils/failure';
import { useOnline } from '../../useOnline';
import { useWords } from '../../useWords';
import type { DraftFormState } from './useDraftForm';
import { useDraftSync, useDraftStore } from './useDraftSync';
import { useStillInEditor } from './useStillInEditor';
import { useSubmitWarnings } from './useSubmitWarnings';

export type SubmissionState = ReturnType<typeof useSubmission>;

interface Options {
  /** Given the fields that keep the draft from being submitted. */
  onBlocked: (fields: string[]) => void;
  onSubmitted: () => void;
  onDeleted?: () => void;
}

/** A draft's sync status, and the actions that submit, discard or delete it. */
export function useSubmission(editor: DraftFormState, { onBlocked, onSubmitted, onDeleted }: Options) {
  const { id, draft, form, fields, blocking, showMissing } = editor;
  const isStillHere = useStillInEditor(id);
  const draftSync = useDraftSync();
  const { t } = useWords();
  const online = useOnline();
  const trouble = useDraftStore(state => state.sendErrors[id]);
  const storageFailed = useDraftStore(state => state.storageFailed);
  const synced = draft !== undefined && isSynced(draft);
  const state = draft?.listing?.state ?? 'draft';
  const hasChanges = !synced || Boolean(draft.listing?.hasChanges);

  const submission = useMutation({
    mutationFn: () => draftSync.submit(id),
    onError(error) {
      showFailure(error);
      if (error instanceof CallFailure) onBlocked(Object.keys(error.fields));
    },
    onSuccess() {
      if (isStillHere()) onSubmitted();
      showToast({ text: t('selling.submitted'), tone: 'success' });
    },
  });
  const deletion = useMutation({ mutationFn: () => draftSync.remove(id), onSuccess: () => isStillHere() && onDeleted?.() });
  const discarding = useMutation({ mutationFn: () => draftSync.discardChanges(id) });
  const { question, submitOnceSure } = useSubmitWarnings(editor, submission.mutate, onBlocked);

  function submit() {
    Keyboard.dismiss();
    showMissing();
    const blocked = [
      ...Object.keys(blocking),
      ...(form.photos.some(photo => photo.refusal) ? ['photos'] : []),
      ...(draft?.conflict ? ['conflict'] : []),
    ];
    if (blocked.length > 0) onBlocked(blocked);
    else submitOnceSure();
  }

  function saveStatus(): 'saved' | 'saving' | 'onDevice' | undefined {
    if (!draft || isBlank(draft) || (state !== 'draft' && !hasChanges)) return undefined;
    if (synced) return 'saved';
    const isOnItsWay =
      !draft.listing ||
      differingFields(fields, draft.listing.saved).length > 0 ||
      form.photos.some(photo => !photo.uploaded && !photo.refusal);
    return online && isOnItsWay && !trouble && !draft.conflict ? 'saving' : 'onDevice';
  }

  const isRefused = trouble instanceof CallFailure && !trouble.isPassing;
  return {
    state,
    modNote: draft?.listing?.modNote,
    hasChanges,
    online,
    saveStatus: saveStatus(),
    isStalled: !online || Boolean(trouble),
    saveError: storageFailed
      ? t('selling.storageFailed')
      : isRefused
        ? (problemText(trouble.fields.photos) ?? failureText(trouble))
        : undefined,
    canSubmit: online && state !== 'removed' && (hasChanges || state === 'draft' || state === 'needs_fix'),
    isSubmitting: submission.isPending,
    submit,
    question,
    deletion,
    discarding,
    conflict: draft?.conflict && { theirs: draft.conflict, fields: differingFields(fields, fieldsOf(draft.conflict)) },
    resolve: (choice: ConflictChoice) => draftSync.resolve(id, choice),
  };
}
