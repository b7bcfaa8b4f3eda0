import { label, type Label } from '../language';

export const CONDITION_IDS = ['new', 'like_new', 'used'] as const;
export type ConditionId = (typeof CONDITION_IDS)[number];

export const CONDITIONS: Record<ConditionId, Label> = {
  new: label('Neuf', 'New'),
  like_new: label('Comme neuf', 'Like new'),
  used: label('Occasion', 'Used'),
};
