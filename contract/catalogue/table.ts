import { choices, label, named, type LabelId } from './labels';
import type { Attribute, CategoryEntry, Choice, Kind } from './types';

const range = (from: number, to: number, step = 1): number[] => Array.from({ length: (to - from) / step + 1 }, (_, i) => from + i * step);
const numbered = (values: number[]): Choice[] => values.map(value => named(String(value)));

const OTHER: Choice = { id: 'other', label: label('anyList', 'other') };

/** A kind, then its children. */
const family = ([parent, ...children]: Choice[]): Kind[] =>
  parent ? [parent, ...children.map(child => ({ ...child, parent: parent.id }))] : [];

/** The figure by which goods of these kinds are sold. */
const measure = (name: LabelId<'attributes'>, unit: LabelId<'units'>, only: string[], max: number, usual: number[]) =>
  ({
    name,
    label: label('attributes', name),
    type: 'number',
    unit: label('units', unit),
    min: 1,
    max,
    usual,
    leading: true,
    only,
  }) as const;

const NO_MEMORY = ['basic_phone', 'accessory'];
const NOT_A_COMPUTER = ['monitor', 'printer', 'accessory'];
const NO_DISK = ['monitor', 'printer', 'ink', 'networking', 'charger', 'keyboard_mouse'];

const audience: Attribute = {
  name: 'for',
  label: label('attributes', 'for'),
  type: 'choice',
  choices: choices('audience', ['women', 'men', 'children', 'unisex']),
};
const clothesSizes: Attribute = {
  name: 'sizes',
  label: label('attributes', 'sizes'),
  type: 'choices',
  leading: true,
  choices: [
    ...['XS', 'S', 'M', 'L', 'XL', 'XXL', '3XL', '4XL'].map(size => named(size)),
    ...numbered(range(34, 56, 2)),
    ...[3, 6, 12, 18].map(months => ({ id: `${months}mo`, label: label('sizes', 'months', months) })),
    ...range(2, 16, 2).map(years => ({ id: `${years}y`, label: label('sizes', 'years', years) })),
    ...choices('sizes', ['one_size']),
  ],
};
const material: Attribute = { name: 'material', label: label('attributes', 'material'), type: 'text' };
const storage = (usual: number[]): Attribute => ({
  name: 'storage',
  label: label('attributes', 'storage'),
  type: 'number',
  unit: label('units', 'gigabytes'),
  min: 1,
  max: 32_000,
  usual,
  leading: true,
});
const ram = (usual: number[]): Attribute => ({
  name: 'ram',
  label: label('attributes', 'ram'),
  type: 'number',
  unit: label('units', 'ram'),
  min: 0.5,
  max: 512,
  usual,
  leading: true,
});

export const CATEGORY_IDS = ['fashion', 'wax', 'shoes', 'phones', 'computers', 'perfume', 'home'] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];

