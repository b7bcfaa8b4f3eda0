import './locales';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './components/ui/CrashGuard';
import { GestureRoot } from './components/ui/GestureRoot';
import { OverlayHost } from './components/ui/Overlay';
import { Presentation } from './contexts/presentation';
import { ServicesContext } from './contexts/services';
import { useLaunch } from './hooks/useLaunch';
import { AppNavigation } from './navigation/AppNavigation';
import { prefetchServerInfo } from './queries/server';
import { keepReplies } from './services/api/queries';
import { sharedServices, type AppServices } from './services/appServices';
import { pageReplies } from './services/site/serverPage';

export function App({ services = sharedServices() }: { services?: AppServices }) {
  const launch = useLaunch(services);

  function onRestored() {
    // What the device kept shows at once, and is checked again however recent it is: a reload must bring today's prices.
    void services.queryClient.invalidateQueries({ refetchType: 'none' });
    const replies = pageReplies();
    keepReplies(services.queryClient, replies);
    if (replies.length > 0) prefetchServerInfo(services);
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <Presentation>
        <CrashGuard>
          <ServicesContext value={services}>
            <PersistQueryClientProvider client={services.queryClient} persistOptions={services.queryStorage} onSuccess={onRestored}>
              <GestureRoot>
                <OverlayHost>{launch && <OnceRestored opensOnSignIn={launch.opensOnSignIn} />}</OverlayHost>
              </GestureRoot>
            </PersistQueryClientProvider>
          </ServicesContext>
        </CrashGuard>
      </Presentation>
    </SafeAreaProvider>
  );
}

/** So that the first screen is drawn once, with its data. */
const OnceRestored = (props: { opensOnSignIn: boolean }) => (useIsRestoring() ? null : <AppNavigation {...props} />);
