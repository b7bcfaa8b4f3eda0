import type { CategoryId } from '../table';
import { HOME_GOODS } from './homeGoods';

// Model-collected. The Lingala and Swahili words have not been checked by a speaker.

/**
 * What people call the goods of each kind, spelt right. The names of one entry find each other, and its first name is French.
 * Repeating that first name elsewhere puts the same goods in a second category; the rest of the title then decides.
 * The longest phrase wins, so "sac de rangement" is not read as a handbag. Plurals, small words and joined spellings need no entry.
 * "#" stands for any number.
 */
export const GOODS: Record<CategoryId, Record<string, string>> = {
  fashion: {
    dress: 'robe|dress|gown|gauni',
    top: `chemise|chemisier|shirt|simisi|shati, t-shirt|tee-shirt, polo|polo shirt, pull|pull-over|sweater|jumper|sweta|tricot,
      sweat|sweat-shirt|hoodie, débardeur|tank top|singlet, blouse, crop top, body, tunique|tunic, gilet|cardigan|waistcoat`,
    trousers: `pantalon|trousers|pants|suruali|patalo, jean|denim, short|culotte|bermuda|kaputula|kupe, legging, salopette|dungarees|overalls,
      combinaison|jumpsuit, kaki|chino|khaki`,
    skirt: 'jupe|skirt|sketi',
    suit: `costume|suit|suti, veste|jacket|kazaka|koti, blazer, smoking|tuxedo, blouson, bomber, manteau|coat, tailleur, doudoune,
      manteau de pluie|vêtement de pluie|vêtement imperméable|rain coat`,
    outfit: 'ensemble|outfit|two piece',
    traditional: `boubou|bubu, abaya, djellaba|djalaba|djalabe|jallabe|jallaba|jalaba|dialaba|dialabe|kanzu, caftan|kaftan, libaya, abacost,
      dashiki, qamis, kimono, thioup|thioub, tenue traditionnelle|tenue africaine|habit traditionnel|traditional outfit, costume africain`,
    sportswear: 'maillot|jersey|vareuse|jezi, survêtement|jogging|training|track suit|jogger, tenue de sport|sportswear',
    underwear: `sous-vêtement|underwear|chupi, lingerie, caleçon|boxer|boxer shorts, slip, soutien-gorge|bra, pyjama|pajama, nuisette,
      peignoir|bathrobe, gaine, chaussette|sock|soksi, maillot de bain|swimsuit|bikini`,
    children: 'layette, grenouillère, barboteuse, bavoir, body bébé, uniforme scolaire|school uniform',
    bale: 'ballot|balle de friperie|ballon de friperie|ballot de friperie|bale',
    bag: `sac|bag|sakosi|mfuko|begi, sac à main|hand bag|purse|mkoba, sac à dos|back pack|rucksack, sacoche, valise|suitcase|luggage,
      sac de voyage|travel bag, portefeuille|porte-monnaie|wallet, cartable|sac d'école|sac scolaire|school bag`,
    jewellery: `montre|watch|saa, bijou|jewellery|jewelry, collier|necklace|mayaka|mkufu, bracelet, bague|lopete|pete,
      boucle d'oreille|earring|hereni, chaînette, parure, pendentif, alliance`,
    wig: 'perruque|wig, mèche, tissage, plante cheveux, lace frontal, closure',
    other: `vêtement|habit|habillement|tenue|clothes|clothing|elamba|bilamba|nguo, friperie|fripe|tombola|mitumba, casquette|cap,
      chapeau|hat|ekoti|kofia, bonnet|beanie, ceinture|belt|mokaba|mkanda, cravate|necktie, foulard|écharpe|scarf|kitambala, hijab|hidjab,
      lunettes|glasses|maneti|miwani, lunettes de soleil|sun glasses`,
  },
  wax: {
    wax_print: 'wax|pagne|liputa|maputa|kikwembe|kitenge|vitenge|ankara|african print|wax print',
    super_wax: 'super wax, grand super',
    fancy_print: 'fancy',
    bazin: 'bazin|basin riche',
    lace: 'dentelle|lace, guipure',
    kuba: 'kuba',
    kente: 'kente|kita, bogolan',
    other: 'tissu|fabric|étoffe|kitambaa, coupon',
  },
  shoes: {
    trainers: `basket|sneaker|trainer|ketch|tennis|chaussure de sport|sport shoe|running shoe|raba,
      crampon|chaussure de foot|chaussure de football|football boot|godasse`,
    dress_shoes: 'chaussure de ville|dress shoe, derby, richelieu',
    heels: 'talon|escarpin|chaussure à talon|haut talon|talon haut|heel|high heel',
    sandals: `sandale|sandal|nu-pied|mapapa|lipapa, babouche, claquette|tapette|slide, tong|flip-flop|kambambili|ndala, mule,
      pantoufle|chausson|slipper, sabot`,
    boots: 'botte|bottine|boot|chaussure montante|buti',
    loafers: 'mocassin|loafer, ballerine, espadrille',
    other: 'chaussure|soulier|shoe|footwear|sapatu|sapato|viatu|kiatu, chaussure de sécurité|safety shoe|safety boot',
  },
  phones: {
    smartphone: `smartphone|smart phone, téléphone|phone|téléphone portable|tél|cellulaire|mobile phone|cell phone|tshombo|simu|telefone`,
    basic_phone: 'téléphone à touches|téléphone simple|feature phone|basic phone',
    tablet: 'tablette|tablet|tab|pad #',
    smartwatch: 'montre connectée|smart watch|montre intelligente|montre connecte|bracelet connecté, montre',
    case: `coque|étui|pochette|fourreau|case|back cover,
      protège-écran|anti-choc|incassable|verre trempé|protection écran|protecteur écran|screen protector|tempered glass|blindage`,
    charger: 'chargeur|charger|chaja, câble|cordon',
    earphones: `écouteur|earphone|ear bud|buds|oreillette|kit mains libres, casque|head phone|headset`,
    power_bank: 'batterie externe|power bank',
    part: 'afficheur|écran|screen, batterie|battery|betri, connecteur de charge',
    accessory: 'perche|selfie stick, trépied|tripod, support, carte mémoire',
  },
  computers: {
    laptop: `ordinateur portable|laptop|pc portable|ordi portable|notebook|ultrabook, ordinateur|pc|ordi|computer|kompyuta, chromebook`,
    desktop: `ordinateur de bureau|desktop|ordinateur fixe|pc de bureau|pc fixe|ordi de bureau|desktop computer|desktop pc,
      unité centrale|unité central|uc|microtour, tout-en-un|all in one, serveur|server`,
    monitor: 'moniteur|écran|monitor|screen|studio display',
    printer: 'imprimante|printer, scanner, photocopieuse|photocopieur|photocopier',
    storage: `disque dur|disque|hard drive|hard disk, disque ssd|ssd externe|ssd interne|disque dur ssd,
      clé usb|flash disk|flash drive|flash disque|flash|pen drive|usb stick|usb key|usb drive,
      carte mémoire|memory card|micro sd|carte sd|sd card|carte micro sd`,
    ink: `encre|ink|wino|bouteille d'encre, cartouche|cartridge|cartouche d'encre|ink cartridge, toner, tambour d'imagerie`,
    networking: `routeur|router, modem, switch, répéteur|repeater|extender|extendeur|amplificateur wifi|wifi booster, point d'accès|access point,
      clé wifi|clé usb wifi|adaptateur wifi|dongle wifi|wifi adapter|wifi dongle,
      pocket wifi|wifi pocket|mifi|routeur de poche|wifi de poche|wifi portable|modem portable, câble réseau|câble ethernet|câble rj45|
      câble internet|network cable|ethernet cable|lan cable`,
    charger: 'chargeur, batterie, onduleur|ups',
    keyboard_mouse: 'souris|mouse, clavier|keyboard',
    accessory: `câble, adaptateur|adapter|convertisseur|converter, tapis de souris|mouse pad, carte graphique|graphics card, carte mère|motherboard,
      carte son|sound card, carte réseau, barrette|mémoire ram|ram mémoire|barrette ram|barrette mémoire|ram stick,
      hub|concentrateur|multi-port|station d'accueil|docking station, webcam|web cam|caméra web, casque, microphone|micro cravate|mic,
      manette|game pad|joystick|game controller|controller, boîtier|enclosure, lecteur, lecteur de carte|card reader, graveur, licence|license,
      antivirus, logiciel|software, pointeur, connecteur, coupleur, rallonge usb, refroidisseur|cooler pad|cooling pad, pâte thermique|thermal paste,
      vidéoprojecteur|vidéo projecteur|projector, plastifieuse|laminator, support, sac, sac à dos, sacoche, housse, coque, baffle, autocollant`,
  },
  perfume: {
    eau_de_parfum: 'eau de parfum|edp, extrait de parfum',
    eau_de_toilette: 'eau de toilette|edt, eau de cologne|cologne',
    oil: 'huile de parfum|huile parfumée|essence de parfum|perfume oil|attar, musc|musk',
    mist: 'brume|body mist|body spray, déodorant|déo',
    gift_set: 'coffret|gift set',
    other: 'parfum|perfume|malasi|marashi|manukato',
  },
  home: HOME_GOODS,
};

