import { dialLink, smsLink, WHATSAPP_STORE_PAGES, whatsappAppLink } from '@marketplace/contract/contact/contactLinks';
import { AppState, Linking, Platform, Share } from 'react-native';
import type { OutsideApps } from './outsideAppsTypes';

const system = () => (Platform.OS === 'ios' ? 'ios' : 'android');

// Tried, not asked about first: since Android 11 `canOpenURL` denies apps that are there.
const opens = (url: string): Promise<boolean> =>
  Linking.openURL(url).then(
    // iOS's simulator answers false for `tel:`, where a phone would reject.
    (wasOpened: unknown) => wasOpened !== false,
    () => false
  );

const backInFront = () =>
  new Promise<void>(resolve => {
    const watch = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      watch.remove();
      resolve();
    });
  });

export const outsideApps: OutsideApps = {
  async dial(phone) {
    const link = dialLink(phone);
    if (await opens(link)) return true;
    // iOS also rejects when its "Call?" prompt is cancelled, so only this can tell that there is no dialer.
    return Platform.OS === 'ios' && Linking.canOpenURL(link).catch(() => false);
  },

  async whatsapp(phone, text) {
    if (await opens(whatsappAppLink(phone, text))) return true;
    if (await opens(WHATSAPP_STORE_PAGES[system()])) await backInFront();
    return false;
  },

  sms: (phone, text) => opens(smsLink(phone, text, system())),

  async share({ title, link }) {
    await Share.share({ message: `${title}\n${link}` });
    return true;
  },
};
