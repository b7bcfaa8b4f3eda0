import type { ListingContent } from '@marketplace/contract/api/listingFields';
import type { ListingCard } from '@marketplace/contract/api/listings';
import { isAccessory } from '@marketplace/contract/catalogue/kinds';
import { CATALOGUE, type CategoryId } from '@marketplace/contract/catalogue/table';
import { titleModel } from '@marketplace/contract/catalogue/titleModel';
import { withTitleRead } from '@marketplace/contract/catalogue/titleReading';
import { stemsOf } from '@marketplace/contract/catalogue/words';
import { nameKey } from '@marketplace/contract/text';
import { inArray } from 'drizzle-orm';
import type { Db } from '../db/database';
import { listings } from '../db/tables/listings';
import { chosen } from '../search/filters';
import { stagedPage } from '../search/stages';

export type Goods = Pick<ListingContent, 'title' | 'category' | 'kind' | 'brand' | 'condition' | 'attributes'>;

/** Prices drift, so only the newest are looked at. */
const NEWEST = 150;

/** Kinds such as "other" and "appliance" hold goods of every price. */
const isMixed = (category: CategoryId, kind: string): boolean =>
  ['other', 'part'].includes(kind) || CATALOGUE[category].kinds.some(({ parent }) => parent === kind);

/** What sets a price, as the seller gave it or else as the title says. */
function traitsOf(category: CategoryId, goods: Omit<Goods, 'category' | 'condition'>) {
  const { title, kind, brand, maker, attributes: stated } = withTitleRead({ ...goods, category });
  const model = String(stated.model ?? title);
  // A list of sizes in stock does not change what one of them costs.
  const leading = CATALOGUE[category].attributes.filter(({ name, leading, type }) => leading && type !== 'choices' && name in stated);
  return {
    kind: kind ?? undefined,
    isAccessory: isAccessory(category, kind),
    brand: brand || maker,
    model: titleModel(category, model) ?? titleModel(category, title) ?? (stated.model ? stemsOf(model).join(' ') : undefined),
    leading: Object.fromEntries(leading.map(({ name }) => [name, String(stated[name])])),
  };
}
type Traits = ReturnType<typeof traitsOf>;

const agree = (ours?: string, theirs?: string) => !ours || !theirs || nameKey(ours) === nameKey(theirs);

/** Sellers of one model often leave out its memory or brand, so only a stated difference sets two apart. */
const isSameModel = (ours: Traits, theirs: Traits): boolean =>
  ours.model === theirs.model &&
  ours.isAccessory === theirs.isAccessory &&
  agree(ours.kind, theirs.kind) &&
  agree(ours.brand, theirs.brand) &&
  Object.entries(ours.leading).every(([name, value]) => agree(value, theirs.leading[name]));

/** The search that finds goods like these, or nothing if they are described too vaguely. */
function filtersFor(
  category: CategoryId,
  { condition }: Goods,
  { kind, brand, model, leading }: Traits
): Record<string, string> | undefined {
  if (kind ? isMixed(category, kind) : !model) return undefined;
  const shared = { category, ...(condition && { condition }) };
  if (model) return { ...shared, q: model };
  const brandSetsPrice = CATALOGUE[category].attributes.some(({ name }) => name === 'model');
  const attributes = Object.entries(leading).map(([name, value]) => [`attr.${name}`, value]);
  return { ...shared, kind, ...(brandSetsPrice && brand && { brand }), ...Object.fromEntries(attributes) };
}

/** Live listings of the same model, or else of the same kind, with the same condition and leading attributes. */
export async function findComparables(db: Db, goods: Goods, exceptId?: string, viewerId: string | null = null): Promise<ListingCard[]> {
  const { category } = goods;
  const traits = category && traitsOf(category, goods);
  const filters = traits && filtersFor(category, goods, traits);
  if (!filters) return [];

  const { q: model, ...choices } = filters;
  const words = model ? [{ anyOf: [stemsOf(model)] }] : [];
  const selection = chosen(Object.fromEntries(Object.entries(choices).map(([name, value]) => [name, [value]])), words);
  const { items } = await stagedPage(db, {
    viewerId,
    stages: [selection],
    sorting: { by: 'newest' },
    from: undefined,
    limit: NEWEST,
    except: exceptId,
  });
  if (!model) return items;

  // The words of "iPhone 15" also find its cases, and the 15 Pro.
  const { id, title, kind, brand, attributes } = listings;
  const rows = await db
    .select({ id, title, kind, brand, attributes })
    .from(listings)
    .where(
      inArray(
        id,
        items.map(card => card.id)
      )
    );
  const same = rows.filter(row =>
    isSameModel(traits, traitsOf(category, { ...row, title: row.title ?? '', attributes: row.attributes ?? {} }))
  );
  return items.filter(card => same.some(row => row.id === card.id));
}
