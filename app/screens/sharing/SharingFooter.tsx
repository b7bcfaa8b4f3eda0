import { mdiDownload, mdiShareVariantOutline } from '@mdi/js';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import type { Sharing } from '../../hooks/sharing/usePictureSharing';
import { useWords } from '../../hooks/useWords';
import { failureText } from '../../utils/failure';

export function SharingFooter({ sharing, label }: { sharing: Sharing; label?: string }) {
  const { t } = useWords();
  const { way, count, afterwards, gone, error } = sharing;
  if (error)
    return (
      <>
        <Callout tone="danger" text={failureText(error)} />
        <Button label={t('common.retry')} onPress={sharing.retry} />
      </>
    );

  const hints = [
    gone > 0 && t('sharing.gone', { count: gone }),
    afterwards > 0 && t('sharing.afterwards', { count: afterwards }),
    count > 0 && sharing.copiesCaption && t('sharing.captionCopied'),
  ].filter(Boolean);
  return (
    <>
      {hints.length > 0 && (
        <AppText variant="caption" colour="muted" aria-live="polite">
          {hints.join(' ')}
        </AppText>
      )}
      <Button
        label={label ?? (count > 0 ? t(`sharing.send.${way}`, { count }) : t('sharing.chooseFirst'))}
        icon={way === 'share' ? mdiShareVariantOutline : mdiDownload}
        disabled={count === 0}
        busy={!sharing.isReady}
        onPress={sharing.send}
      />
    </>
  );
}
