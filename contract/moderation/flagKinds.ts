export const FLAG_KINDS = [
  'wording',
  'price',
  'number_in_text',
  'copied_photo',
  'removed_photo',
  'duplicate',
  'scam_number',
  'suspended_number',
  'former_shop',
  'open_case',
] as const;

/** What the queue can be narrowed to. */
export const FLAG_FILTERS = ['any', 'none', ...FLAG_KINDS] as const;
export type FlagFilter = (typeof FLAG_FILTERS)[number];
