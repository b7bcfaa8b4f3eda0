import { label } from '../language';
import type { Attribute, CategoryEntry, Choice } from './types';

const choice = (id: string, fr: string = id, en: string = fr): Choice => ({ id, label: label(fr, en) });
const range = (from: number, to: number, step = 1): number[] => Array.from({ length: (to - from) / step + 1 }, (_, i) => from + i * step);
const numbered = (values: number[]): Choice[] => values.map(value => choice(String(value)));

const OTHER = choice('other', 'Autre', 'Other');
const GIGABYTES = label('Go', 'GB');

const audience: Attribute = {
  name: 'for',
  label: label('Pour', 'For'),
  type: 'choice',
  choices: [
    choice('women', 'Femme', 'Women'),
    choice('men', 'Homme', 'Men'),
    choice('children', 'Enfant', 'Children'),
    choice('unisex', 'Mixte', 'Unisex'),
  ],
};
const material: Attribute = { name: 'material', label: label('Matière', 'Material'), type: 'text' };
const storage = (usual: number[]): Attribute => ({
  name: 'storage',
  label: label('Stockage', 'Storage'),
  type: 'number',
  unit: GIGABYTES,
  min: 1,
  max: 32_000,
  usual,
  leading: true,
});
const ram = (usual: number[]): Attribute => ({
  name: 'ram',
  label: label('RAM'),
  type: 'number',
  unit: label('Go RAM', 'GB RAM'),
  min: 0.5,
  max: 512,
  usual,
  leading: true,
});

export const CATEGORY_IDS = ['fashion', 'wax', 'shoes', 'phones', 'computers', 'perfume', 'home'] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];

