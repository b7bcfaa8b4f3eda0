import type { FieldProblem, FieldProblems } from '../errors';
import { LIMITS } from '../limits';
import { characterCount, nameKey } from '../text';
import { CATALOGUE, type CategoryId } from './table';
import type { Attribute, Attributes, AttributeValue, Choice } from './types';

export type Reading = { value: AttributeValue } | { problem: FieldProblem };

export const attributeOf = (category: CategoryId, name: string): Attribute | undefined =>
  CATALOGUE[category].attributes.find(attribute => attribute.name === name);

/** By id or by label in any language, however typed. */
export function findChoice(choices: Choice[], typed: string): Choice | undefined {
  const key = nameKey(typed);
  return (
    choices.find(({ id }) => id === typed) ??
    choices.find(({ id, label }) => [id, ...Object.values(label)].some(name => nameKey(name) === key))
  );
}

const DIMENSIONS = /^(\d{1,4}(?:\.\d)?(?:x\d{1,4}(?:\.\d)?){0,2})(?:cm)?$/;
/** No attribute has three decimals, so "12.000" is twelve thousand. */
const GROUPED = /^[1-9]\d{0,2}(?:\.\d{3})+(?![\d.])/;

/** Brings one attribute's value, as typed, to its stored form. */
export function readAttribute(attribute: Attribute, typed: AttributeValue): Reading {
  if (attribute.type === 'choices') {
    const picked = [typed].flat().map(one => findChoice(attribute.choices, String(one)));
    if (picked.includes(undefined)) return { problem: 'unknown_value' };
    return { value: attribute.choices.filter(choice => picked.includes(choice)).map(({ id }) => id) };
  }
  if (Array.isArray(typed)) return { problem: 'invalid' };
  const text = String(typed);
  const compact = text.toLowerCase().replace(/\s/g, '').replace(/,/g, '.');
  switch (attribute.type) {
    case 'choice': {
      const choice = findChoice(attribute.choices, text);
      return choice ? { value: choice.id } : { problem: 'unknown_value' };
    }
    case 'number': {
      const ungrouped = compact.replace(GROUPED, grouped => grouped.replace(/\./g, ''));
      const [, figure, unit = ''] = /^(\d+(?:\.\d{1,2})?)(\D*)$/.exec(ungrouped) ?? [];
      const isOwnUnit = Object.values(attribute.unit).some(name => nameKey(name).startsWith(nameKey(unit)));
      if (!figure || !isOwnUnit) return { problem: 'invalid' };
      const value = Number(figure);
      return value < attribute.min ? { problem: 'too_small' } : value > attribute.max ? { problem: 'too_big' } : { value };
    }
    case 'dimensions': {
      const value = DIMENSIONS.exec(compact.replace(/[×*]/g, 'x'))?.[1];
      return value ? { value } : { problem: 'invalid' };
    }
    case 'text':
      return characterCount(text) > LIMITS.nameMax ? { problem: 'too_long' } : { value: text };
  }
}

/** The attributes that belong to the category, in stored form, and the problems of the others. Empty values are dropped. */
export function readAttributes(category: CategoryId | null, typed: Attributes): { attributes: Attributes; problems: FieldProblems } {
  const attributes: Attributes = {};
  const problems: FieldProblems = {};
  for (const [name, value] of Object.entries(typed)) {
    if (String(value) === '') continue;
    const attribute = category && attributeOf(category, name);
    const reading: Reading = attribute ? readAttribute(attribute, value) : { problem: 'not_in_category' };
    if ('problem' in reading) problems[`attributes.${name}`] = reading.problem;
    else attributes[name] = reading.value;
  }
  return { attributes, problems };
}
