import type { ListingContent } from '../api/listingFields';
import { placeText } from '../cities';
import { LANGUAGES } from '../language';
import { COLOURS } from './colours';
import { CONDITIONS } from './conditions';
import { CATALOGUE } from './table';
import { attributeRows, kindText } from './wording';
import { indexWords } from './words';

export type Searchable = Pick<
  ListingContent,
  'title' | 'description' | 'category' | 'kind' | 'attributes' | 'condition' | 'brand' | 'colour' | 'city' | 'commune'
>;

/** What the catalogue says about a listing, in both languages. */
function labelsOf({ category, kind, attributes, condition, colour, city, commune }: Searchable): string[] {
  const labels = LANGUAGES.flatMap(language => [
    category && CATALOGUE[category].label[language],
    category && kind && kind !== 'other' && kindText(category, kind, language),
    colour && COLOURS[colour].label[language],
    condition && CONDITIONS[condition][language],
    ...(category ? attributeRows(category, attributes, language).map(row => row.text) : []),
  ]);
  return [...labels, city && placeText(city, commune)].filter(label => typeof label === 'string');
}

/** The words that find a listing: those of its title, which rank first, and all of them. */
export function listingWords(listing: Searchable): { title: string[]; all: string[] } {
  const title = indexWords(listing.title);
  const others = [listing.brand ?? '', ...labelsOf(listing), listing.description].flatMap(indexWords);
  return { title, all: [...new Set([...title, ...others])] };
}
