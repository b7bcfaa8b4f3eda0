import type { Attribute, AttributeValue, Choice } from '@marketplace/contract/catalogue/types';
import { afterLabel, attributeText } from '@marketplace/contract/catalogue/wording';
import { numberText } from '@marketplace/contract/formats';
import { mdiChevronDown } from '@mdi/js';
import { useState } from 'react';
import { FieldFrame, useFieldBox } from '../../../../components/forms/FieldFrame';
import { SelectField } from '../../../../components/forms/SelectField';
import { TextField } from '../../../../components/forms/TextField';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Chip, ChipRow } from '../../../../components/ui/Chip';
import { Icon } from '../../../../components/ui/Icon';
import { Column } from '../../../../components/ui/Layout';
import { Sheet } from '../../../../components/ui/Sheet';
import { Touchable } from '../../../../components/ui/Touchable';
import type { DraftFormState } from '../../../../hooks/listings/selling/useDraftForm';
import { useWords } from '../../../../hooks/useWords';
import { ChipField } from './ChipField';

const MOST_CHIPS = 5;

/** The control for one attribute of the catalogue table, chosen by its type. */
export function AttributeField({ attribute, editor }: { attribute: Attribute; editor: DraftFormState }) {
  const { t, language } = useWords();
  const { name } = attribute;
  const label = attribute.label[language];
  const value = editor.form.attributes[name];
  const set = (next: AttributeValue) => editor.edit(({ attributes }) => ({ attributes: { ...attributes, [name]: next } }));
  const clear = () => set('');

  if (attribute.type === 'choices')
    return <SeveralChoices label={label} choices={attribute.choices} picked={Array.isArray(value) ? value : []} onChange={set} />;

  if (attribute.type === 'choice') {
    const options = attribute.choices.map(choice => ({ value: choice.id, label: choice.label[language] }));
    if (options.length <= MOST_CHIPS) return <ChipField label={label} options={options} value={value} onChange={set} onClear={clear} />;
    return (
      <SelectField
        label={label}
        options={[{ value: '', label: t('selling.none') }, ...options]}
        value={value || undefined}
        onChange={set}
      />
    );
  }

  const typing = editor.typing(`attributes.${name}`);
  const text = { label, value: String(value ?? ''), onChangeText: set, ...typing };
  if (attribute.type === 'text') return <TextField {...text} />;
  if (attribute.type === 'dimensions')
    return <TextField {...text} suffix="cm" placeholder={t('selling.dimensionsExample')} autoCapitalize="none" />;

  const { min, max, unit, usual } = attribute;
  const error =
    typing.error &&
    `${typing.error} ${t('selling.between', { min: numberText(min, language), max: attributeText(attribute, max, language) })}`;
  const options = usual.map(amount => ({ value: amount, label: numberText(amount, language) }));
  return (
    <Column gap="none">
      <TextField {...text} error={error} inputMode="decimal" suffix={afterLabel(label, unit[language])} />
      {usual.length > 0 && (
        <ChipField
          label={label}
          hideLabel
          scrolls
          options={options}
          value={editor.fields.attributes[name]}
          onChange={set}
          onClear={clear}
        />
      )}
    </Column>
  );
}

interface SeveralProps {
  label: string;
  choices: Choice[];
  picked: string[];
  onChange: (picked: string[]) => void;
}

function SeveralChoices({ label, choices, picked, onChange }: SeveralProps) {
  const { box } = useFieldBox();
  const { t, language } = useWords();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const text = choices.flatMap(choice => (picked.includes(choice.id) ? [choice.label[language]] : [])).join(', ') || t('common.choose');
  const toggle = (id: string) => onChange(picked.includes(id) ? picked.filter(other => other !== id) : [...picked, id]);

  return (
    <FieldFrame label={label}>
      <Touchable aria-label={`${label}, ${text}`} onPress={() => setOpen(true)} style={box}>
        <AppText grow colour={picked.length > 0 ? 'text' : 'muted'}>
          {text}
        </AppText>
        <Icon path={mdiChevronDown} colour="muted" />
      </Touchable>
      <Sheet visible={isOpen} title={label} onClose={close} footer={<Button label={t('selling.done')} onPress={close} />}>
        <ChipRow>
          {choices.map(choice => (
            <Chip key={choice.id} label={choice.label[language]} selected={picked.includes(choice.id)} onPress={() => toggle(choice.id)} />
          ))}
        </ChipRow>
      </Sheet>
    </FieldFrame>
  );
}
