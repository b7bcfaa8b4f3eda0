import type { Listing } from '../api/listings';
import { COLOURS, type ColourId } from '../catalogue/colours';
import { label } from '../catalogue/labels';
import { CATALOGUE } from '../catalogue/table';
import { afterLabel, attributeRows, kindText } from '../catalogue/wording';
import type { Language } from '../language';
import { translatorFor } from '../translator';

export interface DetailRow {
  label: string;
  text: string;
  /** For a swatch beside the text. */
  colour?: ColourId | null;
}

/** The table of a listing's details, for the app and the server's page. What the listing leaves empty has no row. */
export function detailRows(listing: Listing, language: Language, { views = 0 } = {}): DetailRow[] {
  const t = translatorFor(language);
  const { category, kind, brand, colour, attributes, ref } = listing;
  return [
    { label: label('filters', 'category')[language], text: category && CATALOGUE[category].label[language] },
    { label: label('filters', 'kind')[language], text: category && kind && kindText(category, kind, language) },
    { label: label('filters', 'brand')[language], text: brand },
    { label: label('filters', 'colour')[language], text: colour && COLOURS[colour].label[language], colour },
    ...(category ? attributeRows(category, attributes, language) : []).map(row => ({ ...row, text: afterLabel(row.label, row.text) })),
    { label: t('listings.views'), text: views > 0 && String(views) },
    { label: t('listings.reference'), text: ref },
  ].flatMap(({ text, ...row }) => (text ? { ...row, text } : []));
}