/** Editor, filters, detail and search all follow from this table. Its words are in each language's `catalogue.ts`. */
export const CATALOGUE: Record<CategoryId, CategoryEntry> = {
  fashion: {
    label: label('categories', 'fashion'),
    kinds: [
      ...choices('fashionKinds', [
        'dress',
        'top',
        'trousers',
        'skirt',
        'suit',
        'outfit',
        'traditional',
        'sportswear',
        'underwear',
        'children',
        'bag',
        'jewellery',
        'wig',
        'bale',
      ]),
      OTHER,
    ],
    attributes: [
      { ...clothesSizes, except: ['bag', 'jewellery', 'wig', 'bale'] },
      measure('weightKg', 'kilograms', ['bale'], 500, [25, 45, 55, 75]),
      audience,
      material,
    ],
    brands: ['Zara', 'H&M', 'Shein', 'Nike', 'Adidas', 'Lacoste', "Levi's", 'Gucci'],
  },
  wax: {
    label: label('categories', 'wax'),
    kinds: [...choices('waxKinds', ['wax_print', 'super_wax', 'fancy_print', 'bazin', 'lace', 'kuba', 'kente', 'garment']), OTHER],
    attributes: [
      {
        name: 'lengthYards',
        label: label('attributes', 'lengthYards'),
        type: 'number',
        unit: label('units', 'yards'),
        unitOfOne: label('units', 'yard'),
        min: 0.5,
        max: 1000,
        usual: [2, 4, 6, 12],
        leading: true,
        except: ['garment'],
      },
      { ...clothesSizes, only: ['garment'] },
      { ...audience, only: ['garment'] },
      {
        name: 'soldBy',
        label: label('attributes', 'soldBy'),
        type: 'choice',
        choices: choices('soldBy', ['piece', 'yard']),
        except: ['garment'],
      },
      {
        name: 'origin',
        label: label('attributes', 'origin'),
        type: 'choice',
        choices: [...choices('origin', ['netherlands', 'drc', 'ivory_coast', 'ghana', 'nigeria', 'mali', 'china', 'india']), OTHER],
      },
      { name: 'pattern', label: label('attributes', 'pattern'), type: 'text' },
      material,
    ],
    brands: ['Vlisco', 'Woodin', 'Uniwax', 'GTP', 'ABC', 'Hitarget', 'Sotexki'],
    unitPrice: { attribute: 'lengthYards', quantity: 1, label: label('units', 'perYard') },
  },
  shoes: {
    label: label('categories', 'shoes'),
    kinds: [...choices('shoesKinds', ['trainers', 'dress_shoes', 'heels', 'sandals', 'boots', 'loafers']), OTHER],
    attributes: [
      { name: 'sizes', label: label('attributes', 'shoeSizes'), type: 'choices', choices: numbered(range(18, 50)), leading: true },
      audience,
      material,
    ],
    brands: ['Nike', 'Adidas', 'Puma', 'New Balance', 'Converse', 'Timberland', 'Clarks', 'Bata'],
  },
  phones: {
    label: label('categories', 'phones'),
    kinds: [
      ...choices('phonesKinds', ['smartphone', 'basic_phone', 'tablet', 'smartwatch']),
      ...family(choices('phonesKinds', ['accessory', 'case', 'charger', 'earphones', 'power_bank', 'part'])),
      OTHER,
    ],
    attributes: [
      { ...storage([16, 32, 64, 128, 256, 512]), except: NO_MEMORY },
      { ...ram([2, 3, 4, 6, 8, 12]), except: NO_MEMORY },
      { name: 'model', label: label('attributes', 'model'), type: 'text', except: ['accessory'] },
      {
        name: 'sim',
        label: label('attributes', 'sim'),
        type: 'choice',
        choices: choices('sim', ['single', 'dual', 'esim']),
        except: ['accessory'],
      },
      {
        name: 'networkLock',
        label: label('attributes', 'networkLock'),
        type: 'choice',
        choices: choices('networkLock', ['unlocked', 'locked']),
        except: ['smartwatch', 'accessory'],
      },
      {
        name: 'batteryHealth',
        label: label('attributes', 'batteryHealth'),
        type: 'number',
        unit: label('units', 'percent'),
        min: 1,
        max: 100,
        usual: [],
        except: NO_MEMORY,
      },
      {
        name: 'comesWith',
        label: label('attributes', 'comesWith'),
        type: 'choices',
        choices: choices('comesWith', ['warranty', 'box', 'receipt']),
        only: ['smartphone', 'basic_phone', 'tablet', 'smartwatch'],
      },
    ],
    brands: ['Tecno', 'Itel', 'Samsung', 'Infinix', 'Apple', 'Xiaomi', 'Huawei', 'Oppo', 'Nokia'],
  },
  computers: {
    label: label('categories', 'computers'),
    kinds: [
      ...choices('computersKinds', ['laptop', 'desktop', 'monitor', 'printer']),
      ...family(choices('computersKinds', ['accessory', 'storage', 'ink', 'networking', 'charger', 'keyboard_mouse'])),
      OTHER,
    ],
    attributes: [
      {
        name: 'processor',
        label: label('attributes', 'processor'),
        type: 'choice',
        leading: true,
        except: NOT_A_COMPUTER,
        choices: [
          named('celeron', 'Celeron'),
          named('pentium', 'Pentium'),
          ...[3, 5, 7, 9].map(tier => named(`i${tier}`, `Core i${tier}`)),
          named('ultra', 'Core Ultra'),
          ...[3, 5, 7, 9].map(tier => named(`ryzen${tier}`, `Ryzen ${tier}`)),
          ...[1, 2, 3, 4].map(generation => named(`m${generation}`, `Apple M${generation}`)),
          OTHER,
        ],
      },
      {
        name: 'generation',
        label: label('attributes', 'generation'),
        type: 'choice',
        choices: range(2, 14).map(count => ({ id: String(count), label: label('units', 'generation', count) })),
        only: ['laptop', 'desktop'],
      },
      { ...ram([4, 8, 16, 32]), except: NOT_A_COMPUTER },
      { ...storage([128, 256, 500, 512, 1000]), except: NO_DISK },
      { name: 'disk', label: label('attributes', 'disk'), type: 'choice', choices: choices('disk', ['ssd', 'hdd']), except: NO_DISK },
      {
        name: 'screenInches',
        label: label('attributes', 'screenInches'),
        type: 'number',
        unit: label('units', 'inches'),
        min: 5,
        max: 100,
        usual: [13.3, 14, 15.6, 17.3, 24],
        except: ['printer', 'accessory'],
      },
      {
        name: 'keyboard',
        label: label('attributes', 'keyboard'),
        type: 'choice',
        choices: choices('keyboard', ['azerty', 'qwerty']),
        except: ['monitor', 'printer', 'storage', 'ink', 'networking', 'charger'],
      },
    ],
    brands: ['HP', 'Dell', 'Lenovo', 'Apple', 'Asus', 'Acer', 'Toshiba'],
  },
  perfume: {
    label: label('categories', 'perfume'),
    kinds: [...choices('perfumeKinds', ['eau_de_parfum', 'eau_de_toilette', 'oil', 'mist', 'gift_set']), OTHER],
    attributes: [
      {
        name: 'volumeMl',
        label: label('attributes', 'volumeMl'),
        type: 'number',
        unit: label('units', 'millilitres'),
        min: 1,
        max: 5000,
        usual: [30, 50, 100, 200],
        leading: true,
      },
      audience,
      {
        name: 'seal',
        label: label('attributes', 'seal'),
        type: 'choice',
        choices: choices('seal', ['sealed', 'opened']),
      },
    ],
    brands: ['Dior', 'Chanel', 'Lattafa', 'Paco Rabanne', 'Yves Saint Laurent', 'Armani', 'Lancôme'],
    unitPrice: { attribute: 'volumeMl', quantity: 100, label: label('units', 'per100ml') },
  },
  home: {
    label: label('categories', 'home'),
    kinds: [
      ...family(choices('homeKinds', ['furniture', 'sofa', 'bed', 'table', 'wardrobe'])),
      ...choices('homeKinds', ['kitchen']),
      ...family(choices('homeKinds', ['appliance', 'fridge', 'freezer', 'air_conditioner', 'washer', 'cooker', 'oven', 'fan'])),
      ...family(choices('homeKinds', ['tv_audio', 'tv', 'speaker'])),
      ...family(choices('homeKinds', ['bedding', 'mattress', 'curtain'])),
      ...choices('homeKinds', ['decoration']),
      ...family(choices('homeKinds', ['power', 'generator', 'solar'])),
      OTHER,
    ],
    attributes: [
      measure('litres', 'litres', ['fridge', 'freezer', 'oven'], 2000, [90, 150, 200, 300, 500]),
      measure('btu', 'btu', ['air_conditioner'], 100_000, [9000, 12_000, 18_000, 24_000]),
      measure('loadKg', 'kilograms', ['washer'], 50, [6, 7, 8, 10, 12]),
      { ...measure('burners', 'burners', ['cooker'], 12, [2, 4, 5, 6]), unitOfOne: label('units', 'burner') },
      measure('screenInches', 'inches', ['tv'], 120, [32, 43, 50, 55, 65]),
      measure('watts', 'watts', ['power', 'speaker'], 1_000_000, [100, 300, 1000, 3000]),
      { ...measure('places', 'places', ['sofa', 'bed', 'mattress'], 15, [1, 2, 3, 5, 7]), unitOfOne: label('units', 'place') },
      {
        name: 'dimensions',
        label: label('attributes', 'dimensions'),
        type: 'dimensions',
        leading: true,
        except: ['air_conditioner', 'tv', 'speaker', 'power'],
      },
      {
        name: 'powerSource',
        label: label('attributes', 'powerSource'),
        type: 'choice',
        choices: choices('powerSource', ['mains', 'solar', 'battery', 'gas', 'charcoal']),
        except: ['furniture', 'bedding'],
      },
      { ...material, except: ['appliance', 'tv_audio', 'power'] },
    ],
    brands: ['Samsung', 'LG', 'Hisense', 'TCL', 'Philips', 'Binatone'],
  },
};
