import { useContext, useEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { LatePropsContext } from '../contexts/lateProps';

type Controlled = Pick<TextInputProps, 'value' | 'onChangeText'>;

/** Where `value` comes late, holds what was typed until it has. A TextInput would otherwise undo each key, and move the cursor. */
export function useTypedText({ value, onChangeText }: Controlled): Controlled {
  const isLate = useContext(LatePropsContext);
  const [typed, setTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The text is meant to last for one commit.
  useEffect(() => setTyped(undefined), [typed]);
  if (!isLate || value === undefined) return { value, onChangeText };
  return {
    value: typed ?? value,
    onChangeText(text) {
      setTyped(text);
      onChangeText?.(text);
    },
  };
}
