import { readTitle } from '@marketplace/contract/catalogue/titleReading';
import type { CategoryId } from '@marketplace/contract/catalogue/table';
import { LIMITS } from '@marketplace/contract/limits';
import type { BatchDraft } from '../../../domain/listings/batchTypes';
import type { Draft, DraftForm } from '../../../domain/listings/draftTypes';
import { readForm } from '../form';

function detailsOf(title: string, chosen: CategoryId | null) {
  const {
    category = null,
    kind = null,
    brand = null,
    colour = null,
    attributes,
  } = readTitle(title.slice(0, LIMITS.queryMax), chosen ?? undefined);
  return { category, kind, brand, colour, attributes };
}

/** A row's details follow its title, except those that the seller has set. */
export function retitled(form: DraftForm, title: string, keepsCategory = false): Partial<DraftForm> {
  const chosen = keepsCategory || form.category !== detailsOf(form.title, null).category ? form.category : null;
  const [before, after] = [detailsOf(form.title, chosen), detailsOf(title, chosen)];
  const follow = <Name extends 'kind' | 'brand' | 'colour'>(name: Name) => (form[name] && form[name] !== before[name] ? form : after)[name];
  const own = Object.entries(form.attributes).filter(([name, value]) => String(value) !== String(before.attributes[name]));
  return {
    title,
    category: after.category,
    kind: follow('kind'),
    brand: follow('brand'),
    colour: follow('colour'),
    attributes: { ...after.attributes, ...Object.fromEntries(own) },
    formerDetails: undefined,
  };
}

/** With null, the category is read from the title again. */
export function recategorised(form: DraftForm, chosen: CategoryId | null): Partial<DraftForm> {
  const { category, kind, attributes } = detailsOf(form.title, chosen);
  return category === form.category ? {} : { category, kind, attributes };
}

/** The row whose place, delivery and currency stand for the batch's: the first in the commoner currency. */
export const leadOf = (rows: BatchDraft[]): BatchDraft | undefined =>
  rows.find(row => rows.filter(other => other.form.currency === row.form.currency).length * 2 >= rows.length);

/** The category that was chosen for every row, if there is one. */
export function sharedCategory(rows: BatchDraft[]): CategoryId | null {
  const category = rows[0]?.form.category ?? null;
  return rows.every(({ batch, form }) => batch.keepsCategory && form.category === category) ? category : null;
}

/** What a new row takes from the others. */
export function sharedTerms(rows: BatchDraft[]): Partial<DraftForm> {
  const lead = leadOf(rows)?.form;
  if (!lead) return {};
  const { city, commune, currency, deliveryMode, deliveryFee, typedIn } = lead;
  return { city, commune, currency, deliveryMode, deliveryFee, typedIn, category: sharedCategory(rows) };
}

/** The fields that keep a draft from being submitted. */
export function blockedFields({ form, conflict }: Draft): string[] {
  const { missing, problems } = readForm(form);
  const hasRefusedPhoto = form.photos.some(photo => photo.refusal);
  return [...Object.keys({ ...missing, ...problems }), ...(hasRefusedPhoto ? ['photos'] : []), ...(conflict ? ['conflict'] : [])];
}
