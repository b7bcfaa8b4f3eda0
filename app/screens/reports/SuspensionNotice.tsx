import { Callout } from '../../components/Callout';
import { useWords } from '../../hooks/useWords';
import { ReadDecisionButton } from './ReadDecisionButton';

/** For the owner of a suspended shop. */
export function SuspensionNotice() {
  const { t } = useWords();
  return (
    <Callout tone="danger" text={t('reports.suspended')}>
      <ReadDecisionButton compact />
    </Callout>
  );
}
