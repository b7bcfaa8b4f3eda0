import { useEffect } from 'react';
import { Brand } from '../../../components/ui/Brand';
import { Callout } from '../../../components/ui/Callout';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { usePhoneSignIn } from '../../../hooks/accounts/usePhoneSignIn';
import { useReturnAfterSignIn } from '../../../hooks/accounts/useReturnAfterSignIn';
import { hasProfile, useUser } from '../../../hooks/accounts/useUser';
import { useWaitingReports } from '../../../hooks/moderation/reports/useWaitingReports';
import { useScreenParams } from '../../../hooks/useGo';
import { useWidth } from '../../../hooks/useWidth';
import { useWords } from '../../../hooks/useWords';
import { deferredPart, Downloading } from '../../deferred';
import { CodeStep } from './CodeStep';
import { NumberStep } from './NumberStep';
import { WaitingReports } from './WaitingReports';

const ProfileStep = deferredPart(() => import('./ProfileStep'), 'ProfileStep', Downloading);

/** Number, code and, on a first sign-in, profile: one screen, so that one step back returns to where the person was. */
export function SignInScreen() {
  const { t } = useWords();
  const { isDesktop } = useWidth();
  const user = useUser();
  const signIn = usePhoneSignIn();
  const [{ item, shop }] = useScreenParams('SignIn');
  const waiting = useWaitingReports();
  useReturnAfterSignIn();
  // While the number is typed.
  useEffect(() => void ProfileStep.load(), []);

  function step() {
    if (user) return hasProfile(user) ? null : <ProfileStep user={user} />;
    return signIn.awaited ? (
      <CodeStep signIn={signIn} awaited={signIn.awaited} />
    ) : (
      <NumberStep signIn={signIn} plain={waiting.reports.length > 0} />
    );
  }

  return (
    <ScreenFrame
      title={t('signIn.title')}
      bar={!isDesktop && <Brand />}
      width="narrow"
      plain
      onBack={signIn.awaited && !user ? signIn.changeNumber : undefined}
    >
      {Boolean(item ?? shop) && !user && <Callout text={t('errors.refusal.contact_needs_account')} />}
      <WaitingReports {...waiting} />
      {step()}
    </ScreenFrame>
  );
}
