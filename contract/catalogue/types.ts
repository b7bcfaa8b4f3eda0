import type { Language } from '../language';

/** A word of the catalogue in every language: search and the readers of typed text accept them all. */
export type Label = Readonly<Record<Language, string>>;

export interface Choice {
  id: string;
  label: Label;
}

export interface Kind extends Choice {
  /** The broader kind, under which this one is found too. */
  parent?: string;
}

interface AttributeBase {
  name: string;
  label: Label;
  /** Shown on the card, and first among the filters. */
  leading?: boolean;
  /** Asked only of these kinds and their children… */
  only?: string[];
  /** …or of all but these. Any listing of the category may still hold it. */
  except?: string[];
}

export type Attribute = AttributeBase &
  (
    | { type: 'choice'; choices: Choice[] }
    | { type: 'choices'; choices: Choice[] }
    | { type: 'number'; unit: Label; unitOfOne?: Label; min: number; max: number; usual: number[] }
    | { type: 'text' }
    | { type: 'dimensions' }
  );

export type AttributeValue = string | number | string[];
export type Attributes = Record<string, AttributeValue>;

export interface CategoryEntry {
  label: Label;
  kinds: Kind[];
  attributes: Attribute[];
  brands: string[];
  /** The detail screen also shows the price of `quantity` of this attribute. */
  unitPrice?: { attribute: string; quantity: number; label: Label };
}
