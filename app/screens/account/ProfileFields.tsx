import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { CityPicker } from '../../components/CityPicker';
import { Column, Row } from '../../components/Layout';
import { NearestCityRow } from '../../components/NearestCityRow';
import { TextField } from '../../components/TextField';
import type { ProfileForm } from '../../hooks/session/useProfileForm';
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
            label={t(form.avatarUrl ? 'account.changePhoto' : 'account.addPhoto')}
            onPress={form.chooseAvatar}
          />
          {form.avatarUrl && <Button variant="dangerPlain" compact label={t('account.removePhoto')} onPress={form.removeAvatar} />}
        </Row>
      </Column>
      <TextField
        label={t('account.name')}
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
