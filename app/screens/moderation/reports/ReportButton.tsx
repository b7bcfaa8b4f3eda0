import { mdiFlag, mdiFlagOutline } from '@mdi/js';
import type { ComponentProps } from 'react';
import { Button } from '../../../components/ui/Button';
import { useReportTarget, type ReportTarget } from '../../../hooks/moderation/reports/useReportTarget';
import { useWords } from '../../../hooks/useWords';

type Props = { target: ReportTarget } & Pick<ComponentProps<typeof Button>, 'variant' | 'grow' | 'style'>;

/** Once it reads "Reported", it opens the confirmation, with Undo and Add details. */
export function ReportButton({ target, variant = 'dangerPlain', ...look }: Props) {
  const { t } = useWords();
  const { report, isOwn, start } = useReportTarget(target);
  if (isOwn) return null;
  return (
    <Button
      label={report ? t('reports.reported') : t(`reports.button.${target.type}`)}
      icon={report ? mdiFlag : mdiFlagOutline}
      variant={variant}
      compact
      onPress={start}
      {...look}
    />
  );
}
