/** What a listing's words were flagged for. `term` is a phrase that moderators added. */
export const WORDING_TOPICS = [
  'money_first',
  'code_request',
  'weapons',
  'wildlife',
  'drugs',
  'documents',
  'illicit_trade',
  'term',
] as const;
export type WordingTopic = (typeof WORDING_TOPICS)[number];
