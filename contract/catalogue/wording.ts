import { decimalText } from '../formats';
import { LOCALES, type Language } from '../language';
import { SMALLEST_MINOR, priceWithFrancs, type Currency } from '../money';
import { attributeOf } from './attributes';
import { CATALOGUE, type CategoryId } from './table';
import type { Attribute, Attributes, AttributeValue, Choice } from './types';

const choiceText = (choices: Choice[], id: string, language: Language): string =>
  choices.find(choice => choice.id === id)?.label[language] ?? id;

export const kindText = (category: CategoryId, kind: string, language: Language): string =>
  choiceText(CATALOGUE[category].kinds, kind, language);

export function attributeText(attribute: Attribute, value: AttributeValue, language: Language): string {
  const figures = decimalText(String(value), language);
  switch (attribute.type) {
    case 'choice':
    case 'choices':
      return [value]
        .flat()
        .map(id => choiceText(attribute.choices, String(id), language))
        .join(', ');
    case 'number': {
      const isSingular = LOCALES[language].formats.isSingular(Number(value));
      return `${figures}\u00A0${((isSingular && attribute.unitOfOne) || attribute.unit)[language]}`;
    }
    case 'dimensions':
      return `${figures.replace(/x/g, ' × ')}\u00A0${LOCALES[language].catalogue.units.centimetres}`;
    case 'text':
      return String(value);
  }
}

/** A value or unit that follows its attribute's label does not repeat it: "RAM : 4 Go", while a card says "4 Go RAM". */
export const afterLabel = (label: string, text: string): string => (text.endsWith(` ${label}`) ? text.slice(0, -label.length - 1) : text);

/** The i18next context of the words for a size, since French has its own for shoes. */
export const sizeContext = (category: CategoryId | null | undefined) => (category === 'shoes' ? 'shoes' : undefined);

export interface AttributeRow {
  attribute: Attribute;
  label: string;
  text: string;
}

/** A listing's attributes in the table's order, worded. */
export const attributeRows = (category: CategoryId, attributes: Attributes, language: Language): AttributeRow[] =>
  CATALOGUE[category].attributes.flatMap(attribute => {
    const value = attributes[attribute.name];
    return value === undefined ? [] : [{ attribute, label: attribute.label[language], text: attributeText(attribute, value, language) }];
  });

const RANGE_FROM = 4;

/** "39–45" for a long unbroken run of sizes. */
function briefText({ attribute, text }: AttributeRow, value: AttributeValue | undefined): string {
  if (attribute.type !== 'choices' || !Array.isArray(value) || value.length < RANGE_FROM) return text;
  const places = value.map(id => attribute.choices.findIndex(choice => choice.id === id));
  const isUnbroken = Math.max(...places) - Math.min(...places) === value.length - 1;
  return isUnbroken ? text.replace(/, .*, /, '–') : text;
}

/** The line under a card's title: "128 Go · 8 Go RAM". */
export const leadingAttributesText = (category: CategoryId, attributes: Attributes, language: Language): string =>
  attributeRows(category, attributes, language)
    .filter(row => row.attribute.leading)
    .map(row => briefText(row, attributes[row.attribute.name]))
    .join(' · ');

/** The sizes that a buyer picks from. */
export function offeredSizes(category: CategoryId, attributes: Attributes): Choice[] {
  const attribute = attributeOf(category, 'sizes');
  const offered = [attributes.sizes].flat();
  return attribute?.type === 'choices' ? attribute.choices.filter(({ id }) => offered.includes(id)) : [];
}

/** "25 000 FC le yard", where the category has a unit price and the listing gives the quantity. */
export function unitPriceText(
  item: { category: CategoryId; attributes: Attributes; currency: Currency },
  priceMinor: number,
  language: Language,
  cdfPerUsd?: number
): string | null {
  const { unitPrice } = CATALOGUE[item.category];
  const amount = unitPrice && item.attributes[unitPrice.attribute];
  if (!unitPrice || typeof amount !== 'number') return null;
  const step = SMALLEST_MINOR[item.currency];
  const minor = Math.round((priceMinor * unitPrice.quantity) / amount / step) * step;
  return `${priceWithFrancs(minor, item.currency, cdfPerUsd, language)} ${unitPrice.label[language]}`;
}
