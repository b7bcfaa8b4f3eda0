import type { Ref } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { FieldFrame, type FieldProps } from '../../components/FieldFrame';
import { CODE_DIGITS } from '../../hooks/session/usePhoneSignIn';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import { RADIUS, SPACE, TYPE } from '../../utils/theme';

interface Props extends FieldProps {
  disabled?: boolean;
  onChange?: (code: string) => void;
  onFilled?: (code: string) => void;
  ref?: Ref<OtpInputRef>;
}

/** Six boxes for an SMS code, which the phone offers to fill in. */
export function CodeField({ disabled, onChange, onFilled, ref, ...field }: Props) {
  const styles = useStyles();
  const colours = usePalette();
  return (
    <FieldFrame {...field}>
      <OtpInput
        ref={ref}
        numberOfDigits={CODE_DIGITS}
        disabled={disabled}
        focusColor={colours.primary}
        hideStick
        onTextChange={onChange}
        onFilled={onFilled}
        textInputProps={{ 'aria-label': field.label }}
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
