import { CODE_DIGITS, codeDigitsIn } from '@marketplace/contract/accounts/phoneCodes';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { FieldFrame, type FieldProps } from '../../../components/forms/FieldFrame';
import { themedStyles, usePalette } from '../../../hooks/useTheme';
import { RADIUS, SPACE, TYPE } from '../../../utils/theme';

export type CodeFieldHandle = Pick<OtpInputRef, 'clear' | 'focus'>;

interface Props extends FieldProps {
  disabled?: boolean;
  onChange?: (code: string) => void;
  onFilled?: (code: string) => void;
  ref?: Ref<CodeFieldHandle>;
}

/** Six boxes for an SMS code, which the phone offers to fill in. */
export function CodeField({ disabled, onChange, onFilled, ref, ...field }: Props) {
  const styles = useStyles();
  const colours = usePalette();
  const input = useRef<OtpInputRef>(null);
  const held = useRef('');
  useImperativeHandle(ref, () => ({ clear: () => input.current?.setValue(''), focus: () => input.current?.focus() }));

  // In place of the library's own handler, which would cut a pasted "123 456" at six characters.
  function type(typed: string) {
    const pasted = typed.startsWith(held.current) ? codeDigitsIn(typed.slice(held.current.length), CODE_DIGITS) : '';
    const code = pasted.length === CODE_DIGITS ? pasted : codeDigitsIn(typed, CODE_DIGITS);
    if (code !== held.current) input.current?.setValue(code);
  }

  return (
    <FieldFrame {...field}>
      <OtpInput
        ref={input}
        numberOfDigits={CODE_DIGITS}
        disabled={disabled}
        focusColor={colours.primary}
        hideStick
        onTextChange={code => {
          held.current = code;
          onChange?.(code);
        }}
        onFilled={onFilled}
        textInputProps={{ 'aria-label': field.label, maxLength: undefined, onChangeText: type }}
        textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: 1.5 }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: styles.box,
          focusedPinCodeContainerStyle: styles.focused,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles(colours => ({
  boxes: { gap: SPACE.sm },
  box: { flex: 1, height: 56, borderRadius: RADIUS.md, borderColor: colours.outline, backgroundColor: colours.surface },
  focused: { borderWidth: 2 },
  digit: { ...TYPE.display, color: colours.text },
}));
