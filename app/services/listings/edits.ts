import { serverNow } from '@marketplace/contract/clock';
import { BLANK_LISTING, settleListing } from '@marketplace/contract/listings/listingRules';
import { priceNow } from '@marketplace/contract/listings/pricing';
import type { Draft, DraftForm } from '../../domain/listings/draftTypes';
import { relabelled } from '../../utils/typedAmount';
import { amountOf, readForm } from './form';

type Edit = Partial<DraftForm>;

/** Keeps those of the details that the new category has too, and brings back what was typed under it before. */
function leaveCategory({ category, kind, attributes }: DraftForm, next: DraftForm): Edit {
  const { formerDetails } = next;
  const { content: kept } = settleListing({ ...BLANK_LISTING, category: next.category, kind: next.kind, attributes: next.attributes });
  const former = next.category ? formerDetails?.[next.category] : undefined;
  return {
    kind: former?.kind ?? kept.kind,
    attributes: { ...kept.attributes, ...former?.attributes },
    formerDetails: { ...formerDetails, ...(category && { [category]: { kind, attributes } }) },
  };
}

function leaveCity({ city, commune, formerCommunes }: DraftForm, next: DraftForm): Edit {
  const { content: kept } = settleListing({ ...BLANK_LISTING, city: next.city, commune: next.commune });
  return {
    commune: formerCommunes?.[next.city ?? ''] ?? kept.commune,
    formerCommunes: { ...formerCommunes, ...(city && { [city]: commune }) },
  };
}

/** The price, which is beside the choice of currency, takes the new one. The other amounts stay in the one they were typed in. */
function withCurrency(form: DraftForm, edit: Edit, currency: DraftForm['currency']): Edit {
  const currencyOf = (name: 'oldPrice' | 'deliveryFee') => (name in edit ? currency : amountOf(form, name).currency);
  return {
    ...(currency !== form.currency && { price: edit.price ?? relabelled(amountOf(form, 'price'), currency).text }),
    typedIn: { oldPrice: currencyOf('oldPrice'), deliveryFee: currencyOf('deliveryFee') },
  };
}

/** Applies an edit, with what follows from a new category, city or currency. */
export function withEdit(form: DraftForm, edit: Edit): DraftForm {
  const next = { ...form, ...edit };
  return {
    ...next,
    ...(next.category !== form.category && leaveCategory(form, next)),
    ...(next.city !== form.city && leaveCity(form, next)),
    ...withCurrency(form, edit, next.currency),
  };
}

/** The form as buyers would see it at `now`: once its discount has ended, the old price is the price, and the end date is spent. */
export function withoutEndedDiscount(form: DraftForm, now: number): DraftForm {
  if (!form.discountEndsAt || Date.parse(form.discountEndsAt) > now) return form;
  const { priceMinor, ...offer } = readForm(form).fields;
  const isRaised = priceMinor !== null && priceNow({ ...offer, priceMinor }, now).priceMinor > priceMinor;
  return { ...form, discountEndsAt: null, ...(isRaised && { price: form.oldPrice, oldPrice: '' }) };
}

/** A draft after the seller's edit. */
export function edited(draft: Draft, edit: (form: DraftForm) => Edit): Draft {
  const form = withoutEndedDiscount(draft.form, serverNow());
  // Tabs compare `editedAt`, so it must grow even if the clock is set back.
  const editedAt = Math.max(serverNow(), draft.editedAt + 1);
  return { ...draft, form: withEdit(form, edit(form)), editedAt, queued: undefined, submitError: undefined };
}
