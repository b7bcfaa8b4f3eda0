import { button, choose, field, fillEssentials, submit } from './support/editor';
import { expect, test } from './support/fixtures';

test.use({ site: 'seven-categories' });

const tap = (page, group, option) => button(page.getByRole('group', { name: group, exact: true }), option).click();

async function pickSizes(page, label, sizes) {
  await button(page, new RegExp(`^${label}, `)).click();
  for (const size of sizes) await button(page.getByRole('dialog'), size).click();
  await button(page, 'Done').click();
}

/** `rival` is another listing of the category, which the filters must leave out. */
const CATEGORIES = [
  {
    id: 'fashion',
    label: 'Fashion',
    kind: 'Dress',
    describe: async page => [await pickSizes(page, 'Sizes', ['L', 'M']), await tap(page, 'For', 'Women')],
    stored: { sizes: ['M', 'L'], for: 'women' },
    rival: { sizes: ['XS'], for: 'women' },
    filters: { Sizes: /^M \(/, For: /^Women/ },
  },
  {
    id: 'wax',
    label: 'Wax fabric',
    kind: 'Super wax',
    describe: async page => [await tap(page, 'Length', '6'), await choose(page, 'Origin', 'Netherlands')],
    stored: { lengthYards: 6, origin: 'netherlands' },
    rival: { lengthYards: 12, origin: 'ghana' },
    filters: { Length: /^6\s/, Origin: /^Netherlands/ },
  },
  {
    id: 'shoes',
    label: 'Shoes',
    kind: 'Trainers',
    describe: async page => [await pickSizes(page, 'EU sizes', ['42', '43']), await tap(page, 'For', 'Men')],
    stored: { sizes: ['42', '43'], for: 'men' },
    rival: { sizes: ['38'], for: 'men' },
    filters: { 'EU sizes': /^43/ },
  },
  {
    id: 'phones',
    label: 'Phones',
    kind: 'Smartphone',
    describe: async page => [await field(page, 'Storage').fill('128 go'), await tap(page, 'RAM', '8'), await tap(page, 'SIM', 'Dual SIM')],
    stored: { storage: 128, ram: 8, sim: 'dual' },
    rival: { storage: 128, ram: 4, sim: 'single' },
    filters: { Storage: /^128/, SIM: /^Dual SIM/ },
  },
  {
    id: 'computers',
    label: 'Computers',
    kind: 'Laptop',
    describe: async page => [
      await choose(page, 'Processor', 'Core i5'),
      await field(page, 'Screen').fill('15,6'),
      await tap(page, 'Disk', 'SSD'),
    ],
    stored: { processor: 'i5', screenInches: 15.6, disk: 'ssd' },
    rival: { processor: 'i3', disk: 'hdd' },
    filters: { Processor: /^Core i5/, Screen: /^15\.6/ },
  },
  {
    id: 'perfume',
    label: 'Perfume',
    kind: 'Eau de parfum',
    describe: async page => [await tap(page, 'Volume', '100'), await tap(page, 'Packaging', 'Sealed')],
    stored: { volumeMl: 100, seal: 'sealed' },
    rival: { volumeMl: 50, seal: 'sealed' },
    filters: { Volume: /^100/, Packaging: /^Sealed/ },
  },
  {
    id: 'home',
    label: 'Home',
    kind: 'Appliance',
    describe: async page => [await field(page, 'Dimensions').fill('60 × 55 × 85'), await tap(page, 'Power source', 'Solar')],
    stored: { dimensions: '60x55x85', powerSource: 'solar' },
    rival: { powerSource: 'mains' },
    filters: { 'Power source': /^Solar/ },
  },
];

for (const { id, label, kind, describe, stored, rival, filters } of CATEGORIES) {
  test(`${id}: an item listed with its attributes is found by the category’s own filters`, async ({ page, market, openAs }) => {
    const seller = await market.seller();
    await market.publish(seller, { title: 'Autre article', category: id, attributes: rival });
    const editor = await openAs(seller, '/my/sell');
    await fillEssentials(editor, 'Bonne affaire', { category: label });
    await choose(editor, 'Kind', kind);
    await describe(editor);
    expect((await market.approve(await submit(editor, seller))).attributes).toEqual(stored);

    await page.goto(`/browse/${id}`);
    await button(page, 'Filters').click();
    for (const [group, option] of Object.entries(filters)) await tap(page.getByRole('dialog'), group, option);
    await button(page.getByRole('dialog'), /^Show 1\b/).click();
    await expect(page.getByRole('link', { name: /^Autre article/ })).toBeHidden();
    await expect(page.getByRole('link', { name: /^Bonne affaire/ })).toBeVisible();
  });
}
