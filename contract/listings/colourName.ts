import { COLOURS, type ColourId } from '../catalogue/colours';
import type { Language } from '../language';
import { translatorFor } from '../translator';

/** One of a model's colours, for the app and the server's page. One that the seller did not name goes by its place. */
export function colourName({ colour, sold }: { colour: ColourId | null; sold?: boolean }, index: number, language: Language): string {
  const t = translatorFor(language);
  const name = colour ? COLOURS[colour].label[language] : t('listings.numberedColour', { number: index + 1 });
  return sold ? `${name} · ${t('listings.sold')}` : name;
}
