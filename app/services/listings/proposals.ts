import type { ListingSuggestion } from '@marketplace/contract/api/search';
import { COLOURS } from '@marketplace/contract/catalogue/colours';
import { CATALOGUE } from '@marketplace/contract/catalogue/table';
import { attributeRows, kindText } from '@marketplace/contract/catalogue/wording';
import type { Language } from '@marketplace/contract/language';
import { deliveryText } from '@marketplace/contract/listings/delivery';
import { readPost } from '@marketplace/contract/listings/posts/postReading';
import { priceText, writeAmount } from '@marketplace/contract/money';
import { shorten, tidyLine } from '@marketplace/contract/text';
import { translatorFor } from '@marketplace/contract/translator';
import type { DraftForm } from '../../domain/listings/draftTypes';

export interface Proposal {
  edit: Partial<DraftForm>;
  /** What it adds, worded. */
  labels: string[];
}

/** What a suggestion adds to a form. It fills empty fields only, and gives way to a category that the seller chose. */
export function proposalFor(form: DraftForm, suggestion: ListingSuggestion, language: Language): Proposal | null {
  const edit: Partial<DraftForm> = {};
  const labels: string[] = [];
  function offer<Name extends keyof DraftForm>(name: Name, value: DraftForm[Name] | undefined, text: string | undefined) {
    if (form[name] || !value || !text) return;
    edit[name] = value;
    labels.push(text);
  }

  const { kind, brand, colour } = suggestion;
  const category = !form.category || form.category === suggestion.category ? suggestion.category : undefined;
  offer('category', category, category && CATALOGUE[category].label[language]);
  offer('kind', kind, category && kind && kindText(category, kind, language));
  offer('brand', brand, brand);
  offer('colour', colour, colour && COLOURS[colour].label[language]);

  const added = Object.fromEntries(Object.entries(suggestion.attributes).filter(([name]) => String(form.attributes[name] ?? '') === ''));
  const rows = category ? attributeRows(category, added, language) : [];
  if (rows.length > 0) edit.attributes = { ...form.attributes, ...added };
  labels.push(...rows.map(row => row.text));
  return labels.length > 0 ? { edit, labels } : null;
}

const DESCRIPTION_SHOWN = 120;

/** What a whole post adds to a form, with a label for each line to show. It too fills empty fields only. */
export function postProposalFor(form: DraftForm, text: string, language: Language): Proposal | null {
  const t = translatorFor(language);
  const post = readPost(text);
  const { title, description, priceMinor, oldPriceMinor, deliveryMode, deliveryFeeMinor = 0, currency = form.currency } = post;
  const [typed, priced] = [(minor: number) => writeAmount(minor, language), (minor: number) => priceText(minor, currency, language)];
  const edit: Partial<DraftForm> = {};
  const labels: string[] = [];
  function offer(change: Partial<DraftForm>, label: string) {
    Object.assign(edit, change);
    labels.push(label);
  }

  if (title && !form.title.trim()) offer({ title }, title);
  // The old price and the terms go with the post's price, not with one that the seller has typed.
  if (!form.price.trim()) {
    if (priceMinor) offer({ price: typed(priceMinor), currency }, priced(priceMinor));
    if (oldPriceMinor && !form.oldPrice.trim())
      offer({ oldPrice: typed(oldPriceMinor) }, t('listings.was', { price: priced(oldPriceMinor) }));
    if (post.negotiable && !form.negotiable) offer({ negotiable: true }, t('listings.negotiable'));
    if (deliveryMode)
      offer(
        { deliveryMode, ...(deliveryFeeMinor > 0 && { deliveryFee: typed(deliveryFeeMinor) }) },
        deliveryText({ deliveryMode, deliveryFeeMinor, currency }, language)
      );
  }
  const details = proposalFor(form, post, language);
  if (details) offer(details.edit, details.labels.join(' · '));
  if (description && !form.description.trim())
    offer({ description }, shorten(tidyLine(description.replace(/\n/g, ' · ')), DESCRIPTION_SHOWN));
  return labels.length > 0 ? { edit, labels } : null;
}
