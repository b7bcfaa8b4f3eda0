import type { contact as english } from '../../en/landing/contact';
import type { Translation } from '../../types';

export const contact: Translation<typeof english> = {
  showNumber: 'Voir le numéro',
  sellerNumber: 'Numéro du vendeur',
  forBoth: 'Appels et WhatsApp',
  forCalls: 'Appels',
  forWhatsapp: 'WhatsApp',
  sameNetwork: 'L’appel coûte moins cher depuis une SIM {{network}}.',
  noDialer: 'Composez ce numéro sur votre téléphone.',
  copy: 'Copier',
  copied: 'Copié',
  numberRemoved: 'Le vendeur a retiré ce numéro.',
  noWhatsapp: 'WhatsApp ne s’est pas ouvert',
  noWhatsappHint: 'Vous pouvez envoyer le même message au vendeur par SMS.',
  sendSms: 'Envoyer un SMS',
  retryWhatsapp: 'Réessayer WhatsApp',
  linkCopied: 'Lien copié',

  received: 'Appels et messages',
  callMeBack: 'Rappelez-moi',
  callRequested: 'Un acheteur demande à être rappelé pour «\u00A0{{title}}\u00A0».',
  offer: {
    amount: 'Votre offre',
    asking: 'Le vendeur demande {{price}}.',
    above: 'C’est plus que le prix demandé, {{price}}.',
    send: 'Envoyer mon offre',
    without: 'Demander sans faire d’offre',
  },
  recent: 'Contactés récemment',

  call: 'Appeler',
  whatsapp: 'WhatsApp',
  safety: 'Voyez l’article avant d’envoyer de l’argent.',
  askSeller: 'Une question au vendeur',
  question: { available: 'Disponible\u00A0?', last_price: 'Dernier prix\u00A0?', delivery: 'Livraison chez moi\u00A0?' },
  message: {
    opening: {
      interest: 'Bonjour, cet article m’intéresse.',
      available: 'Bonjour, cet article est-il toujours disponible ?',
      last_price: 'Bonjour, quel est votre dernier prix ?',
      delivery: 'Bonjour, livrez-vous dans ma ville ?',
    },
    offer: 'Bonjour, je vous propose {{amount}}. Quel est votre dernier prix ?',
    deliveryTo: 'Bonjour, livrez-vous à {{city}} ?',
    size_shoes: 'Pointure : {{size}}',
    size: 'Taille : {{size}}',
    reference: 'Réf. {{reference}}',
    shop: 'Bonjour, j’ai vu votre boutique {{name}} sur {{product}}.',
  },
};
