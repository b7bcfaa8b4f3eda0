import type { contact as english } from '../../en/deferred/contact';
import type { Translation } from '../../types';

export const contact: Translation<typeof english> = {
  recentHint: 'Les articles pour lesquels vous appelez ou écrivez restent ici, pour recontacter le vendeur ou signaler un problème.',
  last: { call: 'Appel, {{age}}', whatsapp: 'WhatsApp, {{age}}' },
  unreachable: 'Ce vendeur n’est plus joignable.',
  removed: 'Retiré de la liste',
  request: {
    intro: 'Pas d’unités\u00A0? Le vendeur peut vous appeler.',
    consent: '{{shop}} verra votre nom, votre numéro {{phone}} et cet article pendant {{days}} jours.',
    send: 'Donner mon numéro',
    sent: 'Le vendeur a votre numéro',
    withdrawn: 'Demande retirée',
    waiting: 'À rappeler',
    greeting: 'Bonjour, vous avez demandé un rappel pour «\u00A0{{title}}\u00A0».',
    done: 'Terminé',
    more: 'Voir plus',
  },
  taps: {
    latest: 'Derniers contacts',
    explained: 'Chaque fois qu’un acheteur touche Appeler ou WhatsApp. Comparez l’heure à votre journal d’appels pour retrouver l’article.',
    none: 'Aucun contact pour l’instant',
    noneHint: 'Quand un acheteur touche Appeler ou WhatsApp, l’article s’affiche ici.',
    channel: { call: 'Appel', whatsapp: 'WhatsApp' },
    fresh: { call: 'Un acheteur a touché Appeler', whatsapp: 'Un acheteur a touché WhatsApp' },
    shopPage: 'La page de votre boutique',
    unlisted: 'Pas en vente',
    markSold: 'Marquer {{title}} comme vendu',
  },
  visits: {
    title: 'Vues et contacts',
    period: 'Période',
    lastDays: '{{days}} derniers jours',
    details: 'Par jour et par annonce',
    byDay: 'Par jour',
    byListing: 'Par annonce',
    views: 'Vues',
    taps: 'Contacts',
    counts: 'vues\u00A0: {{views}}, appuis sur Appeler\u00A0: {{callTaps}}, appuis sur WhatsApp\u00A0: {{whatsappTaps}}',
    counting: 'Une personne compte une fois par jour et par annonce. Vos propres visites ne comptent pas.',
    none: 'Aucune visite sur cette période. Partagez vos annonces sur WhatsApp pour être vu.',
  },
};
