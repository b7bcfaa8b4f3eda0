import type { ListingContent } from '../api/listingFields';
import type { ListingSuggestion } from '../api/search';
import { goodsIn, parseTitle, soldIn, type Parsed } from './goodsReading';
import { attributesOf, isAccessory, kindAndParent } from './kinds';
import { goodsOfKind, namesGoods, type Sense } from './lexicon';
import { CATALOGUE, type CategoryId } from './table';
import { titleAttributes } from './titleAttributes';
import { modelName } from './titleModel';
import type { Attributes } from './types';

const WEIGHTS: Record<Sense['role'], number> = { goods: 3, line: 3.5, brand: 2, hint: 1, colour: 0 };
// "Étagère pour ordinateur" is furniture.
const SOLD_BONUS = 2.5;
// Except that anything cut from African prints is looked for under wax.
const PRINT_BONUS = 6;
const PRINTS = ['wax_print', 'super_wax', 'bazin', 'kente'];

function likeliestCategory(title: string, parsed: Parsed): CategoryId | undefined {
  const [sold] = soldIn(parsed);
  const scores = new Map<CategoryId, number>();
  const hasPhoneMaker = parsed.found.some(({ senses }) => senses.some(({ role, category }) => role === 'brand' && category === 'phones'));
  // "Samsung S21" names its goods as well as a product line would.
  if (!sold && hasPhoneMaker && modelName(title)) scores.set('phones', WEIGHTS.line);
  for (const meaning of new Set(parsed.found.map(({ senses }) => senses))) {
    for (const sense of meaning) {
      if (!sense.category) continue;
      // A brand that makes everything says little.
      const weight = sense.role === 'brand' ? WEIGHTS.brand / meaning.length : WEIGHTS[sense.role];
      const isPrint = sense.kind !== undefined && PRINTS.includes(sense.kind);
      const bonus = isPrint ? PRINT_BONUS : meaning === sold?.senses && namesGoods(sense) ? SOLD_BONUS : 0;
      scores.set(sense.category, (scores.get(sense.category) ?? 0) + weight + bonus);
    }
  }
  return [...scores].sort(([, a], [, b]) => b - a)[0]?.[0];
}

/** The kind of the first name, unless a later one is a sort of it: "Ordinateur HP ProDesk" is a desktop. */
function kindNamed(category: CategoryId, sold: Sense[]): string | undefined {
  const [main, ...others] = sold;
  if (category === 'wax' && main?.category === 'fashion') return 'garment';
  if (main?.category !== category) return undefined;
  const covers = ({ id }: Sense, { kind }: Sense) => goodsOfKind(category, kind).includes(id);
  const { kind } = others.find(other => other.category === category && covers(main, other) && !covers(other, main)) ?? main;
  return kind === 'other' ? undefined : kind;
}

/** Many titles give only a maker and figures: "Dell 7490 i7 16/512", "Samsung 9 kg". */
function kindImplied(category: CategoryId, stated: Attributes, own: Sense[]): string | undefined {
  const brand = own.find(sense => sense.role === 'brand')?.brand;
  const isDevice = category === 'phones' || category === 'computers';
  // What is left is "… pour ordinateur".
  if (isDevice && !stated.ram && own.some(sense => namesGoods(sense) && !isAccessory(category, sense.kind))) return 'accessory';
  if (category === 'phones' && (stated.storage || stated.model || stated.sim || brand)) return 'smartphone';
  if (category === 'computers' && (stated.processor || stated.ram || CATALOGUE.computers.brands.includes(brand ?? ''))) return 'laptop';
  if (category === 'computers') return stated.disk ? 'storage' : brand && stated.screenInches ? 'laptop' : undefined;
  return stated.btu ? 'air_conditioner' : stated.burners ? 'cooker' : stated.loadKg && brand ? 'washer' : undefined;
}

function readIn(category: CategoryId, title: string, parsed: Parsed) {
  const own = parsed.found.flatMap(({ senses }) => senses).filter(sense => sense.category === category);
  const sold = soldIn(parsed, category).flatMap(phrase => goodsIn(phrase, category).slice(0, 1));
  const stated = titleAttributes(category, title);
  // A spare part has no memory: "11 Pro 64 Go batterie 75 %" is a phone.
  const goods =
    category === 'phones' && stated.storage && (sold[0]?.kind === 'part' || (stated.ram && sold[0]?.category !== category)) ? [] : sold;
  const isChildren = category === 'fashion' && stated.for === 'children' && goods[0]?.id === 'vetement';
  const kind =
    goods.length > 0 ? (kindNamed(category, goods) ?? (isChildren ? 'children' : undefined)) : kindImplied(category, stated, own);
  const brand = (own.find(sense => sense.role === 'brand') ?? own.find(sense => sense.brand))?.brand;
  return { goods, kind, stated, brand: brand ?? (String(stated.model).startsWith('iPhone') ? 'Apple' : undefined) };
}

const askedOf = (category: CategoryId, kind: string | null | undefined, stated: Attributes): Attributes =>
  Object.fromEntries(Object.entries(stated).filter(([name]) => attributesOf(category, kind).some(asked => asked.name === name)));

/** What the editor proposes from a title, in the `chosen` category if there is one. It proposes nothing that the title does not support. */
export function readTitle(title: string, chosen?: CategoryId): ListingSuggestion {
  const parsed = parseTitle(title);
  const all = parsed.found.flatMap(({ senses }) => senses);
  const category = chosen ?? likeliestCategory(title, parsed);
  const { kind, brand, stated = {} } = category ? readIn(category, title, parsed) : {};
  return {
    category,
    kind,
    brand: brand ?? all.find(sense => sense.role === 'brand')?.brand,
    // A perfume's name often holds a colour that is not the bottle's.
    colour: category === 'perfume' ? undefined : all.find(sense => sense.colour)?.colour,
    attributes: category ? askedOf(category, kind, stated) : {},
  };
}

type Described = Pick<ListingContent, 'title' | 'category' | 'kind' | 'attributes'>;

/**
 * A listing as search sees it: the title fills what the seller left blank, and narrows "appliance" to a fridge. `goods` is what the
 * title says it is, and `maker` the brand that the title names or implies.
 */
export function withTitleRead<Listing extends Described>(listing: Listing): Listing & { goods: Sense[]; maker?: string } {
  const { title, category, kind: given } = listing;
  if (!category) return { ...listing, goods: [] };
  const read = readIn(category, title, parseTitle(title));
  const kind = read.kind && (!given || kindAndParent(category, read.kind).includes(given)) ? read.kind : given;
  // The seller knows that "iPhone 13 silicone" is no phone.
  const goods = read.goods.filter(
    sense => !isAccessory(category, kind) || sense.category !== category || isAccessory(category, sense.kind)
  );
  return { ...listing, kind, attributes: { ...askedOf(category, kind, read.stated), ...listing.attributes }, goods, maker: read.brand };
}
