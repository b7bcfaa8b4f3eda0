import fc from 'fast-check';
import { readAttributes } from './attributes';
import { idOf } from './lexicon';
import { CATALOGUE } from './table';
import { readTitle } from './titleReading';
import { KINDS_NAMED, NARROWER_GOODS } from './vocabulary/families';
import { GOODS } from './vocabulary/goods';
import { PRODUCT_LINES } from './vocabulary/makers';
import { entries, phrases } from './vocabulary/phrases';

test.each([
  ['Tecno Spark 10 128Go 8Go RAM bleu', 'phones', 'smartphone', 'Tecno', 'blue', { storage: 128, ram: 8, model: 'Spark 10' }],
  [
    'TECHNO pop 8 ram 3 go / 64 giga double SIM',
    'phones',
    'smartphone',
    'Tecno',
    undefined,
    { storage: 64, ram: 3, model: 'Pop 8', sim: 'dual' },
  ],
  ['Redmi 14C 4G 8/256 Go 50Mpx noire', 'phones', 'smartphone', 'Xiaomi', 'black', { storage: 256, ram: 8, model: 'Redmi 14C' }],
  ['iPhone 13 128 batterie 87%', 'phones', 'smartphone', 'Apple', undefined, { storage: 128, model: 'iPhone 13', batteryHealth: 87 }],
  ['Coque pour iPhone 13', 'phones', 'case', 'Apple', undefined, {}],
  ['Vlisco super wax hollandais 6 yards', 'wax', 'super_wax', 'Vlisco', undefined, { lengthYards: 6, origin: 'netherlands' }],
  ['Liputa 3 pagnes', 'wax', 'wax_print', undefined, undefined, { lengthYards: 6 }],
  ['Robe en dentelle rouge taille M, L', 'fashion', 'dress', undefined, 'red', { sizes: ['M', 'L'] }],
  ['Baskets Addidas homme pointure 41 à 43', 'shoes', 'trainers', 'Adidas', undefined, { sizes: ['41', '42', '43'], for: 'men' }],
  ['Sapatu en cuir', 'shoes', undefined, undefined, undefined, { material: 'Cuir' }],
  [
    'ThinkPad T14 core i5 16Go RAM SSD 1 To 14" sacoche offerte',
    'computers',
    'laptop',
    'Lenovo',
    undefined,
    { processor: 'i5', ram: 16, storage: 1000, disk: 'ssd', screenInches: 14 },
  ],
  ['Écran Dell 24 pouces', 'computers', 'monitor', 'Dell', undefined, { screenInches: 24 }],
  ['Bleu de Chanel eau de parfum 100ml scellé', 'perfume', 'eau_de_parfum', 'Chanel', undefined, { volumeMl: 100, seal: 'sealed' }],
  ['Cuisinière à gaz Hisense 60x60', 'home', 'cooker', 'Hisense', undefined, { dimensions: '60x60', powerSource: 'gas' }],
  ['Étagère à chaussures en bois', 'home', 'wardrobe', undefined, undefined, { material: 'Bois' }],
  ['Télévision Samsung 43 pouces', 'home', 'tv', 'Samsung', undefined, { screenInches: 43 }],
  ['Frigo Deska 205L', 'home', 'fridge', 'Deska', undefined, { litres: 205 }],
  ['Congelteur 300 litres', 'home', 'freezer', undefined, undefined, { litres: 300 }],
  ['Split Elactron 12.000 BTU 1,5 CV', 'home', 'air_conditioner', 'Elactron', undefined, { btu: 12000 }],
  ['Whirlpool 7kg', 'home', 'washer', 'Whirlpool', undefined, { loadKg: 7 }],
  ['Cuisinière 5feux', 'home', 'cooker', undefined, undefined, { burners: 5 }],
  ['Housse de canapé 3 places', 'home', 'bedding', undefined, undefined, {}],
  ['Groupe électrogène 2,5 kW', 'home', 'generator', undefined, undefined, { watts: 2500 }],
  ['PC Gaming Headset', 'computers', 'accessory', undefined, undefined, {}],
  ['PC LG Gram 16', 'computers', 'laptop', 'LG', undefined, {}],
  ['Dell 7490 i7 8th gen RTX 2070 8Go', 'computers', 'laptop', 'Dell', undefined, { processor: 'i7', generation: '8' }],
  ['Ordinateur HP ProDesk', 'computers', 'desktop', 'HP', undefined, {}],
  ['Samsung S21+ avec boîte, sans facture', 'phones', 'smartphone', 'Samsung', undefined, { model: 'Galaxy S21 Plus', comesWith: ['box'] }],
  ['iPhone 12 + chargeur', 'phones', 'smartphone', 'Apple', undefined, { model: 'iPhone 12' }],
  ['Ensemble chemise et pantalon', 'fashion', 'outfit', undefined, undefined, {}],
  ['Ballot de friperie 45 kg', 'fashion', 'bale', undefined, undefined, { weightKg: 45 }],
  ['Chemise en pagne taille L', 'wax', 'garment', undefined, undefined, { sizes: ['L'] }],
  ['Wax pour robe, vendu au yard', 'wax', 'wax_print', undefined, undefined, { soldBy: 'yard' }],
  ['Bonne affaire', undefined, undefined, undefined, undefined, {}],
])('reads "%s"', (title, category, kind, brand, colour, attributes) => {
  expect(readTitle(title)).toEqual({ category, kind, brand, colour, attributes });
});

test('the vocabulary names only kinds of the catalogue', () => {
  const named = [...Object.entries(GOODS).flatMap(([id, kinds]) => Object.keys(kinds).map(kind => [id, kind])), ...PRODUCT_LINES];
  expect(named.filter(([id, kind]) => !CATALOGUE[id].kinds.some(choice => choice.id === kind))).toEqual([]);
});

test('families name only the first names of goods', () => {
  const ids = Object.values(GOODS)
    .flatMap(kinds => Object.values(kinds).flatMap(entries))
    .map(([name]) => idOf(name));
  const named = [...Object.values(KINDS_NAMED).flatMap(Object.keys), ...Object.entries(NARROWER_GOODS).flat().flatMap(phrases)];
  expect(named.filter(name => !ids.includes(idOf(name)))).toEqual([]);
});

test('whatever the title, the editor can accept what is proposed', () => {
  const word = fc.oneof(
    fc.constantFrom('iphone', 'robe', 'pc', 'wax', 'parfum', 'frigo', 'ram', 'go', 'ml', 'taille', 'pointure', 'à', 'x', '/', 'yards'),
    fc.nat(3000).map(String),
    fc.fullUnicodeString({ maxLength: 4 })
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 12 }), words => {
      const { category, attributes } = readTitle(words.join(' '));
      expect(readAttributes(category ?? null, attributes)).toEqual({ attributes, problems: {} });
    }),
    { seed: 3, numRuns: 500 }
  );
});
