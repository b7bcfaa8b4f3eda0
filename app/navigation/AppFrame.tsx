import { memo, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DemoMark } from '../components/DemoMark';
import { OfflineBanner } from '../components/OfflineBanner';
import { ToastHost } from '../components/ToastHost';
import { useFavouritesKeptOffline } from '../hooks/browse/useFavouriteLists';
import { useTapDelivery } from '../hooks/contact/useTapDelivery';
import { useLiveUpdates } from '../hooks/notices/useLiveUpdates';
import { useHiddenListings } from '../hooks/reports/useHiddenListings';
import { useSessionEffects } from '../hooks/session/useSessionEffects';
import { useUser } from '../hooks/session/useUser';
import { useFirstViewReplacement } from '../hooks/useFirstViewReplacement';
import { useNextFirstView } from '../hooks/useNextFirstView';
import { themedStyles } from '../hooks/useTheme';
import { useWidth } from '../hooks/useWidth';
import { loadDeferred } from '../screens/deferred';
import { ReportHost } from '../screens/reports/ReportHost';
import { WaitingDrafts } from '../screens/selling/WaitingDrafts';
import { TopBar } from './TopBar';
import { WithGlance } from './WithGlance';

// Long enough for the first screen's photos to have the network to themselves.
const PREFETCH_AFTER_MS = 3000;

/** What runs for as long as the app does. Apart from the frame, which is drawn again at every change of screen. */
const Background = memo(function Background() {
  useSessionEffects();
  useLiveUpdates();
  useTapDelivery();
  useFavouritesKeptOffline();
  useFirstViewReplacement();
  useNextFirstView();
  useHiddenListings();
  return (
    <>
      <DemoMark />
      <ToastHost />
      <WaitingDrafts />
    </>
  );
});

/** What is there on every screen. */
export function AppFrame({ currentScreen, children }: { currentScreen: string | undefined; children: ReactNode }) {
  const styles = useStyles();
  const { isDesktop } = useWidth();

  // Data is dear, and a guest who only looks and calls never needs the deferred module.
  const willNeedMore = useUser() !== null || currentScreen === 'Account';
  useEffect(() => {
    if (!willNeedMore) return;
    const timer = setTimeout(loadDeferred, PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [willNeedMore]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.app}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
        <View style={styles.fill}>
          <OfflineBanner />
          {isDesktop && <TopBar currentScreen={currentScreen} />}
          <View role="main" style={styles.fill}>
            <WithGlance>{children}</WithGlance>
          </View>
          <Background />
          <ReportHost currentScreen={currentScreen} />
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colours => ({ app: { flex: 1, backgroundColor: colours.surface }, fill: { flex: 1 } }));
