import { QueryView } from '../../../components/ui/QueryView';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useOpenedDraft } from '../../../hooks/listings/selling/useOpenedDraft';
import { useGo, useScreenParams } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { ListingEditor } from './editor/ListingEditor';

export function EditListingScreen() {
  const { t } = useWords();
  const go = useGo();
  const [{ id }] = useScreenParams('EditListing');
  const opened = useOpenedDraft(id);
  const title = t('selling.editTitle');
  if (opened.data) return <ListingEditor key={opened.data} draftId={opened.data} title={title} onSubmitted={go.back} onDeleted={go.back} />;
  return (
    <ScreenFrame title={title}>
      <QueryView query={opened}>{() => null}</QueryView>
    </ScreenFrame>
  );
}
