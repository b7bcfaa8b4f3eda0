import { withoutStackedAccents } from '@marketplace/contract/text';
import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { TYPE, type Tint } from '../../utils/theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  colour?: Tint;
  centred?: boolean;
  /** Takes the room left in a row, and wraps within it. */
  grow?: boolean;
  /** Makes it a heading of that level for screen readers. The screen's title is level 1. */
  level?: 1 | 2 | 3;
}

const legible = (child: ReactNode) => (typeof child === 'string' ? withoutStackedAccents(child) : child);

export function AppText({ variant = 'body', colour = 'text', centred, grow, level, style, children, ...props }: Props) {
  const inks = useInks();
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  return (
    <Text {...heading} {...props} style={[styles[variant], inks[colour], centred && styles.centred, grow && styles.grow, style]}>
      {Array.isArray(children) ? Children.map(children, legible) : legible(children)}
    </Text>
  );
}

const styles = StyleSheet.create({ ...TYPE, centred: { textAlign: 'center' }, grow: { flex: 1, minWidth: 0 } });

const useInks = themedStyles(
  colours => Object.fromEntries(Object.entries(colours).map(([tint, color]) => [tint, { color }])) as Record<Tint, { color: string }>
);
