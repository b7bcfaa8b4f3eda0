import { inGsmAlphabet } from './gsmAlphabet';

test.each([
  ['Marché Congo: 12,50 $, à confirmer. https://a.example/b_c?d=1', 'Marché Congo: 12,50 $, à confirmer. https://a.example/b_c?d=1'],
  ['Côté d’Or', "Coté d'Or"],
  ['Cœur Français', 'Coeur Francais'],
  ['Wɛ́nzɛ ya Kɔngɔ', 'Wenze ya Kongo'],
  ['Marche\u0301🛒', 'Marché'],
  ['25\u00A0000\u202FFC', '25 000 FC'],
])('%s is texted as %s', (text, sent) => expect(inGsmAlphabet(text)).toBe(sent));
