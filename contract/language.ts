export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Wording that the app and the server's pages both show. */
export type Label = Readonly<Record<Language, string>>;

export const label = (fr: string, en: string = fr): Label => ({ fr, en });

/** English for an English device or browser, French for every other. */
export const languageOf = (tag: string | null | undefined): Language => (/^en\b/i.test(tag ?? '') ? 'en' : 'fr');

export const PRODUCT_NAME = 'Marché Congo';
