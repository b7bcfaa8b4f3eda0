import {
  mdiAccount,
  mdiAccountOutline,
  mdiCart,
  mdiCartOutline,
  mdiHome,
  mdiHomeOutline,
  mdiMagnify,
  mdiPlusCircle,
  mdiPlusCircleOutline,
} from '@mdi/js';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { BarLabel } from '../components/ui/BarLabel';
import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import type { TabName } from '../hooks/useGo';
import { themedStyles } from '../hooks/useTheme';
import { useWidth } from '../hooks/useWidth';
import { useWords } from '../hooks/useWords';
import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from '../utils/theme';
import type { NamedRoute } from './routeLists';

const ICONS: Record<TabName, [resting: string, current: string]> = {
  Home: [mdiHomeOutline, mdiHome],
  Search: [mdiMagnify, mdiMagnify],
  Sell: [mdiPlusCircleOutline, mdiPlusCircle],
  Cart: [mdiCartOutline, mdiCart],
  Account: [mdiAccountOutline, mdiAccount],
};

// Narrower than this, as in a phone's browser at 200%, five labels cannot be read side by side.
const LABELS_FROM = 300;
// "Recherche" then fills its fifth of 360 px.
const LABEL_GROWTH = 1.1;

const useNoBadge = () => 0;

interface Props {
  route: NamedRoute<TabName>;
  isCurrent: boolean;
  /** The label beside the icon, as in the desktop's bar. */
  inline?: boolean;
  onPress: (name: TabName) => void;
}

export const TabButton = memo(function TabButton({ route: { name, useBadge = useNoBadge }, isCurrent, inline, onPress }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const { width } = useWidth();
  const count = useBadge();
  const label = t(`common.tabs.${name}`);
  const ink = isCurrent ? 'primary' : 'muted';

  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      aria-label={count ? t('common.withCount', { label, count }) : label}
      onPress={() => onPress(name)}
      style={inline ? [styles.inline, isCurrent && styles.current] : styles.stacked}
    >
      <View style={!inline && [styles.capsule, isCurrent && styles.current]}>
        <Icon path={ICONS[name][isCurrent ? 1 : 0]} colour={ink} />
        {!inline && <CountBadge count={count} style={styles.badge} />}
      </View>
      {inline && (
        <AppText variant="label" colour={ink}>
          {label}
        </AppText>
      )}
      {!inline && width >= LABELS_FROM && (
        <BarLabel variant="tag" colour={ink} lineHeight={TYPE.tag.lineHeight} growsTo={LABEL_GROWTH}>
          {label}
        </BarLabel>
      )}
      {inline && <CountBadge count={count} />}
    </Touchable>
  );
});

const useStyles = themedStyles(colours => ({
  stacked: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: SPACE.xxs },
  capsule: { width: 56, maxWidth: '100%', height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  inline: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
  current: { backgroundColor: colours.primarySoft },
  badge: { position: 'absolute', top: -3, left: 32 },
}));
