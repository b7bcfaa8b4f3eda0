import { mdiReplyOutline } from '@mdi/js';
import { Button } from '../../../components/ui/Button';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';

/** Wherever a seller meets a removal or a suspension, it leads to the reason and their one answer. */
export function ReadDecisionButton({ compact }: { compact?: boolean }) {
  const { t } = useWords();
  const go = useGo();
  return (
    <Button
      label={t('reports.readDecision')}
      icon={mdiReplyOutline}
      variant="secondary"
      compact={compact}
      onPress={() => go.to('Decisions')}
    />
  );
}
