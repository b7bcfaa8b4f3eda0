import { mdiChevronDown, mdiClose } from '@mdi/js';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../utils/theme';
import { toggleState } from '../../utils/toggleState';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Give it, true or false, for a chip that is a choice. */
  selected?: boolean;
  icon?: string;
  /** Drawn before the label, such as a colour swatch. */
  leading?: ReactNode;
  count?: number;
  /** Shows a cross: pressing the chip removes it. */
  removable?: boolean;
  /** Shows an arrow: pressing the chip opens its choices. */
  opens?: boolean;
}

export function Chip({ label, selected, icon, leading, count, removable, opens, style, ...props }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const isOn = selected || removable;
  const ink = isOn ? 'primary' : 'text';
  const name = count === undefined ? label : t('common.withCount', { label, count });
  const state = opens ? undefined : props.role === 'tab' ? { 'aria-selected': selected } : toggleState(selected);

  return (
    <Touchable aria-label={removable ? t('common.removeNamed', { name }) : name} {...state} {...props} style={[styles.target, style]}>
      <View style={[styles.chip, isOn && styles.on]}>
        {leading}
        {icon && <Icon path={icon} size={18} colour={isOn ? 'primary' : 'muted'} />}
        <AppText variant="label" colour={ink} style={styles.label}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="small" colour={isOn ? 'primary' : 'muted'}>
            {count}
          </AppText>
        )}
        {opens && <Icon path={mdiChevronDown} size={16} colour={ink} />}
        {removable && <Icon path={mdiClose} size={16} colour={ink} />}
      </View>
    </Touchable>
  );
}

interface RowProps {
  children: ReactNode;
  /** One line that scrolls sideways on a phone. Otherwise, and always on a desktop, the chips wrap. */
  scrolls?: boolean;
  /** Pads the ends, for a row that runs from edge to edge. */
  inset?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function ChipRow({ children, scrolls, inset, scrollRef }: RowProps) {
  const styles = useStyles();
  const { isDesktop } = useWidth();
  const row = [styles.row, inset && styles.inset];
  if (!scrolls || isDesktop) return <View style={[row, styles.wrap]}>{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(colours => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center', borderRadius: RADIUS.xl },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  on: { borderColor: colours.primary, backgroundColor: colours.primarySoft },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: SPACE.md },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
