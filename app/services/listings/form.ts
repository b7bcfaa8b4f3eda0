import { listingFields } from '@marketplace/contract/api/listingFields';
import type { Listing, ListingDefaults } from '@marketplace/contract/api/listings';
import type { FieldProblems } from '@marketplace/contract/errors';
import type { Language } from '@marketplace/contract/language';
import { BLANK_LISTING, settleListing, submitProblems } from '@marketplace/contract/listings/listingRules';
import { readAmount, writeAmount } from '@marketplace/contract/money';
import { check } from '@marketplace/contract/validation';
import { hashKey } from '@tanstack/react-query';
import type { AmountName, Draft, DraftFields, DraftForm, DraftPhoto } from '../../domain/listings/draftTypes';
import { textIn, type TypedAmount } from '../../utils/typedAmount';
import { lacksSizeCount, readStock, stockAsTyped } from './typedStock';

const BLANK_FIELDS: DraftFields = { ...BLANK_LISTING, colourGroup: null, stock: 1, sizeStock: null };
const FIELD_NAMES = Object.keys(BLANK_FIELDS) as (keyof DraftFields)[];

/** The part of a listing that a draft sets. */
export const fieldsOf = (listing: Listing): DraftFields => ({
  ...BLANK_FIELDS,
  ...Object.fromEntries(FIELD_NAMES.map(name => [name, listing[name]])),
  photos: listing.photos.map(({ key }) => ({ key })),
});

function typedOut({ priceMinor, oldPriceMinor, deliveryFeeMinor, stock, sizeStock, ...rest }: DraftFields, language: Language): DraftForm {
  const text = (minor: number | null) => (minor ? writeAmount(minor, language) : '');
  return {
    ...rest,
    price: text(priceMinor),
    oldPrice: text(oldPriceMinor),
    deliveryFee: text(deliveryFeeMinor),
    ...stockAsTyped({ stock, sizeStock }),
    photos: [],
  };
}

export const blankForm = (defaults: Partial<ListingDefaults>, language: Language): DraftForm =>
  typedOut({ ...BLANK_FIELDS, ...defaults }, language);

/** Photos among `held` keep their file on the device. */
export function formOf(listing: Listing, language: Language, held: DraftPhoto[] = []): DraftForm {
  const photos = listing.photos.map(
    ({ order, ...photo }) =>
      held.find(({ uploaded }) => uploaded?.key === photo.key) ?? {
        id: `${photo.key}-${order}`,
        width: photo.width,
        height: photo.height,
        onDevice: false,
        uploaded: photo,
      }
  );
  return { ...typedOut(fieldsOf(listing), language), photos };
}

export const amountOf = (form: DraftForm, name: AmountName): TypedAmount => ({
  text: form[name],
  currency: form.typedIn?.[name] ?? form.currency,
});

export interface FormReading {
  /** What can be saved. A field with a problem is blank here, and stays as typed in the form. */
  fields: DraftFields;
  /** Values that cannot be stored. */
  problems: FieldProblems;
  /** What submitting needs besides. */
  missing: FieldProblems;
}

// A batch reads each of its hundred forms at every keystroke, and only one has changed.
const readings = new WeakMap<DraftForm, FormReading>();

/** Runs the same schema and rules as the server. */
export function readForm(form: DraftForm, staysSold?: boolean): FormReading {
  if (staysSold) return checkForm(form, staysSold);
  const reading = readings.get(form) ?? checkForm(form);
  readings.set(form, reading);
  return reading;
}

function checkForm(form: DraftForm, staysSold?: boolean): FormReading {
  const { currency, photos } = form;
  const problems: FieldProblems = {};
  function amount(name: AmountName) {
    const reading = readAmount(textIn(amountOf(form, name), currency), currency);
    if ('minor' in reading) return reading.minor;
    if (reading.problem !== 'required') problems[`${name}Minor`] = reading.problem;
    return null;
  }
  const isPaid = form.deliveryMode === 'paid';
  const typed = {
    ...form,
    priceMinor: amount('price'),
    oldPriceMinor: amount('oldPrice'),
    deliveryFeeMinor: (isPaid && amount('deliveryFee')) || 0,
    ...readStock(form),
    photos: photos.flatMap(({ uploaded }) => (uploaded ? [{ key: uploaded.key }] : [])),
  };

  const valid = { ...BLANK_FIELDS };
  for (const name of FIELD_NAMES) {
    const checked = check(listingFields, { [name]: typed[name] });
    Object.assign(valid, checked.value);
    Object.assign(problems, checked.problems);
  }
  const settled = settleListing(valid);
  const missing = submitProblems({ ...settled.content, photos }, staysSold);
  if (lacksSizeCount(form)) missing.stock = 'required';
  if (isPaid && !typed.deliveryFeeMinor) missing.deliveryFeeMinor = 'required';
  return { fields: settled.content, problems: { ...settled.problems, ...problems }, missing };
}

export const differingFields = (a: DraftFields, b: DraftFields): (keyof DraftFields)[] =>
  FIELD_NAMES.filter(name => hashKey([a[name]]) !== hashKey([b[name]]));

/** Nothing but defaults: not worth a listing on the server. */
export const isBlank = ({ form, listing, sending }: Draft): boolean =>
  !listing && !sending && !form.category && form.photos.length === 0 && `${form.title}${form.description}${form.price}`.trim() === '';

/** The server holds everything that the device does. */
export function isSynced({ form, listing, sending, conflict }: Draft): boolean {
  if (!listing || sending || conflict || form.photos.some(photo => !photo.uploaded)) return false;
  const { fields, problems } = readForm(form);
  return Object.keys(problems).length === 0 && differingFields(fields, listing.saved).length === 0;
}
