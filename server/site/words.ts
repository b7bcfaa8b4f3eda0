import { label } from '@marketplace/contract/language';

/** What only the server's pages say. */
export const WORDS = {
  needsScript: label(
    'Pour vous connecter, signaler une annonce ou chercher, activez JavaScript, ou ouvrez ce lien dans un autre navigateur.',
    'To sign in, report a listing or search, turn JavaScript on, or open this link in another browser.'
  ),
  about: label(
    'Achetez et vendez près de chez vous au Congo\u00A0: mode, wax, chaussures, téléphones, ordinateurs, parfums et maison.',
    'Buy and sell near you in the Congo: fashion, wax fabric, shoes, phones, computers, perfume and home items.'
  ),
  latest: label('Nouveautés', 'New arrivals'),
  aboutCategory: label('annonces récentes au Congo', 'latest listings in the Congo'),
};
