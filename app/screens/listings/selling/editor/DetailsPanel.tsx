import { attributesOf } from '@marketplace/contract/catalogue/kinds';
import { CATALOGUE } from '@marketplace/contract/catalogue/table';
import { nameKey } from '@marketplace/contract/text';
import { View } from 'react-native';
import { SelectField } from '../../../../components/forms/SelectField';
import { TextField } from '../../../../components/forms/TextField';
import { AppText } from '../../../../components/ui/AppText';
import { Panel } from '../../../../components/ui/Panel';
import { useWords } from '../../../../hooks/useWords';
import { AttributeField } from './AttributeField';
import { ChipField } from './ChipField';
import { colourOptions } from './options';
import type { PanelProps } from './panelProps';

export function DetailsPanel({ editor, anchor }: PanelProps) {
  const { t, language } = useWords();
  const { form, fields, edit, typing } = editor;
  const entry = form.category ? CATALOGUE[form.category] : undefined;
  const attributes = form.category ? attributesOf(form.category, form.kind, form.attributes) : [];
  const isListed = entry?.brands.includes(fields.brand ?? '');
  const brands = entry?.brands.filter(brand => isListed || nameKey(brand).startsWith(nameKey(form.brand ?? ''))) ?? [];

  return (
    <Panel title={t('selling.section.details')}>
      <AppText variant="small" colour="muted">
        {t('selling.detailsHint')}
      </AppText>
      <View ref={anchor('brand')}>
        <TextField
          label={t('selling.field.brand')}
          autoCapitalize="words"
          autoCorrect={false}
          value={form.brand ?? ''}
          onChangeText={brand => edit({ brand })}
          {...typing('brand')}
        />
        {brands.length > 0 && (
          <ChipField
            label={t('selling.field.brand')}
            hideLabel
            scrolls
            options={brands.map(value => ({ value, label: value }))}
            value={fields.brand}
            onChange={brand => edit({ brand })}
            onClear={() => edit({ brand: null })}
          />
        )}
      </View>
      {attributes.map(attribute => (
        <View key={attribute.name} ref={anchor(`attributes.${attribute.name}`)}>
          <AttributeField attribute={attribute} editor={editor} />
        </View>
      ))}
      <SelectField
        label={t('selling.field.colour')}
        options={[{ value: null, label: t('selling.none') }, ...colourOptions(language)]}
        value={form.colour ?? undefined}
        onChange={colour => edit({ colour })}
      />
      <View ref={anchor('description')}>
        <TextField
          label={t('selling.field.description')}
          multiline
          placeholder={t('selling.descriptionExample')}
          value={form.description}
          onChangeText={description => edit({ description })}
          {...typing('description')}
        />
      </View>
    </Panel>
  );
}
