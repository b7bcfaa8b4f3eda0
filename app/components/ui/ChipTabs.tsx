import { View } from 'react-native';
import { Chip, ChipRow } from './Chip';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chips that switch between the lists of one screen, announced as tabs. */
export function ChipTabs<Value extends string>({ label, options, value: current, onChange }: Props<Value>) {
  return (
    <View role="tablist" aria-label={label}>
      <ChipRow>
        {options.map(({ value, label: name }) => (
          <Chip key={value} role="tab" label={name} selected={value === current} onPress={() => onChange(value)} />
        ))}
      </ChipRow>
    </View>
  );
}
