import './locales';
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
import { sharedServices, type AppServices } from './services/appServices';

export function App({ services = sharedServices() }: { services?: AppServices }) {
  const launch = useLaunch(services);
  // What the device kept shows at once, and is checked again however recent it is: a reload must bring today's prices.
  const markRestoredStale = () => services.queryClient.invalidateQueries({ refetchType: 'none' });

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <Presentation>
        <CrashGuard>
          <ServicesContext value={services}>
            <PersistQueryClientProvider client={services.queryClient} persistOptions={services.queryStorage} onSuccess={markRestoredStale}>
              <GestureRoot>
                <OverlayHost>{launch && <AppNavigation opensOnSignIn={launch.opensOnSignIn} />}</OverlayHost>
              </GestureRoot>
            </PersistQueryClientProvider>
          </ServicesContext>
        </CrashGuard>
      </Presentation>
    </SafeAreaProvider>
  );
}
