import { memo, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DemoMark } from '../components/ui/DemoMark';
import { OfflineBanner } from '../components/ui/OfflineBanner';
import { ToastHost } from '../components/ui/ToastHost';
import { useSessionEffects } from '../hooks/accounts/useSessionEffects';
import { useFreshTap } from '../hooks/contact/useFreshTap';
import { useTapDelivery } from '../hooks/contact/useTapDelivery';
import { useIncomingShares } from '../hooks/listings/selling/useIncomingShares';
import { useHiddenListings } from '../hooks/moderation/reports/useHiddenListings';
import { useLiveUpdates } from '../hooks/notices/useLiveUpdates';
import { useOfflineFavourites } from '../hooks/saved/useFavouriteLists';
import { useNextServerPage } from '../hooks/site/useNextServerPage';
import { useServerPageReplacement } from '../hooks/site/useServerPageReplacement';
import { themedStyles } from '../hooks/useTheme';
import { useWidth } from '../hooks/useWidth';
import { deferredPart } from '../screens/deferred';
import { WaitingDrafts } from '../screens/listings/selling/WaitingDrafts';
import { ReportHost } from '../screens/moderation/reports/ReportHost';
import { TopBar } from './TopBar';
import { usePrefetch } from './usePrefetch';
import { WithListingPreview } from './WithListingPreview';

/** What runs for as long as the app does. Apart from the frame, which is drawn again at every change of screen. */
const Background = memo(function Background() {
  useSessionEffects();
  useLiveUpdates();
  useTapDelivery();
  useOfflineFavourites();
  useServerPageReplacement();
  useNextServerPage();
  useHiddenListings();
  useIncomingShares();
  return (
    <>
      <DemoMark />
      <ToastHost />
      <WaitingDrafts />
    </>
  );
});

const TapBanner = deferredPart(() => import('../screens/contact/seller/TapBanner'), 'TapBanner');

const FreshTap = memo(function FreshTap() {
  const { tap, dismiss } = useFreshTap();
  return tap && <TapBanner tap={tap} onClose={dismiss} />;
});

/** What is there on every screen. */
export function AppFrame({ currentScreen, children }: { currentScreen: string | undefined; children: ReactNode }) {
  const styles = useStyles();
  const { isDesktop } = useWidth();
  usePrefetch(currentScreen);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.app}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
        <View style={styles.fill}>
          <OfflineBanner />
          <FreshTap />
          {isDesktop && <TopBar currentScreen={currentScreen} />}
          <View role="main" style={styles.fill}>
            <WithListingPreview>{children}</WithListingPreview>
          </View>
          <Background />
          <ReportHost currentScreen={currentScreen} />
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colours => ({ app: { flex: 1, backgroundColor: colours.surface }, fill: { flex: 1 } }));
