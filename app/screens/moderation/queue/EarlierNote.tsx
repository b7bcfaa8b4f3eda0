import type { PendingListing } from '@marketplace/contract/api/moderationFields';
import { mdiHistory } from '@mdi/js';
import { Callout } from '../../../components/ui/Callout';
import { useWords } from '../../../hooks/useWords';

/** The correction that a resubmitted listing was asked for. */
export function EarlierNote({ listing: { corrected } }: { listing: PendingListing }) {
  const { t } = useWords();
  return corrected && <Callout icon={mdiHistory} title={t('moderation.askedEarlier')} text={corrected.note ?? undefined} />;
}
