import type { ListingContent, ListingFields } from '@marketplace/contract/api/listingFields';
import { attributeOf, findChoice } from '@marketplace/contract/catalogue/attributes';
import type { FieldProblems } from '@marketplace/contract/errors';
import { fitToSizes, sizesOf, type SizeCounts, type Stock } from '@marketplace/contract/listings/stock';
import { refuseProblems } from '../core/errors';

/** Keys the counts by id, and refuses a size that the listing does not offer. */
export function readSizeCounts(content: ListingContent, typed: SizeCounts): SizeCounts {
  const counts: SizeCounts = {};
  const problems: FieldProblems = {};
  for (const [name, count] of Object.entries(typed)) {
    const id = findChoice(sizesOf(content), name)?.id;
    if (id && !(id in counts)) counts[id] = count;
    else problems[`sizeStock.${name}`] = id ? 'repeated' : 'unknown_value';
  }
  refuseProblems(problems);
  return counts;
}

/** A listing that names no size offers those that are counted. */
export function withCountedSizes(content: ListingContent, typed: SizeCounts | null | undefined): ListingContent {
  const attribute = content.category && attributeOf(content.category, 'sizes');
  if (!typed || attribute?.type !== 'choices' || sizesOf(content).length) return content;
  const counted = Object.keys(typed).map(name => findChoice(attribute.choices, name));
  const sizes = attribute.choices.filter(choice => counted.includes(choice)).map(({ id }) => id);
  return sizes.length ? { ...content, attributes: { ...content.attributes, sizes } } : content;
}

/** The count that a change to the working copy gives, if it gives one. */
export function typedStock({ stock, sizeStock }: ListingFields, content: ListingContent, before: Stock): Stock | undefined {
  if (sizeStock && Object.keys(sizeStock).length) return fitToSizes({ stock: 0, sizeStock: readSizeCounts(content, sizeStock) }, content);
  const isBySize = before.sizeStock !== null && sizesOf(content).length > 0;
  if (!isBySize) return stock === undefined ? undefined : { stock, sizeStock: null };
  if (sizeStock !== undefined) return { stock: stock ?? before.stock, sizeStock: null };
  if (stock !== undefined && stock !== before.stock) refuseProblems({ stock: 'counted_by_size' });
  return undefined;
}
