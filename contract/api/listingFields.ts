import { z } from 'zod';
import { COLOUR_IDS } from '../catalogue/colours';
import { CONDITION_IDS } from '../catalogue/conditions';
import { CATEGORY_IDS } from '../catalogue/table';
import { LIMITS } from '../limits';
import { DELIVERY_MODES } from '../listings/delivery';
import { city, currency, id, instant, line, minor, paragraphs, problem } from './fields';
import { photo } from './media';

export const category = z.enum(CATEGORY_IDS);
export const condition = z.enum(CONDITION_IDS);
export const colour = z.enum(COLOUR_IDS);
export const deliveryMode = z.enum(DELIVERY_MODES);

export const stockCount = z.int().min(0).max(LIMITS.stockMax);
/** Keyed by a size's id or label. */
export const bySize = (count: z.ZodInt | z.ZodInt32) =>
  z.record(line(LIMITS.nameMax), count).refine(counts => Object.keys(counts).length <= 60, problem('too_many_items'));
export const sizeCounts = z.record(z.string(), z.int());

const typedValue = z.union([line(LIMITS.queryMax), z.number()]);

/** What a seller may send. Everything is optional in a draft; `listingRules` holds what spans fields and what submitting needs. */
export const listingFields = z
  .object({
    title: line(LIMITS.titleMax),
    description: paragraphs(LIMITS.descriptionMax),
    category: category.nullable(),
    kind: line(LIMITS.nameMax).nullable(),
    attributes: z.record(id, z.union([typedValue, z.array(typedValue.transform(String)).max(60)])),
    condition: condition.nullable(),
    brand: line(LIMITS.brandMax).nullable(),
    colour: colour.nullable(),
    /** Links the colours of one model within a shop: the id of the first, or any key that they all carry. */
    colourGroup: id.nullable(),
    priceMinor: minor.nullable(),
    currency,
    oldPriceMinor: minor.nullable(),
    discountEndsAt: instant.nullable(),
    negotiable: z.boolean(),
    stock: stockCount,
    /** A count for each size, whose sum is then `stock`. Null goes back to one figure. */
    sizeStock: bySize(stockCount).nullable(),
    city: city.nullable(),
    commune: line(LIMITS.nameMax).nullable(),
    deliveryMode,
    deliveryFeeMinor: minor,
    photos: z.array(z.object({ key: id })).max(LIMITS.photosPerListing),
  })
  .partial();
export type ListingFields = z.output<typeof listingFields>;

export const attributes = z.record(z.string(), z.union([z.string(), z.number(), z.array(z.string())]));

/** What one revision of a listing says. */
export const listingContent = z.object({
  title: z.string(),
  description: z.string(),
  category: category.nullable(),
  kind: z.string().nullable(),
  attributes,
  condition: condition.nullable(),
  brand: z.string().nullable(),
  colour: colour.nullable(),
  colourGroup: z.string().nullish(),
  priceMinor: z.int().nullable(),
  currency,
  oldPriceMinor: z.int().nullable(),
  discountEndsAt: z.string().nullable(),
  negotiable: z.boolean(),
  city: z.string().nullable(),
  commune: z.string().nullable(),
  deliveryMode,
  deliveryFeeMinor: z.int(),
  photos: z.array(photo),
});
export type ListingContent = z.output<typeof listingContent>;
