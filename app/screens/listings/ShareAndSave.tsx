import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import { mdiShareVariantOutline } from '@mdi/js';
import { HeartButton } from '../../components/listing/HeartButton';
import { IconButton } from '../../components/ui/IconButton';
import { useShareLink } from '../../hooks/contact/useShareLink';
import { useWords } from '../../hooks/useWords';

export function ShareAndSave({ listing }: { listing: Listing | ListingCard }) {
  const { t } = useWords();
  const { shareListing } = useShareLink();
  return (
    <>
      <IconButton icon={mdiShareVariantOutline} label={t('listings.share')} onPress={() => shareListing(listing)} />
      <HeartButton listing={listing} />
    </>
  );
}
