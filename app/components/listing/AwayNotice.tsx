import { useWords } from '../../hooks/useWords';
import { dateText } from '../../utils/time';
import { Callout } from '../ui/Callout';

/** Says when a shop that is away will be back. */
export function AwayNotice({ until }: { until: string | undefined }) {
  const { t } = useWords();
  return until ? <Callout tone="warning" text={t('listings.away', { date: dateText(until) })} /> : null;
}
