import { CityPicker } from '../../components/forms/CityPicker';
import { NearestCityRow } from '../../components/forms/NearestCityRow';
import { TextField } from '../../components/forms/TextField';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Column, Row } from '../../components/ui/Layout';
import type { ProfileForm } from '../../hooks/accounts/useProfileForm';
import { useWords } from '../../hooks/useWords';

export function ProfileFields({ form }: { form: ProfileForm }) {
  const { t } = useWords();
  return (
    <Column>
      <Column align="center" gap="xs">
        <Avatar name={form.name} url={form.avatarUrl} size={96} />
        <Row wrap justify="center">
          <Button
            variant="plain"
            compact
            label={t(form.avatarUrl ? 'accounts.changePhoto' : 'accounts.addPhoto')}
            onPress={form.chooseAvatar}
          />
          {form.avatarUrl && <Button variant="dangerPlain" compact label={t('accounts.removePhoto')} onPress={form.removeAvatar} />}
        </Row>
      </Column>
      <TextField
        label={t('accounts.name')}
        value={form.name}
        onChangeText={form.editName}
        error={form.nameError}
        autoComplete="name"
        autoCapitalize="words"
      />
      <CityPicker
        value={form.city}
        onChange={form.editCity}
        error={form.cityError}
        sheetHeader={close => (
          <NearestCityRow
            onFound={city => {
              form.editCity(city);
              close();
            }}
          />
        )}
      />
      {form.saveError && <Callout tone="danger" text={form.saveError} />}
    </Column>
  );
}
