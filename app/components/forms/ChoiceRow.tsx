import {
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiRadioboxBlank,
  mdiRadioboxMarked,
  mdiToggleSwitch,
  mdiToggleSwitchOffOutline,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const MARKS = {
  checkbox: { on: mdiCheckboxMarked, off: mdiCheckboxBlankOutline, size: 24 },
  radio: { on: mdiRadioboxMarked, off: mdiRadioboxBlank, size: 24 },
  switch: { on: mdiToggleSwitch, off: mdiToggleSwitchOffOutline, size: 44 },
};

interface Props {
  kind: keyof typeof MARKS;
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  icon?: string;
  leading?: ReactNode;
  disabled?: boolean;
  /** Without side padding, to line up with a form's fields. */
  flush?: boolean;
}

/** A switch, tick box or radio button whose whole row is the target. */
export function ChoiceRow({ kind, label, hint, checked, onChange, flush, ...props }: Props) {
  const { on, off, size } = MARKS[kind];
  return (
    <ListRow
      {...props}
      role={kind}
      aria-checked={checked}
      title={label}
      subtitle={hint}
      chevron={false}
      trailing={<Icon path={checked ? on : off} size={size} colour={checked ? 'primary' : 'outline'} />}
      onPress={() => onChange(kind === 'radio' || !checked)}
      style={[styles.row, flush && styles.flush]}
    />
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52, paddingVertical: 4 }, flush: { paddingHorizontal: 0 } });
