import type { ColourId } from '../colours';

// Model-collected. The Lingala and Swahili words have not been checked by a speaker.

/** Words that a query may leave out or add without changing what it finds. */
export const SMALL_WORDS = `a, au, aux, avec, d, de, des, du, en, et, j, l, la, le, les, ou, par, pour, pr, sur, un, une,
  an, and, for, in, of, the, with, ya, na, za, wa, vya, kwa`;

/** How people ask, as opposed to what they ask for. It need not match. */
export const TALK = `je, cherche, recherche, cherchons, veux, voudrais, aimerais, souhaite, j'ai besoin, besoin, il me faut, acheter, achète, achat,
  trouver, montrez-moi, vous, avez, vendez, qui, que, quel, quelle, puis-je, peux, y a-t-il, est-ce, c'est, est-ce qu'il y a, vendre, vends, vente, svp, stp,
  s'il vous plaît, s'il te plaît, merci, bonjour, bonsoir, salut, urgent, urgence, urgemment, pas cher, pas chère, pas trop cher, moins cher, moins chère,
  bon marché, abordable, prix, bas prix, petit prix, combien, coûte, promo, promotion, solde, disponible, dispo, en stock, bon état, très,
  bon, bonne, beau, bel, belle, joli, jolie, meilleur, meilleure, qualité, mon, ma, mes, moi, près de moi,
  i need, i want, i am, i'm, i would like, looking, need, want, wanted, to buy, buy, do you have, do you sell, where can i, show me, how much is,
  how much, for sale, on sale, cheap, cheapest, affordable, price, best, good, nice, quality, available, near me, please, pls, hello, thanks, my,
  nazali, koluka, nazoluka, nazo luka, naluki, nalingi, kosomba, posa, naza, bozali, ozali, ntalo, talo, boni, kitoko, malamu, mbote, palado,
  natafuta, ninatafuta, nataka, ninataka, nahitaji, kununua, bei, nafuu, rahisi, gani, nzuri, tafadhali, jambo`;

/** These say what the next word is, and need not match either. */
export const SIZE_LABELS = 'taille, pointure, size';
export const OTHER_LABELS = 'marque, couleur, modèle, matière, capacité, stockage, état, brand, colour, color, model, langi, rangi';

/** On each line, any phrase finds all the others. Plurals need no entry, and the names of goods are in `goods.ts`. */
export const SYNONYMS = [
  'go, gb, giga, gig, gigaoctet',
  'to, tb, tera',
  'pouce, inch, inches',
  'yard, yd, yds',
  'ml, millilitre',
  'litre, liter',
  'kg, kgs, kilo',
  'femme, dame, women, woman, ladies, lady, féminin, épouse, maman, mwasi, basi, mwanamke, wanawake, kike',
  'homme, men, man, masculin, mari, papa, mobali, mibali, mwanaume, wanaume, kiume',
  'enfant, children, child, kid, mwana, bana, mtoto, watoto',
  'fille, fillette, girl',
  'garçon, boy',
  'bébé, baby',
  'mixte, unisexe, unisex',
  'neuf, neuve, new, sika, mpya',
  'occasion, used, seconde main, second hand',
  'original, originale, authentique, genuine',
  'cuir, leather, ngozi',
  'daim, suede',
  'coton, cotton',
  'soie, silk',
  'laine, wool',
  'velours, velvet',
  'bois, wood, wooden, mabaya, mbao',
  'inox, inoxydable, stainless steel, stainless',
  'plastique, plastic',
  'brodé, brodée, embroidered',
  'long, longue',
  'court, courte',
  'grand, grande, big, monene, kubwa',
  'petit, petite, small, moke, ndogo',
  'mariage, mariée, wedding, libala, harusi',
  'soirée, evening',
  'été, summer',
  'sport, sportswear',
  'dual sim, double sim, dualsim, deux puces, double puce',
  'promax, pro max',
  'sans fil, wireless, cordless',
  'filaire, wired',
  'bluetooth, bt',
  'tactile, touchscreen',
  'externe, external',
  'gamer, gaming, gameur',
  'génération, gen',
  'électrique, electric, electrical',
  'solaire, solar',
  'gaz, gas',
  'vapeur, steam',
  'pliable, pliant, pliante, folding, foldable',
  'portable, portatif, portative',
  'mural, murale, mur, wall',
  'plafond, ceiling',
  'étanche, imperméable, waterproof',
  'gonflable, inflatable',
  'orthopédique, orthopaedic, orthopedic',
  'numérique, digital, digitale',
  'sécurité, safety',
  'cuisine, kitchen',
  'bain, bath, bathroom',
  'chambre, bedroom',
  'bureau, office, desk',
  'voiture, car',
  'voyage, travel',
  'eau, water, mayi, maji',
  'café, coffee',
  'moustique, mosquito, ngungi, mbu',
];

/** Figures that the trade takes for the same, though a title gives only one of them. */
export const SAME_FIGURES = [
  '9000 btu, 1 cv, 1.25 cv',
  '12000 btu, 1.5 cv',
  '18000 btu, 2 cv, 2.5 cv',
  '24000 btu, 3 cv',
  '1 to, 1000 go, 1024 go',
  '2 to, 2000 go',
];

/** Colours as titles write them. Search treats each line as synonyms too. */
export const COLOUR_WORDS: Record<ColourId, string> = {
  black: 'noir, noire, black, moindo',
  white: 'blanc, blanche, white, mpembe',
  grey: 'gris, grise, grey, gray',
  beige: 'beige',
  brown: 'marron, brun, brune, brown',
  red: 'rouge, red, motane',
  pink: 'rose, pink',
  orange: 'orange',
  yellow: 'jaune, yellow',
  green: 'vert, verte, green',
  blue: 'bleu, bleue, blue',
  purple: 'violet, violette, mauve, purple',
  gold: 'dore, doree, gold, golden',
  silver: 'argente, argentee, silver',
  multicolour: 'multicolore, multicolour, multicolor',
};
