import type { BulkOutcome } from '@marketplace/contract/api/upkeep';
import { t } from 'i18next';
import { showToast } from '../../contexts/toasts';

/** Says how many listings were changed, and how many were not. */
export function showOutcome(
  change: 'repriced' | 'submitted' | 'sold' | 'deleted',
  { done, skipped }: Record<keyof BulkOutcome, unknown[]>
): void {
  const sentences = [
    done.length > 0 && t(`upkeep.outcome.${change}`, { count: done.length }),
    skipped.length > 0 && t('upkeep.outcome.skipped', { count: skipped.length }),
  ];
  showToast({ text: sentences.filter(Boolean).join(' ') });
}
