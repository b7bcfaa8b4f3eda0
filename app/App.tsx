import './locales';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './components/ui/CrashGuard';
import { Presentation } from './contexts/presentation';
import { ServicesContext } from './contexts/services';
import { useLaunch } from './hooks/useLaunch';
import { AppNavigation } from './navigation/AppNavigation';
import { createAppServices, type AppServices } from './services/appServices';

export function App({ services: given }: { services?: AppServices }) {
  const [services] = useState(() => given ?? createAppServices());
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
              {launch && <AppNavigation opensOnSignIn={launch.opensOnSignIn} />}
            </PersistQueryClientProvider>
          </ServicesContext>
        </CrashGuard>
      </Presentation>
    </SafeAreaProvider>
  );
}
