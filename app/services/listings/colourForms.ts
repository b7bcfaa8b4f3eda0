import { COLOURS, type ColourId } from '@marketplace/contract/catalogue/colours';
import { readTitle } from '@marketplace/contract/catalogue/titleReading';
import type { Language } from '@marketplace/contract/language';
import { LIMITS } from '@marketplace/contract/limits';
import { characterCount, tidyLine } from '@marketplace/contract/text';
import type { DraftForm } from '../../domain/listings/draftTypes';

/** "Robe rouge, longue" gives "Robe, longue". */
function withoutColour({ title, category, colour }: DraftForm, language: Language): string {
  const added = colour && suffixFor(colour, language);
  if (added && title.endsWith(added)) return title.slice(0, -added.length);
  const colourOf = (text: string) => readTitle(text, category ?? undefined).colour;
  const named = colour ?? colourOf(title);
  const plain = tidyLine(title.replace(/ ?\p{L}+/gu, word => (named && colourOf(word) === named ? '' : word))).replace(/ ?[,–-]$/, '');
  return title.startsWith(plain.charAt(0)) ? plain : plain.charAt(0).toUpperCase() + plain.slice(1);
}

// After a comma, so that in French it need not agree with the noun.
const suffixFor = (colour: ColourId, language: Language) => `, ${COLOURS[colour].label[language].toLowerCase()}`;

/** Sets a form's colour, and says it in the title if there is room. */
export function recoloured(form: DraftForm, colour: ColourId, language: Language): Partial<DraftForm> {
  const plain = withoutColour(form, language);
  const title = plain + suffixFor(colour, language);
  return { colour, title: plain && characterCount(title) <= LIMITS.titleMax ? title : plain };
}

/** What another colour of this model starts from. */
export const anotherColourOf = (form: DraftForm, colourGroup: string, language: Language): DraftForm => ({
  ...form,
  colourGroup,
  colour: null,
  title: withoutColour(form, language),
  stock: form.stock === '0' ? '1' : form.stock,
  photos: [],
});
