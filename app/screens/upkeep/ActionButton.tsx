import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable, type TouchableProps } from '../../components/ui/Touchable';
import { SPACE, TOUCH_TARGET } from '../../utils/theme';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  icon: string;
  label: string;
  danger?: boolean;
}

/** An icon over its label, so that five fit across a small phone. */
export function ActionButton({ icon, label, danger, ...props }: Props) {
  const ink = danger ? 'danger' : 'primary';
  return (
    <Touchable aria-label={label} {...props} style={styles.button}>
      <Icon path={icon} size={20} colour={ink} />
      <AppText variant="caption" colour={ink} centred maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  label: { maxWidth: 76 },
});
