import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldFrame, type FieldProps } from '../../../../components/forms/FieldFrame';
import { Chip, ChipRow } from '../../../../components/ui/Chip';

interface Props<Value> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: string; leading?: ReactNode }[];
  value: unknown;
  onChange: (value: Value) => void;
  /** Makes a second press on the chosen chip undo the choice. */
  onClear?: () => void;
  scrolls?: boolean;
}

/** One choice among a few, each a single tap away. */
export function ChipField<Value extends string | number>({ options, value, onChange, onClear, scrolls, ...field }: Props<Value>) {
  return (
    <FieldFrame {...field}>
      <View role="group" aria-label={field.label}>
        <ChipRow scrolls={scrolls}>
          {options.map(({ value: option, ...chip }) => (
            <Chip key={option} {...chip} selected={option === value} onPress={() => (option === value ? onClear?.() : onChange(option))} />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}