/** Editor, filters, detail and search all follow from this table. */
export const CATALOGUE: Record<CategoryId, CategoryEntry> = {
  fashion: {
    label: label('Mode', 'Fashion'),
    kinds: [
      choice('dress', 'Robe', 'Dress'),
      choice('top', 'Haut et chemise', 'Top'),
      choice('trousers', 'Pantalon et jean', 'Trousers and jeans'),
      choice('skirt', 'Jupe', 'Skirt'),
      choice('suit', 'Costume et veste', 'Suit and jacket'),
      choice('traditional', 'Tenue traditionnelle', 'Traditional outfit'),
      choice('sportswear', 'Tenue de sport', 'Sportswear'),
      choice('underwear', 'Lingerie et nuit', 'Underwear and nightwear'),
      choice('bag', 'Sac', 'Bag'),
      choice('jewellery', 'Montre et bijou', 'Watch and jewellery'),
      choice('wig', 'Perruque et mèches', 'Wig and hair'),
      OTHER,
    ],
    attributes: [
      {
        name: 'sizes',
        label: label('Tailles', 'Sizes'),
        type: 'choices',
        leading: true,
        choices: [
          ...['XS', 'S', 'M', 'L', 'XL', 'XXL', '3XL', '4XL'].map(size => choice(size)),
          ...numbered(range(34, 56, 2)),
          ...[3, 6, 12, 18].map(months => choice(`${months}mo`, `${months} mois`, `${months} months`)),
          ...range(2, 16, 2).map(years => choice(`${years}y`, `${years} ans`, `${years} years`)),
          choice('one_size', 'Taille unique', 'One size'),
        ],
      },
      audience,
      material,
    ],
    brands: ['Zara', 'H&M', 'Shein', 'Nike', 'Adidas', 'Lacoste', "Levi's", 'Gucci'],
  },
  wax: {
    label: label('Pagnes et wax', 'Wax fabric'),
    kinds: [
      choice('wax_print', 'Wax', 'Wax print'),
      choice('super_wax', 'Super wax'),
      choice('fancy_print', 'Fancy', 'Fancy print'),
      choice('bazin', 'Bazin'),
      choice('lace', 'Dentelle', 'Lace'),
      choice('kuba', 'Kuba'),
      choice('kente', 'Kente et bogolan', 'Kente and bogolan'),
      OTHER,
    ],
    attributes: [
      {
        name: 'lengthYards',
        label: label('Longueur', 'Length'),
        type: 'number',
        unit: label('yards'),
        unitOfOne: label('yard'),
        min: 0.5,
        max: 1000,
        usual: [2, 4, 6, 12],
        leading: true,
      },
      {
        name: 'origin',
        label: label('Origine', 'Origin'),
        type: 'choice',
        choices: [
          choice('netherlands', 'Hollande', 'Netherlands'),
          choice('drc', 'RD Congo', 'DR Congo'),
          choice('ivory_coast', 'Côte d’Ivoire'),
          choice('ghana', 'Ghana'),
          choice('nigeria', 'Nigeria'),
          choice('mali', 'Mali'),
          choice('china', 'Chine', 'China'),
          choice('india', 'Inde', 'India'),
          OTHER,
        ],
      },
      { name: 'pattern', label: label('Nom du motif', 'Pattern name'), type: 'text' },
      material,
    ],
    brands: ['Vlisco', 'Woodin', 'Uniwax', 'GTP', 'ABC', 'Hitarget', 'Sotexki'],
    unitPrice: { attribute: 'lengthYards', quantity: 1, label: label('le yard', 'per yard') },
  },
  shoes: {
    label: label('Chaussures', 'Shoes'),
    kinds: [
      choice('trainers', 'Baskets', 'Trainers'),
      choice('dress_shoes', 'Chaussures de ville', 'Dress shoes'),
      choice('heels', 'Talons', 'Heels'),
      choice('sandals', 'Sandales et babouches', 'Sandals and flip-flops'),
      choice('boots', 'Bottes', 'Boots'),
      choice('loafers', 'Mocassins', 'Loafers'),
      OTHER,
    ],
    attributes: [
      { name: 'sizes', label: label('Pointures', 'EU sizes'), type: 'choices', choices: numbered(range(18, 50)), leading: true },
      audience,
      material,
    ],
    brands: ['Nike', 'Adidas', 'Puma', 'New Balance', 'Converse', 'Timberland', 'Clarks', 'Bata'],
  },
  phones: {
    label: label('Téléphones', 'Phones'),
    kinds: [
      choice('smartphone', 'Smartphone'),
      choice('basic_phone', 'Téléphone à touches', 'Basic phone'),
      choice('tablet', 'Tablette', 'Tablet'),
      choice('smartwatch', 'Montre connectée', 'Smartwatch'),
      choice('accessory', 'Accessoire', 'Accessory'),
      OTHER,
    ],
    attributes: [
      storage([16, 32, 64, 128, 256, 512]),
      ram([2, 3, 4, 6, 8, 12]),
      { name: 'model', label: label('Modèle', 'Model'), type: 'text' },
      {
        name: 'sim',
        label: label('SIM'),
        type: 'choice',
        choices: [choice('single', 'Une SIM', 'Single SIM'), choice('dual', 'Double SIM', 'Dual SIM'), choice('esim', 'eSIM')],
      },
      {
        name: 'networkLock',
        label: label('Réseau', 'Network lock'),
        type: 'choice',
        choices: [choice('unlocked', 'Tous réseaux', 'Unlocked'), choice('locked', 'Bloqué sur un réseau', 'Locked to one network')],
      },
      {
        name: 'batteryHealth',
        label: label('État de la batterie', 'Battery health'),
        type: 'number',
        unit: label('%'),
        min: 1,
        max: 100,
        usual: [],
      },
    ],
    brands: ['Tecno', 'Itel', 'Samsung', 'Infinix', 'Apple', 'Xiaomi', 'Huawei', 'Oppo', 'Nokia'],
  },
  computers: {
    label: label('Ordinateurs', 'Computers'),
    kinds: [
      choice('laptop', 'Ordinateur portable', 'Laptop'),
      choice('desktop', 'Ordinateur de bureau', 'Desktop'),
      choice('monitor', 'Écran', 'Monitor'),
      choice('printer', 'Imprimante', 'Printer'),
      choice('accessory', 'Pièce ou accessoire', 'Part or accessory'),
      OTHER,
    ],
    attributes: [
      {
        name: 'processor',
        label: label('Processeur', 'Processor'),
        type: 'choice',
        leading: true,
        choices: [
          choice('celeron', 'Celeron'),
          choice('pentium', 'Pentium'),
          ...[3, 5, 7, 9].map(tier => choice(`i${tier}`, `Core i${tier}`)),
          choice('ultra', 'Core Ultra'),
          ...[3, 5, 7, 9].map(tier => choice(`ryzen${tier}`, `Ryzen ${tier}`)),
          ...[1, 2, 3, 4].map(generation => choice(`m${generation}`, `Apple M${generation}`)),
          OTHER,
        ],
      },
      ram([4, 8, 16, 32]),
      storage([128, 256, 500, 512, 1000]),
      { name: 'disk', label: label('Disque', 'Disk'), type: 'choice', choices: [choice('ssd', 'SSD'), choice('hdd', 'HDD')] },
      {
        name: 'screenInches',
        label: label('Écran', 'Screen'),
        type: 'number',
        unit: label('pouces', 'inches'),
        min: 5,
        max: 100,
        usual: [13.3, 14, 15.6, 17.3, 24],
      },
      {
        name: 'keyboard',
        label: label('Clavier', 'Keyboard'),
        type: 'choice',
        choices: [choice('azerty', 'AZERTY'), choice('qwerty', 'QWERTY')],
      },
    ],
    brands: ['HP', 'Dell', 'Lenovo', 'Apple', 'Asus', 'Acer', 'Toshiba'],
  },
  perfume: {
    label: label('Parfums', 'Perfume'),
    kinds: [
      choice('eau_de_parfum', 'Eau de parfum'),
      choice('eau_de_toilette', 'Eau de toilette'),
      choice('oil', 'Huile', 'Oil'),
      choice('mist', 'Brume et déodorant', 'Mist and deodorant'),
      choice('gift_set', 'Coffret', 'Gift set'),
      OTHER,
    ],
    attributes: [
      {
        name: 'volumeMl',
        label: label('Contenance', 'Volume'),
        type: 'number',
        unit: label('ml'),
        min: 1,
        max: 5000,
        usual: [30, 50, 100, 200],
        leading: true,
      },
      audience,
      {
        name: 'seal',
        label: label('Emballage', 'Packaging'),
        type: 'choice',
        choices: [choice('sealed', 'Scellé', 'Sealed'), choice('opened', 'Ouvert', 'Opened')],
      },
    ],
    brands: ['Dior', 'Chanel', 'Lattafa', 'Paco Rabanne', 'Yves Saint Laurent', 'Armani', 'Lancôme'],
    unitPrice: { attribute: 'volumeMl', quantity: 100, label: label('les 100 ml', 'per 100 ml') },
  },
  home: {
    label: label('Maison', 'Home'),
    kinds: [
      choice('furniture', 'Meuble', 'Furniture'),
      choice('kitchen', 'Cuisine', 'Kitchen'),
      choice('appliance', 'Électroménager', 'Appliance'),
      choice('tv_audio', 'TV et audio', 'TV and audio'),
      choice('bedding', 'Literie et rideaux', 'Bedding and curtains'),
      choice('decoration', 'Décoration', 'Decoration'),
      choice('power', 'Énergie et solaire', 'Power and solar'),
      OTHER,
    ],
    attributes: [
      { name: 'dimensions', label: label('Dimensions'), type: 'dimensions', leading: true },
      {
        name: 'powerSource',
        label: label('Alimentation', 'Power source'),
        type: 'choice',
        choices: [
          choice('mains', 'Secteur', 'Mains'),
          choice('solar', 'Solaire', 'Solar'),
          choice('battery', 'Batterie', 'Battery'),
          choice('gas', 'Gaz', 'Gas'),
          choice('charcoal', 'Braise', 'Charcoal'),
        ],
      },
      material,
    ],
    brands: ['Samsung', 'LG', 'Hisense', 'TCL', 'Philips', 'Binatone'],
  },
};
