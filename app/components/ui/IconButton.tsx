import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SPACE, TOUCH_TARGET, type Tint } from '../../utils/theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: string;
  label: string;
  colour?: Tint;
  size?: number;
  count?: number;
}

export function IconButton({ icon, label, colour, size, count, style, ...props }: Props) {
  const { t } = useWords();
  return (
    <Touchable aria-label={count ? t('common.withCount', { label, count }) : label} {...props} style={[styles.button, style]}>
      <Icon path={icon} colour={colour} size={size} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  badge: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
