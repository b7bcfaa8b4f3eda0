import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import { useTypedText } from '../../hooks/useTypedText';
import { TOUCH_TARGET, TYPE } from '../../utils/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { FieldFrame, useFieldBox, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: string;
  /** A unit, or a control, at the end of the box. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, optional, hint, error, style, icon, suffix, onFocus, onBlur, ...props }: TextFieldProps) {
  const styles = useStyles();
  const box = useFieldBox();
  const colours = usePalette();
  const [focused, setFocused] = useState(false);
  const text = useTypedText(props);

  return (
    <FieldFrame {...{ label, hideLabel, optional, hint, error, style }}>
      <View style={[box.box, focused && box.focused, Boolean(error) && box.invalid]}>
        {icon && <Icon path={icon} size={20} colour="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colours.muted}
          {...props}
          {...text}
          style={[styles.input, props.multiline && styles.multiline]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {typeof suffix === 'string' ? <AppText colour="muted">{suffix}</AppText> : suffix}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(colours => ({
  // The box shows the focus, so the browser's own ring is turned off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET - 2,
    padding: 0,
    fontSize: TYPE.body.fontSize,
    color: colours.text,
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
}));
