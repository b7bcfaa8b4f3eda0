import type { contact as english } from '../en/contact';
import type { Translation } from '../translation';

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

  recent: 'Contactés récemment',
  recentHint: 'Les articles pour lesquels vous appelez ou écrivez restent ici, pour recontacter le vendeur ou signaler un problème.',
  last: { call: 'Appel, {{age}}', whatsapp: 'WhatsApp, {{age}}' },
  unreachable: 'Ce vendeur n’est plus joignable.',
  removed: 'Retiré de la liste',
};
