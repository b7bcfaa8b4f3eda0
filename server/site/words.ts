import { label } from '@marketplace/contract/language';

/** What only the server's pages say. */
export const WORDS = {
  needsScript: label('Cette page a besoin de JavaScript.', 'This page needs JavaScript.'),
  about: label(
    'Achetez et vendez près de chez vous au Congo\u00A0: mode, wax, chaussures, téléphones, ordinateurs, parfums et maison.',
    'Buy and sell near you in the Congo: fashion, wax fabric, shoes, phones, computers, perfume and home items.'
  ),
  latest: label('Nouveautés', 'New arrivals'),
  aboutCategory: label('annonces récentes au Congo', 'latest listings in the Congo'),
};
