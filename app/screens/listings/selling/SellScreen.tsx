import { mdiCameraPlusOutline } from '@mdi/js';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { hasProfile, useUser } from '../../../hooks/accounts/useUser';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { deferredPart, deferredScreen, Downloading } from '../../deferred';

const ResumedDraft = deferredScreen(() => import('./draftScreens'), 'ResumedDraft');
const ShopForm = deferredPart(() => import('../../shops/ShopForm'), 'ShopForm', Downloading);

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
