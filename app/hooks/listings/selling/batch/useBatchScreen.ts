import { LIMITS } from '@marketplace/contract/limits';
import { useContext, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { ScreenPlaceContext } from '../../../../contexts/screenPlace';
import { showToast } from '../../../../contexts/toasts';
import { rowsOf, STALL_BATCH } from '../../../../domain/listings/batchTypes';
import { canJoin } from '../../../../services/listings/batch/batches';
import { waitingIn } from '../../../../services/listings/batch/intake';
import { blockedFields } from '../../../../services/listings/batch/rowForms';
import { anotherColourOf } from '../../../../services/listings/colourForms';
import { readForm } from '../../../../services/listings/form';
import { submitWarningsFor } from '../../../../services/listings/submitWarnings';
import { CallFailure, failureText } from '../../../../utils/failure';
import { useAmountNotes } from '../../../useAmountNotes';
import { useGo, useScreenParams } from '../../../useGo';
import { useOnline } from '../../../useOnline';
import { useWords } from '../../../useWords';
import { useBlankForm } from '../useBlankForm';
import { useDraftStore, useDraftSync } from '../useDraftSync';
import { useBatchPhotos } from './useBatchPhotos';

export type BatchState = ReturnType<typeof useBatchScreen>;

/** Leads to My listings when the last row has been submitted. */
function useEnding(sending: number, remaining: number) {
  const { t } = useWords();
  const go = useGo();
  const { focused } = useContext(ScreenPlaceContext);
  const wasSending = useRef(false);
  const end = useEffectEvent(() => {
    if (remaining > 0 || !focused) return;
    showToast({ text: t('selling.batch.submitted'), tone: 'success' });
    go.replace('MyListings', { state: 'pending' });
  });
  useEffect(() => {
    if (wasSending.current && sending === 0) end();
    wasSending.current = sending > 0;
  }, [sending]);
}

/** `reveal` scrolls to the topmost of some rows. */
export function useBatchScreen(batchId: string, reveal: (ids: string[]) => void) {
  const { intake, batches, sendAll } = useDraftSync();
  const [, setParams] = useScreenParams('Batch');
  const { t, language } = useWords();
  const { inBoth } = useAmountNotes();
  const online = useOnline();
  const rows = rowsOf(
    useDraftStore(state => state.drafts),
    batchId
  );
  const { failures, leftOut } = useStore(intake.store);
  const preparing = useStore(intake.store, state => waitingIn(state, batchId));
  const loaded = useDraftStore(state => state.loaded);
  const storageFailed = useDraftStore(state => state.storageFailed);
  const isStalled = useDraftStore(state => rows.some(({ id, queued }) => queued && state.sendErrors[id]));
  const { blank: defaults, isLoading } = useBlankForm(rows.length === 0);
  const model = batchId === STALL_BATCH ? undefined : rows[0]?.form;
  const blank = useMemo(() => (model ? anotherColourOf(model, batchId, language) : defaults), [model, batchId, language, defaults]);
  const choosePhotos = useBatchPhotos();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [isAsking, setAsking] = useState(false);

  const open = rows.filter(row => !row.queued);
  const ready = open.filter(row => blockedFields(row).length === 0);
  const sending = rows.length - open.length;
  useEnding(sending, open.length + preparing);

  const doubts = ready.flatMap(({ id, form }) =>
    submitWarningsFor(readForm(form).fields).flatMap(warning =>
      'minor' in warning
        ? { id, title: form.title, text: `${t(`selling.field.${warning.field}`)} · ${inBoth(warning.minor, warning.currency)}` }
        : []
    )
  );

  async function addPhotos() {
    // A batch of colours that has emptied has no model left to copy.
    const id = model ? batchId : STALL_BATCH;
    if ((await choosePhotos(id, blank)) && id !== batchId) setParams({ id });
  }

  function submitReady() {
    setAsking(false);
    void batches.submit(ready.map(({ id }) => id));
  }

  function submit() {
    Keyboard.dismiss();
    const unfinished = open.filter(row => !ready.includes(row)).map(({ id }) => id);
    setCheckedIds(unfinished);
    if (ready.length === 0) reveal(unfinished.slice(0, 1));
    else if (doubts.length > 0) setAsking(true);
    else submitReady();
  }

  function checkDoubts() {
    setAsking(false);
    reveal(doubts.slice(0, 1).map(({ id }) => id));
  }

  const causes = new Set(failures.flatMap(error => (error instanceof CallFailure && !error.isPassing ? failureText(error) : [])));
  return {
    isLoaded: loaded && !isLoading,
    isStall: batchId === STALL_BATCH,
    rows: rows.map((row, index) => ({ id: row.id, canJoin: canJoin(rows[index - 1], row), isChecked: checkedIds.includes(row.id) })),
    open,
    blank,
    counts: { preparing, sending, ready: ready.length, unfinished: open.length - ready.length },
    notices: [
      ...(storageFailed ? [t('selling.storageFailed')] : []),
      ...(leftOut > 0 ? [t('selling.batch.leftOut', { count: leftOut, max: LIMITS.draftsPerBatch })] : []),
      ...(failures.length > 0 ? [[t('selling.batch.unread', { count: failures.length }), ...causes].join(' ')] : []),
    ],
    online,
    isStalled,
    isFull: rows.length + preparing >= LIMITS.draftsPerBatch,
    addPhotos,
    retry: sendAll,
    submit,
    question: isAsking ? { doubts, keep: submitReady, check: checkDoubts } : undefined,
  };
}
