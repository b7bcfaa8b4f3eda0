import { PRODUCT_NAME } from '@marketplace/contract/language';
import { mdiAccountCircleOutline, mdiShieldLockOutline } from '@mdi/js';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { CrashGuard } from '../components/ui/CrashGuard';
import { EmptyState } from '../components/ui/EmptyState';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { ScreenPlaceContext } from '../contexts/screenPlace';
import { hasProfile, useUser } from '../hooks/accounts/useUser';
import { useFocusReturn } from '../hooks/site/useFocusReturn';
import { isTabName, useGo } from '../hooks/useGo';
import { useWords } from '../hooks/useWords';
import type { NamedRoute } from './routeLists';

/** Hidden from the keyboard and screen readers, but still laid out: with no size, a FlashList mounts every row and loses its place. */
export const OUT_OF_REACH = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

// Hides a whole screen in the same way. `content-visibility` avoids restyling each element, which took a fifth of the time to respond to a
// tap. Older browsers lack it.
export const COVERED =
  Platform.OS === 'web' && CSS.supports('content-visibility', 'hidden') ? ({ contentVisibility: 'hidden' } as ViewStyle) : OUT_OF_REACH;

/** What surrounds every screen: its access rule, its error boundary, and hiding it while another is in front. */
export function ScreenSlot({ route }: { route: NamedRoute }) {
  const focused = useIsFocused();
  const focusReturn = useFocusReturn(focused);
  const isTab = isTabName(route.name);
  const place = useMemo(() => ({ focused, isTab }), [focused, isTab]);
  // The same element each time, so that a screen is not drawn again merely because another opens or closes.
  const screen = useMemo(() => (route.needs ? <Guarded route={route} /> : <route.screen />), [route]);

  // Home, beneath a shared link, downloads nothing until it is reached.
  const [wasShown, setShown] = useState(focused);
  if (focused && !wasShown) setShown(true);
  if (!wasShown) return null;

  return (
    <View {...focusReturn} style={[styles.slot, !focused && COVERED]}>
      <ScreenPlaceContext value={place}>
        <CrashGuard>{screen}</CrashGuard>
      </ScreenPlaceContext>
    </View>
  );
}

function Guarded({ route }: { route: NamedRoute }) {
  const { t } = useWords();
  const go = useGo();
  const user = useUser();
  const isSignedIn = hasProfile(user);
  if (isSignedIn && (route.needs !== 'moderator' || user?.role === 'moderator')) return <route.screen key={user?.id} />;

  return (
    <ScreenFrame title={isTabName(route.name) ? t(`common.tabs.${route.name}`) : PRODUCT_NAME}>
      {isSignedIn ? (
        <EmptyState
          icon={mdiShieldLockOutline}
          title={t('signIn.moderatorsOnly')}
          action={{ label: t('common.goHome'), onPress: () => go.to('Home') }}
        />
      ) : (
        <EmptyState
          icon={mdiAccountCircleOutline}
          title={t('signIn.needed')}
          hint={t('signIn.neededHint')}
          action={{ label: t(user ? 'signIn.finishProfile' : 'signIn.title'), onPress: () => go.to('SignIn') }}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ slot: { flex: 1 } });
