import { mdiAlertCircleOutline, mdiLinkVariantOff, mdiWifiOff } from '@mdi/js';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { failedWith, failureText } from '../../utils/failure';
import { EmptyState } from './EmptyState';

export function NotFoundState() {
  const { t } = useWords();
  const go = useGo();
  const action = { label: t('common.goHome'), onPress: () => go.to('Home') };
  return (
    <EmptyState icon={mdiLinkVariantOff} tone="neutral" title={t('common.notFound')} hint={t('common.notFoundHint')} action={action} />
  );
}

export function OfflineState() {
  const { t } = useWords();
  return <EmptyState icon={mdiWifiOff} tone="neutral" title={t('common.loadFailed')} hint={t('common.offlineHint')} />;
}

/** Why something could not be loaded, and the way out. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useWords();
  if (failedWith(error, 'not_found')) return <NotFoundState />;
  const icon = failedWith(error, 'network', 'timeout') ? mdiWifiOff : mdiAlertCircleOutline;
  const action = { label: t('common.retry'), onPress: onRetry };
  return <EmptyState icon={icon} tone="warning" title={t('common.loadFailed')} hint={failureText(error)} action={action} />;
}
