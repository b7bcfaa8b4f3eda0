import type { site as english } from '../../en/server/site';
import type { Translation } from '../../types';

export const site: Translation<typeof english> = {
  needsScript: 'Pour vous connecter ou signaler une annonce, activez JavaScript, ou ouvrez ce lien dans un autre navigateur.',
  oldBrowser:
    'Ce navigateur est trop ancien pour se connecter ou signaler une annonce. Mettez-le à jour, ou ouvrez ce lien dans un autre. Vous pouvez toujours voir les annonces et appeler les vendeurs.',
  about: 'Achetez et vendez près de chez vous au Congo\u00A0: mode, wax, chaussures, téléphones, ordinateurs, parfums et maison.',
  notGiven: '[à compléter]',
  notLegalAdvice: 'Cette page est fournie avec le logiciel et décrit son fonctionnement. Ce n’est pas un avis juridique.',
  any: 'Peu importe',
  price: { min: 'Prix minimum', max: 'Prix maximum' },
  currency: 'Prix en',
  nextPage: 'Page suivante',
  latest: 'Nouveautés',
  aboutCategory: '{{category}}, annonces récentes au Congo',
  confirmedOn: 'Disponibilité confirmée le {{date}}',
};
