import type { User } from '@marketplace/contract/api/accounts';
import { useEffect } from 'react';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Button } from '../../components/ui/Button';
import { Panel } from '../../components/ui/Panel';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { showToast } from '../../contexts/toasts';
import { useProfileForm } from '../../hooks/accounts/useProfileForm';
import { useUser } from '../../hooks/accounts/useUser';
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

  // Leaves in an effect, once `DiscardGuard` has rendered as inactive and will not ask to discard the saved form.
  useEffect(() => {
    if (!form.isSaved) return;
    showToast({ text: t('common.saved'), tone: 'success' });
    go.back();
  }, [form.isSaved, t, go]);

  return (
    <ScreenFrame title={t('accounts.editProfile')} width="narrow">
      <Panel>
        <ProfileFields form={form} />
      </Panel>
      <Button label={t('common.save')} busy={form.isSaving} onPress={form.save} />
      <DiscardGuard active={form.hasChanges} />
    </ScreenFrame>
  );
}
