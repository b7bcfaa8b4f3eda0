import { mdiPencilOutline } from '@mdi/js';
import { Button } from '../../../components/ui/Button';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';

/** For the owner, on the listing's own screen. */
export function EditListingButton({ id }: { id: string }) {
  const { t } = useWords();
  const go = useGo();
  return <Button label={t('selling.editTitle')} icon={mdiPencilOutline} variant="secondary" onPress={() => go.to('EditListing', { id })} />;
}
