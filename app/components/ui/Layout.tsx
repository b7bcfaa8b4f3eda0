import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { SPACE, type Space } from '../../utils/theme';

interface Props extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
}

/** Children one under the other. */
export function Column({ gap = 'md', padding, align, justify, grow, style, ...props }: Props) {
  const spacing = { gap: SPACE[gap], padding: padding && SPACE[padding], alignItems: align, justifyContent: justify };
  return <View {...props} style={[spacing, grow && styles.grow, style]} />;
}

/** Children side by side. */
export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column gap="sm" align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const styles = StyleSheet.create({ grow: { flex: 1, minWidth: 0 }, row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });

const useStyles = themedStyles(colours => ({ divider: { height: 1, backgroundColor: colours.border } }));
