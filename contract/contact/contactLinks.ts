export const CHANNELS = ['call', 'whatsapp'] as const;
export type Channel = (typeof CHANNELS)[number];

export const WHATSAPP_STORE_PAGES = {
  android: 'https://play.google.com/store/apps/details?id=com.whatsapp',
  ios: 'https://apps.apple.com/app/id310633997',
};

// Browsers rewrite some of the marks that encodeURIComponent leaves alone, and not all in the same way.
const encodeText = (text: string): string =>
  encodeURIComponent(text).replace(/[!'()*]/g, mark => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);

/** WhatsApp wants digits only. E.164 has no trunk zero, so only the plus has to go. */
const digitsOf = (e164: string): string => e164.slice(1);

export const dialLink = (e164: string): string => `tel:${e164}`;

export const whatsappAppLink = (e164: string, text: string): string => `whatsapp://send?phone=${digitsOf(e164)}&text=${encodeText(text)}`;

export const whatsappWebLink = (e164: string, text: string): string => `https://wa.me/${digitsOf(e164)}?text=${encodeText(text)}`;

export const smsLink = (e164: string, text: string, system: keyof typeof WHATSAPP_STORE_PAGES): string =>
  `sms:${e164}${system === 'ios' ? '&' : '?'}body=${encodeText(text)}`;
