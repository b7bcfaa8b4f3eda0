import { mdiFilePlusOutline, mdiViewListOutline } from '@mdi/js';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { showToast } from '../../../contexts/toasts';
import { useSellTab } from '../../../hooks/listings/selling/useSellTab';
import { useGo } from '../../../hooks/useGo';
import { useWidth } from '../../../hooks/useWidth';
import { useWords } from '../../../hooks/useWords';
import { ListingEditor } from './editor/ListingEditor';

export function ResumedDraft() {
  const { t } = useWords();
  const go = useGo();
  const { isPhone } = useWidth();
  const { draftId, isStarted, startAnother } = useSellTab();
  if (!draftId) {
    return (
      <ScreenFrame title={t('selling.title')}>
        <SkeletonRows />
      </ScreenFrame>
    );
  }

  function setAside() {
    startAnother();
    showToast({
      text: t('selling.keptAsDraft'),
      actions: [{ label: t('common.seeAll'), onPress: () => go.to('MyListings', { state: 'draft' }) }],
    });
  }
  const Action = isPhone ? IconButton : WordedAction;
  const actions = (
    <>
      {isStarted && <Action icon={mdiFilePlusOutline} label={t('selling.startAnother')} onPress={setAside} />}
      <Action icon={mdiViewListOutline} label={t('selling.mine.title')} onPress={() => go.to('MyListings')} />
    </>
  );
  return (
    <ListingEditor
      key={draftId}
      draftId={draftId}
      title={t('selling.title')}
      actions={actions}
      offersBatches
      onSubmitted={() => go.to('MyListings', { state: 'pending' })}
    />
  );
}

const WordedAction = (props: { icon: string; label: string; onPress: () => void }) => <Button variant="plain" compact {...props} />;
