import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useUser } from '../hooks/accounts/useUser';
import { useOnline } from '../hooks/useOnline';
import { loadAllDeferred } from '../screens/deferred';
import { STACK_ROUTES } from './routeLists';
import { ROUTES } from './routes';

// Long enough for the first screen's photos to have the network to themselves.
const PREFETCH_AFTER_MS = 3000;

const OFFER_SIGN_IN = ['Sell', 'Cart', 'Account', 'Favourites'];
const STAFF_SCREENS = STACK_ROUTES.flatMap(({ needs, screen }) => (needs === 'moderator' ? screen : []));

/**
 * On the website, downloads screens before they are opened, so that they open at once and offline. Mobile data is expensive, so a
 * guest who only browses and calls gets none.
 */
export function usePrefetch(currentScreen = ''): void {
  const role = useUser()?.role;
  const canDownload = useOnline() && Platform.OS === 'web';
  const maySignIn = !role && OFFER_SIGN_IN.includes(currentScreen);

  useEffect(() => {
    if (canDownload && maySignIn) void ROUTES.SignIn.screen.load?.();
  }, [canDownload, maySignIn]);

  useEffect(() => {
    if (!canDownload || !role) return;
    const timer = setTimeout(() => loadAllDeferred(role === 'moderator' ? [] : STAFF_SCREENS), PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [canDownload, role]);
}
