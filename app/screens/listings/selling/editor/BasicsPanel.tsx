import { CONDITION_IDS, CONDITIONS } from '@marketplace/contract/catalogue/conditions';
import { CATEGORY_ICONS } from '@marketplace/contract/catalogue/icons';
import { CATALOGUE, CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import { copyPrefixOf } from '@marketplace/contract/listings/listingRules';
import { mdiAutoFix } from '@mdi/js';
import { View } from 'react-native';
import { SelectField } from '../../../../components/forms/SelectField';
import { TextField } from '../../../../components/forms/TextField';
import { Button } from '../../../../components/ui/Button';
import { Callout } from '../../../../components/ui/Callout';
import { Panel } from '../../../../components/ui/Panel';
import { useTitleProposal } from '../../../../hooks/listings/selling/useTitleProposal';
import { useWords } from '../../../../hooks/useWords';
import { ChipField } from './ChipField';
import type { PanelProps } from './panelProps';

export function BasicsPanel({ editor, anchor }: PanelProps) {
  const { t, language } = useWords();
  const { form, edit, typing, errorAt } = editor;
  const proposal = useTitleProposal(editor);
  const prefix = copyPrefixOf(editor.fields.title);

  return (
    <Panel title={t('selling.section.item')}>
      <View ref={anchor('title')}>
        <TextField
          label={t('selling.field.title')}
          placeholder={t('selling.titleExample')}
          hint={prefix && t('selling.copyHint', { prefix })}
          value={form.title}
          onChangeText={title => edit({ title })}
          {...typing('title')}
        />
      </View>
      {proposal && (
        <Callout icon={mdiAutoFix} title={t('selling.proposal.title')} text={proposal.labels.join(' · ')}>
          <Button label={t('selling.proposal.accept')} variant="secondary" compact onPress={proposal.accept} />
        </Callout>
      )}
      <View ref={anchor('category')}>
        <ChipField
          label={t('selling.field.category')}
          options={CATEGORY_IDS.map(value => ({ value, label: CATALOGUE[value].label[language], icon: CATEGORY_ICONS[value] }))}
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
