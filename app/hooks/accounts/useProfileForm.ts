import { profileChange, type User } from '@marketplace/contract/api/accounts';
import type { FieldProblems } from '@marketplace/contract/errors';
import { LIMITS } from '@marketplace/contract/limits';
import { check } from '@marketplace/contract/validation';
import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { useSaveProfileMutation } from '../../queries/account';
import { pickAvatar } from '../../services/media/pickAvatar';
import { failedWith, failureText, problemText } from '../../utils/failure';
import { useWords } from '../useWords';

/** Name, city and avatar, for setting a profile up and for editing it. Nothing is sent until `save`. */
export function useProfileForm(user: User) {
  const { t } = useWords();
  const [name, setName] = useState(user.name);
  const [city, setCity] = useState(user.city);
  // Undefined keeps the present avatar, and null removes it.
  const [avatarUri, setAvatarUri] = useState<string | null>();
  const [problems, setProblems] = useState<FieldProblems>({});

  const saving = useSaveProfileMutation();

  const editing = (field: string, set: (value: string) => void) => (value: string) => {
    set(value);
    setProblems(({ [field]: _fixed, ...others }) => others);
  };

  async function chooseAvatar() {
    try {
      const uri = await pickAvatar();
      if (uri) setAvatarUri(uri);
    } catch {
      showToast({ text: t('accounts.photoUnreadable'), tone: 'danger' });
    }
  }

  function save() {
    const found = check(profileChange, { name, city }).problems;
    setProblems(found ?? {});
    if (found || saving.isPending) return;
    saving.mutate({ name, city, avatarUri }, { onError: error => failedWith(error, 'invalid') && setProblems(error.fields) });
  }

  const isWrongLength = problems.name === 'too_short' || problems.name === 'too_long';
  return {
    name,
    city,
    avatarUrl: avatarUri === undefined ? user.avatarUrl : avatarUri,
    nameError: isWrongLength ? t('accounts.nameLength', { min: LIMITS.nameMin, max: LIMITS.nameMax }) : problemText(problems.name),
    cityError: problemText(problems.city),
    saveError: saving.error && !saving.error.fields?.name ? failureText(saving.error) : undefined,
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    hasChanges: !saving.isSuccess && (name !== user.name || city !== user.city || avatarUri !== undefined),
    editName: editing('name', setName),
    editCity: editing('city', setCity),
    chooseAvatar,
    removeAvatar: () => setAvatarUri(null),
    save,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
