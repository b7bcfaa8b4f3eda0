import type { staff as english } from '../../en/deferred/staff';
import type { Translation } from '../../types';

export const staff: Translation<typeof english> = {
  byDay: 'Les 30 derniers jours',
  column: {
    day: 'Jour',
    people: 'Nouveaux comptes',
    listings: 'Nouvelles annonces',
    contacts: 'Contacts',
    orders: 'Commandes',
    reports: 'Signalés',
    texts: 'SMS envoyés',
    wait: 'Délai de vérification',
  },
  total: 'Total',
  minutes: '{{minutes}}\u00A0min',
  hours: '{{hours}}\u00A0h',
  emptySearches: 'Recherches sans résultat',
  noEmptySearch: 'Aucune ces 30 derniers jours.',
  missing: 'Il manque les coordonnées du propriétaire sur les pages du site',
  missingHint: 'Demandez à la personne qui gère le serveur de renseigner {{names}}.',
  secondFactor: {
    hint: 'Tapez le code que votre application d’authentification affiche pour ce site.',
    wrong: 'Ce code est faux ou déjà utilisé. Essayez le suivant.',
    notSetUp: 'Il faut une application d’authentification pour modérer',
    askOwner: 'Demandez au propriétaire du site de configurer la vôtre.',
  },
};