/** Words that lean toward a category without naming the goods. */
export const HINTS: Record<CategoryId, string> = {
  fashion: 'homme, femme, dame, coton, soie, manche, taille, col, couple, fille, garçon, été, soirée, brodé',
  wax: '# yard, hollandais',
  shoes: 'pointure, semelle, montante',
  phones: `sim, xsim, esim, # puce, mah, mpx, # mp, rom, android, lte, 4 g, 5 g, note #, # pro, # mini, # simple, ultra, gsm, # go, # gb, # giga,
    xr, face id`,
  computers: `core, corei, i 3, i 5, i 7, i 9, intel, amd, ryzen, celeron, pentium, dualcore, ssd, hdd, nvme, sata, ddr, gen, génération, rtx, gtx,
    windows, gamer, gaming, usb, hdmi, vga, rj 45, ethernet, wifi, bluetooth, otg, mbps, ghz, dvd, azerty, tactile, réseau, impression, port, type c`,
  perfume: '# ml, oud, fragrance, vaporisateur, senteur, sillage',
  home: `cuisine, kitchen, maison, home, salle de bain, bain, bathroom, toilette, wc, mural, murale, wall, plafond, jardin, porte, fenêtre, chambre,
    ménage, nettoyage, électrique, electric, inox, acier, stainless, bois, plastique, silicone, gaz, # feu, btu, # cv, inverter, # kg, # litre,
    tiroir, led, lumière, light, solaire, eau, water, machine, gâteau, pâtisserie, café, jus, légume, adhésif, pliable, kit, # pcs, # cm,
    rechargeable, multifonction, multifonctionnel, multifunctional, moustique, couture`,
};
