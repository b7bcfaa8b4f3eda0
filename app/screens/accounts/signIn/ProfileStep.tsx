import type { User } from '@marketplace/contract/api/accounts';
import { Button } from '../../../components/ui/Button';
import { useProfileForm } from '../../../hooks/accounts/useProfileForm';
import { useWords } from '../../../hooks/useWords';
import { ProfileFields } from '../ProfileFields';
import { StepHeading } from './StepHeading';

export function ProfileStep({ user }: { user: User }) {
  const { t } = useWords();
  const form = useProfileForm(user);
  return (
    <>
      <StepHeading headline={t('signIn.profileHeadline')} intro={t('signIn.profileIntro')} />
      <ProfileFields form={form} />
      <Button label={t('common.continue')} busy={form.isSaving} onPress={form.save} />
    </>
  );
}
