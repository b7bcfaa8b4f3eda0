import { LIMITS } from '@marketplace/contract/limits';
import { mdiMagnify } from '@mdi/js';
import { TextField } from '../../../components/forms/TextField';
import { useWords } from '../../../hooks/useWords';

export function FindListingField({ typed, type }: { typed: string; type: (text: string) => void }) {
  const { t } = useWords();
  const label = t('business.findItem');
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      icon={mdiMagnify}
      maxLength={LIMITS.queryMax}
      value={typed}
      onChangeText={type}
    />
  );
}
