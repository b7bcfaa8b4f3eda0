import { mdiCameraPlusOutline, mdiFilePlusOutline, mdiViewListOutline } from '@mdi/js';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { showToast } from '../../../contexts/toasts';
import { hasProfile, useUser } from '../../../hooks/accounts/useUser';
import { useSellTab } from '../../../hooks/listings/selling/useSellTab';
import { useGo } from '../../../hooks/useGo';
import { useWidth } from '../../../hooks/useWidth';
import { useWords } from '../../../hooks/useWords';
import { ShopForm } from '../../shops/ShopForm';
import { ListingEditor } from './editor/ListingEditor';

/** The editor, once the person has signed in and opened a shop, both of which happen from here. */
export function SellScreen() {
  const { t } = useWords();
  const go = useGo();
  const user = useUser();
  if (user?.shopId) return <ResumedDraft key={user.id} />;

  const start = { label: t('selling.intro.start'), onPress: () => go.to('SignIn') };
  return (
    <ScreenFrame title={t('selling.title')} width="narrow">
      {hasProfile(user) ? (
        <ShopForm />
      ) : (
        <EmptyState icon={mdiCameraPlusOutline} title={t('selling.intro.headline')} hint={t('selling.intro.hint')} action={start} />
      )}
    </ScreenFrame>
  );
}

function ResumedDraft() {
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
