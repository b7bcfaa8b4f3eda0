import { CONDITION_IDS, CONDITIONS } from '@marketplace/contract/catalogue/conditions';
import { CATALOGUE } from '@marketplace/contract/catalogue/table';
import { View } from 'react-native';
import { SelectField } from '../../../../components/forms/SelectField';
import { Panel } from '../../../../components/ui/Panel';
import { useWords } from '../../../../hooks/useWords';
import { categoryOptions } from './options';
import { ChipField } from './ChipField';
import type { PanelProps } from './panelProps';

export function BasicsPanel({ editor, anchor }: PanelProps) {
  const { t, language } = useWords();
  const { form, edit, errorAt } = editor;

  return (
    <Panel title={t('selling.section.item')}>
      <View ref={anchor('category')}>
        <ChipField
          label={t('selling.field.category')}
          options={categoryOptions(language)}
          value={form.category}
          error={errorAt('category')}
          onChange={category => edit({ category })}
        />
      </View>
      {form.category && (
        <SelectField
          label={t('selling.field.kind')}
          optional
          options={[
            { value: null, label: t('selling.none') },
            ...CATALOGUE[form.category].kinds.map(({ id, label }) => ({ value: id, label: label[language] })),
          ]}
          value={form.kind ?? undefined}
          onChange={kind => edit({ kind })}
        />
      )}
      <ChipField
        label={t('selling.field.condition')}
        optional
        options={CONDITION_IDS.map(value => ({ value, label: CONDITIONS[value][language] }))}
        value={form.condition}
        onChange={condition => edit({ condition })}
        onClear={() => edit({ condition: null })}
      />
    </Panel>
  );
}
