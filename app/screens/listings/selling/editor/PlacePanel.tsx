import { findCity } from '@marketplace/contract/cities';
import { View } from 'react-native';
import { CityPicker } from '../../../../components/forms/CityPicker';
import { SelectField } from '../../../../components/forms/SelectField';
import { Panel } from '../../../../components/ui/Panel';
import { useWords } from '../../../../hooks/useWords';
import { ChipField } from './ChipField';
import type { PanelProps } from './panelProps';
import { PriceInput } from './PriceInput';

const DELIVERY_CHOICES = ['free', 'paid', 'collection'] as const;

export function PlacePanel(props: PanelProps) {
  const { t } = useWords();
  return (
    <Panel title={t('selling.section.place')}>
      <PlaceFields {...props} />
    </Panel>
  );
}

export function PlaceFields({ editor, anchor }: PanelProps) {
  const { t } = useWords();
  const { form, edit, errorAt } = editor;
  const communes = findCity(form.city ?? '')?.communes ?? [];

  return (
    <>
      <View ref={anchor('city')}>
        <CityPicker value={form.city} error={errorAt('city')} onChange={city => edit({ city })} />
      </View>
      {communes.length > 0 && (
        <SelectField
          label={t('selling.field.commune')}
          optional
          options={[{ value: null, label: t('selling.none') }, ...communes.map(({ id, name }) => ({ value: id, label: name }))]}
          value={form.commune ?? undefined}
          onChange={commune => edit({ commune })}
        />
      )}
      <ChipField
        label={t('selling.field.deliveryMode')}
        options={DELIVERY_CHOICES.map(value => ({ value, label: t(`selling.delivery.${value}`) }))}
        value={form.deliveryMode}
        onChange={deliveryMode => edit({ deliveryMode })}
        onClear={() => edit({ deliveryMode: 'unstated' })}
        hint={form.deliveryMode === 'unstated' ? t('selling.delivery.unstated') : undefined}
      />
      {form.deliveryMode === 'paid' && <PriceInput editor={editor} anchor={anchor} name="deliveryFee" />}
    </>
  );
}
