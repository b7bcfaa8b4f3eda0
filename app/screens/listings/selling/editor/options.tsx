import { COLOUR_IDS, COLOURS } from '@marketplace/contract/catalogue/colours';
import { CATEGORY_ICONS } from '@marketplace/contract/catalogue/icons';
import { CATALOGUE, CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import type { Language } from '@marketplace/contract/language';
import { ColourSwatch } from '../../../../components/listing/ColourSwatch';

export const categoryOptions = (language: Language) =>
  CATEGORY_IDS.map(value => ({ value, label: CATALOGUE[value].label[language], icon: CATEGORY_ICONS[value] }));

export const colourOptions = (language: Language) =>
  COLOUR_IDS.map(value => ({ value, label: COLOURS[value].label[language], leading: <ColourSwatch colour={value} /> }));
