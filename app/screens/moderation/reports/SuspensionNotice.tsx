import { Callout } from '../../../components/ui/Callout';
import { useWords } from '../../../hooks/useWords';
import { ReadDecisionButton } from './ReadDecisionButton';

/** For the owner of a suspended shop or account. */
export function SuspensionNotice({ of = 'shop' }: { of?: 'shop' | 'account' }) {
  const { t } = useWords();
  return (
    <Callout tone="danger" text={t(of === 'shop' ? 'reports.suspended' : 'reports.accountSuspended')}>
      <ReadDecisionButton compact />
    </Callout>
  );
}
