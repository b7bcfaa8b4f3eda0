import { mdiRestore, mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../../../components/ui/Button';
import { ConfirmSheet } from '../../../../components/ui/ConfirmSheet';
import type { SubmissionState } from '../../../../hooks/listings/selling/useSubmission';
import { useWords } from '../../../../hooks/useWords';
import { failureText } from '../../../../utils/failure';
import { DeleteSheet } from '../DeleteSheet';

/** Deletes a draft, or drops the unsubmitted changes to a listing. */
export function GiveUpButton({ submission: { state, hasChanges, deletion, discarding } }: { submission: SubmissionState }) {
  const { t } = useWords();
  const [isAsking, setAsking] = useState(false);
  const ask = () => setAsking(true);
  const close = () => setAsking(false);

  if (state === 'draft') {
    return (
      <>
        <Button label={t('selling.deleteDraft')} icon={mdiTrashCanOutline} variant="dangerPlain" onPress={ask} />
        {isAsking && <DeleteSheet state={state} deletion={deletion} onConfirm={() => deletion.mutate()} onClose={close} />}
      </>
    );
  }
  return (
    <>
      {hasChanges && <Button label={t('selling.discard')} icon={mdiRestore} variant="dangerPlain" onPress={ask} />}
      <ConfirmSheet
        visible={isAsking}
        danger
        title={t('selling.discardQuestion')}
        message={t('selling.discardHint')}
        confirmLabel={t('selling.discard')}
        busy={discarding.isPending}
        error={discarding.error ? failureText(discarding.error) : undefined}
        onConfirm={() => discarding.mutate(undefined, { onSuccess: close })}
        onClose={close}
      />
    </>
  );
}
