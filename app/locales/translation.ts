/** The same keys as the English, so that a missing translation is a type error. */
export type Translation<English> = { [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]> };
