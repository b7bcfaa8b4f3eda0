import { inEachLanguage, LOCALES } from '../language';
import type { Locale } from '../locales/types';
import type { Choice, Label } from './types';

type Group = keyof Locale['catalogue'];
export type LabelId<In extends Group> = keyof Locale['catalogue'][In] & string;

/** One entry of the languages' `catalogue.ts`. */
export const label = <In extends Group>(group: In, id: LabelId<In>, count?: number): Label =>
  inEachLanguage(language => String(LOCALES[language].catalogue[group][id]).replace('{{count}}', String(count)));

export const choices = <In extends Group>(group: In, ids: LabelId<In>[]): Choice[] => ids.map(id => ({ id, label: label(group, id) }));

/** A choice that no language translates, such as a size or a maker's name for a processor. */
export const named = (id: string, name: string = id): Choice => ({ id, label: inEachLanguage(() => name) });
