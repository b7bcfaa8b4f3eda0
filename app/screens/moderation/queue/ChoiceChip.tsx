import { useState } from 'react';
import { OptionSheet, type OptionSheetProps } from '../../../components/forms/OptionSheet';
import { Chip } from '../../../components/ui/Chip';

/** A chip that shows its `title` until an option is chosen. */
export function ChoiceChip<Value>(props: Omit<OptionSheetProps<Value>, 'onClose'>) {
  const [isOpen, setOpen] = useState(false);
  const chosen = props.options.find(({ value }) => value !== undefined && value === props.value);
  return (
    <>
      <Chip label={chosen?.label ?? props.title} selected={Boolean(chosen)} opens onPress={() => setOpen(true)} />
      {isOpen && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
