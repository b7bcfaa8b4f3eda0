import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import { mdiShareVariantOutline } from '@mdi/js';
import { IconButton } from '../../components/IconButton';
import { HeartButton } from '../../components/listing/HeartButton';
import { useShareLink } from '../../hooks/contact/useShareLink';
import { useWords } from '../../hooks/useWords';

export function ShareAndSave({ item }: { item: Listing | ListingCard }) {
  const { t } = useWords();
  const { shareItem } = useShareLink();
  return (
    <>
      <IconButton icon={mdiShareVariantOutline} label={t('browse.share')} onPress={() => shareItem(item)} />
      <HeartButton listing={item} />
    </>
  );
}
