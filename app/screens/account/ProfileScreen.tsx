import type { User } from '@marketplace/contract/api/accounts';
import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Panel } from '../../components/Panel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { showToast } from '../../contexts/toasts';
import { useProfileForm } from '../../hooks/session/useProfileForm';
import { useUser } from '../../hooks/session/useUser';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { ProfileFields } from './ProfileFields';

export function ProfileScreen() {
  const user = useUser();
  return user && <ProfileEditor user={user} />;
}

function ProfileEditor({ user }: { user: User }) {
  const { t } = useWords();
  const go = useGo();
  const form = useProfileForm(user);

  // After the render in which the guard has stood down.
  useEffect(() => {
    if (!form.isSaved) return;
    showToast({ text: t('common.saved'), tone: 'success' });
    go.back();
  }, [form.isSaved, t, go]);

  return (
    <ScreenFrame title={t('account.editProfile')} width="narrow">
      <Panel>
        <ProfileFields form={form} />
      </Panel>
      <Button label={t('common.save')} busy={form.isSaving} onPress={form.save} />
      <DiscardGuard active={form.hasChanges} />
    </ScreenFrame>
  );
}
