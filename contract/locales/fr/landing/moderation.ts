import type { moderation as english } from '../../en/landing/moderation';
import type { Translation } from '../../types';

export const moderation: Translation<typeof english> = {
  title: 'File de modération',
};
