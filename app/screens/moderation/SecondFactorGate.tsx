import { CODE_DIGITS } from '@marketplace/contract/accounts/phoneCodes';
import { mdiShieldLockOutline } from '@mdi/js';
import { useRef, useState, type ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useWords } from '../../hooks/useWords';
import { useSecondFactorMutation, useSecondFactorQuery } from '../../queries/staff';
import { failedWith, failureText } from '../../utils/failure';
import { CodeField, type CodeFieldHandle } from '../accounts/signIn/CodeField';

/** Asks for the authenticator's code in place of the moderators' screens, whose calls the server refuses until then. */
export function SecondFactorGate({ children }: { children: ReactNode }) {
  const { t } = useWords();
  const query = useSecondFactorQuery();
  const state = query.data?.state;
  const field = useRef<CodeFieldHandle>(null);
  const [code, setCode] = useState('');
  const { mutate, error, isPending } = useSecondFactorMutation({ showsOwnError: true });
  if (state === 'passed') return children;

  function makeRoomForNext(failure: unknown) {
    if (!failedWith(failure, 'wrong_code')) return;
    field.current?.clear();
    field.current?.focus();
  }
  const give = (typed: string) => mutate({ body: { code: typed } }, { onError: makeRoomForNext });
  const problem = error ? (failedWith(error, 'wrong_code') ? t('staff.secondFactor.wrong') : failureText(error)) : undefined;
  return (
    <ScreenFrame title={t('moderation.title')} width="narrow" plain>
      {state === 'not_set_up' ? (
        <EmptyState icon={mdiShieldLockOutline} title={t('staff.secondFactor.notSetUp')} hint={t('staff.secondFactor.askOwner')} />
      ) : (
        <QueryView query={query}>
          {() => (
            <>
              <AppText>{t('staff.secondFactor.hint')}</AppText>
              <CodeField ref={field} label={t('signIn.code')} error={problem} onChange={setCode} onFilled={give} />
              <Button label={t('signIn.verify')} busy={isPending} disabled={code.length < CODE_DIGITS} onPress={() => give(code)} />
            </>
          )}
        </QueryView>
      )}
    </ScreenFrame>
  );
}
