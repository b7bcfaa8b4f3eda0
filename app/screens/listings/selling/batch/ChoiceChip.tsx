import { useState } from 'react';
import { OptionSheet, type Option } from '../../../../components/forms/OptionSheet';
import { Chip } from '../../../../components/ui/Chip';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A select field small enough for a row. It shows its label until something is chosen. */
export function ChoiceChip<Value>({ label, options, value, onChange }: Props<Value>) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <Chip
        opens
        label={chosen?.label ?? label}
        aria-label={chosen ? `${label}, ${chosen.label}` : label}
        leading={chosen?.leading}
        onPress={() => setOpen(true)}
      />
      {isOpen && <OptionSheet title={label} options={options} value={value} onChoose={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
