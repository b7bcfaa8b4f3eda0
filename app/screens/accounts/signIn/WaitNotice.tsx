import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import type { PhoneSignIn } from '../../../hooks/accounts/usePhoneSignIn';
import { useWords } from '../../../hooks/useWords';

/** The tries may have been a stranger's, so the countdown comes with the way in that nobody else can close. */
export function WaitNotice({ signIn }: { signIn: PhoneSignIn }) {
  const { t } = useWords();
  if (!signIn.waitText) return null;
  return (
    <Callout tone="warning" text={signIn.waitText}>
      {!signIn.awaited?.long && (
        <Button variant="secondary" label={t('signIn.useLongCode')} busy={signIn.isSending} onPress={signIn.sendLongCode} />
      )}
    </Callout>
  );
}
