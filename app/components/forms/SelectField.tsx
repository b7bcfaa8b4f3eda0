import { mdiChevronDown } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useWords } from '../../hooks/useWords';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { FieldFrame, useFieldBox, type FieldProps } from './FieldFrame';
import { OptionSheet, type Option } from './OptionSheet';

export interface SelectFieldProps<Value> extends FieldProps {
  /** To let the choice be cleared, include an option whose value is null. */
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  icon?: string;
  disabled?: boolean;
  /** Drawn above the options, and given a function that closes the sheet. */
  sheetHeader?: (close: () => void) => ReactNode;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder,
  icon,
  disabled,
  sheetHeader,
  ...field
}: SelectFieldProps<Value>) {
  const box = useFieldBox();
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const chosen = options.find(option => option.value === value);
  const text = chosen?.label ?? placeholder ?? t('common.choose');
  const shownIcon = chosen?.icon ?? icon;

  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}, ${text}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[box.box, Boolean(field.error) && box.invalid]}
      >
        {chosen?.leading ?? (shownIcon && <Icon path={shownIcon} size={20} colour="muted" />)}
        <AppText grow colour={chosen ? 'text' : 'muted'}>
          {text}
        </AppText>
        <Icon path={mdiChevronDown} colour="muted" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChoose={onChange}
          onClose={close}
          header={sheetHeader?.(close)}
        />
      )}
    </FieldFrame>
  );
}
