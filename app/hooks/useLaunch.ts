import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { switchLanguage } from '../locales';
import { loadContactBook } from '../repositories/contactBook';
import { chosenLanguage, hasLaunched } from '../repositories/preferences';
import { loadSignInProgress, signInProgress } from '../repositories/signInProgress';
import type { AppServices } from '../services/appServices';
import { restoreClock } from '../services/clock';
import { log } from '../utils/log';

interface Launch {
  opensOnSignIn: boolean;
}

async function launch({ session, connection }: AppServices): Promise<Launch> {
  connection.watch();
  const [language, launchedBefore] = await Promise.all([
    chosenLanguage.read(),
    hasLaunched.read(),
    session.restore(),
    loadContactBook(),
    loadSignInProgress(),
    restoreClock(),
  ]);
  await switchLanguage(language);
  hasLaunched.write(true).catch(log.warn);
  // The website opens on its content; a phone app opens on sign-in when it is fresh, or was ended while a code was on its way.
  const wantsSignIn = !launchedBefore || Boolean(signInProgress.getState().code);
  return { opensOnSignIn: Platform.OS !== 'web' && wantsSignIn && !session.store.getState().user };
}

/** Reads what the device remembers. It never waits for the network. */
export function useLaunch(services: AppServices): Launch | undefined {
  const [launched, setLaunched] = useState<Launch>();
  useEffect(() => void launch(services).then(setLaunched), [services]);
  return launched;
}
