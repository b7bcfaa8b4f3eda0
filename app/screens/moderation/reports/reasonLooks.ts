import type { DecisionAction, ReportReason } from '@marketplace/contract/moderation/reporting';
import { mdiAlertOctagonOutline, mdiCancel, mdiDotsHorizontal, mdiTextBoxRemoveOutline } from '@mdi/js';
import type { Tone } from '../../../utils/theme';

export const REASON_LOOKS: Record<ReportReason, { icon: string; tone: Tone }> = {
  scam: { icon: mdiAlertOctagonOutline, tone: 'danger' },
  prohibited: { icon: mdiCancel, tone: 'warning' },
  wrong_info: { icon: mdiTextBoxRemoveOutline, tone: 'info' },
  other: { icon: mdiDotsHorizontal, tone: 'neutral' },
};

export const ACTION_TONES: Record<DecisionAction, Tone> = {
  approve: 'success',
  standing_approval: 'success',
  dismiss: 'neutral',
  needs_fix: 'warning',
  remove: 'danger',
  suspend: 'danger',
  suspend_account: 'danger',
  uphold: 'neutral',
  reverse: 'success',
  verify: 'success',
  unverify: 'warning',
  remove_review: 'danger',
  remove_service: 'danger',
  mark_number: 'danger',
  take_back: 'warning',
  recategorise: 'info',
  reset_name: 'warning',
  reset_avatar: 'warning',
  stop_reports: 'danger',
};
