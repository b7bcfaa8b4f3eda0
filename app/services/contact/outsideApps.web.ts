import { dialLink, whatsappWebLink } from '@marketplace/contract/contact/contactLinks';
import { Linking } from 'react-native';
import { BREAKPOINTS } from '../../utils/theme';
import type { OutsideApps } from './outsideAppsTypes';

// A browser never says whether `tel:` led anywhere. Phones have "Mobi" in their name, and so did older iPads.
const isTelephone = () => window.innerWidth < BREAKPOINTS.tablet || /^(?!.*iPad).*Mobi/.test(navigator.userAgent);

/** Nothing here awaits before opening: a browser allows a new tab or a share sheet only within the click. */
export const outsideApps: OutsideApps = {
  async dial(phone) {
    if (!isTelephone()) return false;
    await Linking.openURL(dialLink(phone));
    return true;
  },

  async whatsapp(phone, text) {
    const link = whatsappWebLink(phone, text);
    // The click has lapsed if the number had to be fetched first, and a new tab would be blocked.
    if (navigator.userActivation?.isActive === false) window.location.assign(link);
    else await Linking.openURL(link);
    return true;
  },

  // Never offered: wa.me has its own page for people without WhatsApp.
  sms: async () => false,

  async share({ title, link }) {
    try {
      await navigator.share({ title, url: link });
      return true;
    } catch (error) {
      return error instanceof DOMException && error.name === 'AbortError';
    }
  },
};
