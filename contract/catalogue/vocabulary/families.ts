import type { CategoryId } from '../table';

/** Goods that every listing of these kinds is, whatever its title says. A kind stands for its children too, and "*" for all. */
export const KINDS_NAMED: Record<CategoryId, Record<string, string>> = {
  fashion: {
    vêtement: 'dress, top, trousers, skirt, suit, outfit, traditional, sportswear, underwear, children',
    robe: 'dress',
    jupe: 'skirt',
    ensemble: 'outfit',
    'tenue traditionnelle': 'traditional',
    'tenue de sport': 'sportswear',
    friperie: 'bale',
  },
  wax: {
    tissu: 'wax_print, super_wax, fancy_print, bazin, lace, kuba, kente',
    wax: 'wax_print, super_wax, fancy_print',
    vêtement: 'garment',
  },
  shoes: { chaussure: '*', basket: 'trainers', 'chaussure de ville': 'dress_shoes', talon: 'heels', sandale: 'sandals', botte: 'boots' },
  phones: {
    téléphone: 'smartphone, basic_phone',
    smartphone: 'smartphone',
    'téléphone à touches': 'basic_phone',
    tablette: 'tablet',
    'montre connectée': 'smartwatch',
    écouteur: 'earphones',
    'batterie externe': 'power_bank',
  },
  computers: {
    ordinateur: 'laptop, desktop',
    'ordinateur portable': 'laptop',
    'ordinateur de bureau': 'desktop',
    moniteur: 'monitor',
    imprimante: 'printer',
    encre: 'ink',
  },
  perfume: { parfum: '*', 'eau de parfum': 'eau_de_parfum', 'huile de parfum': 'oil' },
  home: {
    meuble: 'furniture',
    électroménager: 'appliance',
    réfrigérateur: 'fridge',
    congélateur: 'freezer',
    climatiseur: 'air_conditioner',
    'machine à laver': 'washer',
    ventilateur: 'fan',
    télévision: 'tv',
    baffle: 'speaker',
    matelas: 'mattress',
    rideau: 'curtain',
    décoration: 'decoration',
    'groupe électrogène': 'generator',
  },
};

/** Whoever asks for the first is glad of the others, but not the reverse. "Sac à main" is a "sac" without being listed. */
export const NARROWER_GOODS: Record<string, string> = {
  pantalon: 'jean, kaki, legging',
  pull: 'sweat',
  veste: 'blazer, blouson, bomber, doudoune',
  blouson: 'bomber',
  costume: 'smoking, tailleur, costume africain',
  'sous-vêtement': 'lingerie, caleçon, slip, soutien-gorge',
  sac: 'sacoche, cartable',
  bijou: "collier, bracelet, bague, boucle d'oreille, chaînette, parure, pendentif, alliance",
  montre: 'montre connectée',
  écouteur: 'casque',
  'disque dur': 'disque ssd',
  cartouche: 'toner',
  modem: 'pocket wifi, routeur',
  routeur: 'pocket wifi',
  câble: 'câble réseau, rallonge usb',
  adaptateur: 'clé wifi, hub',
  salon: 'canapé, fauteuil',
  réchaud: 'plaque de cuisson',
  'fer à repasser': 'fer à vapeur',
  vaisselle: 'assiette, bol, tasse, verre, service de table, couvert',
  ustensile: 'marmite, poêle, couteau, cuillère, fourchette, couvert, râpe, passoire, spatule, fouet, éplucheur, hachoir',
  literie: 'drap, couette, couverture, oreiller, taie, couvre-lit, parure de lit, matelas',
  drap: 'parure de lit',
  tapis: 'moquette',
  horloge: 'réveil',
  lampe: 'lampe solaire, torche, veilleuse, plafonnier, lustre, applique',
  rangement: 'sac de rangement, boîte de rangement, étagère, étagère à chaussures, armoire',
  outil: 'boîte à outils, perceuse, tournevis, scie, marteau, pince, meuleuse, fer à souder',
};

/** After one of these and "de", the goods are still the thing sold: "Lot de marmites", unlike "Loupe d'écran". */
export const QUANTITIES = `lot, paire, kit, pack, paquet, set, jeu, ensemble, série, gamme, collection, arrivage, stock, déstockage, liquidation,
  carton, douzaine, rouleau, bobine, dalle, recharge, pièce, pcs, sorte, type, genre, modèle, marque, confection`;

/** These are the thing sold even when they come second, as in English: "laptop stand", "iPhone 13 coque". */
export const SOLD_WHEN_SECOND = `cover, sleeve, case, holder, stand, bag, backpack, rack, headset, adapter, charger, cable, enclosure, mouse,
  keyboard, monitor, speaker, remote, screen protector, ink, toner, cartridge, coque, pochette, housse, chargeur`;
