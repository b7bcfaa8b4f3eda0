import { label } from './labels';
import type { Label } from './types';

export const CONDITION_IDS = ['new', 'like_new', 'used'] as const;
export type ConditionId = (typeof CONDITION_IDS)[number];

export const CONDITIONS: Record<ConditionId, Label> = {
  new: label('conditions', 'new'),
  like_new: label('conditions', 'like_new'),
  used: label('conditions', 'used'),
};
