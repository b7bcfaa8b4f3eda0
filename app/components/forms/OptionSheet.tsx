import { nameKey } from '@marketplace/contract/text';
import { mdiMagnify } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from '../ui/Sheet';
import { ChoiceRow } from './ChoiceRow';
import { TextField } from './TextField';

const SEARCHABLE_FROM = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: string;
  leading?: ReactNode;
  /** Other names that find it. */
  aliases?: readonly string[];
}

export interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChoose: (value: Value) => void;
  onClose: () => void;
  /** Drawn above the options. */
  header?: ReactNode;
}

/** One choice among options, with a search box when they are many. Mount it to open it. */
export function OptionSheet<Value>({ title, options, value, onChoose, onClose, header }: OptionSheetProps<Value>) {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const searchable = options.length >= SEARCHABLE_FROM;
  const shown = options.filter(({ label, aliases = [] }) => [label, ...aliases].some(name => nameKey(name).includes(nameKey(typed))));
  const search = t('common.search');

  return (
    <Sheet
      visible
      flush
      title={title}
      onClose={onClose}
      tall={searchable}
      top={
        searchable && <TextField label={search} hideLabel placeholder={search} icon={mdiMagnify} value={typed} onChangeText={setTyped} />
      }
    >
      {header}
      <View role="radiogroup" aria-label={title}>
        {shown.map(({ value: option, aliases, ...row }) => (
          <ChoiceRow
            key={String(option)}
            {...row}
            kind="radio"
            checked={option === value}
            onChange={() => {
              onClose();
              onChoose(option);
            }}
          />
        ))}
      </View>
      {shown.length === 0 && <EmptyState icon={mdiMagnify} title={t('common.noChoice')} />}
    </Sheet>
  );
}
