import { placeText } from '@marketplace/contract/cities';
import { shopPath } from '@marketplace/contract/references';
import { mdiCheckDecagram, mdiStorefrontOutline } from '@mdi/js';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useShopsByNameQuery } from '../../queries/search';
import { linkTo } from '../../utils/linkTo';

/** Chips for the shops that the words name. They join a line that is already there, so they push no result down. */
export function MatchingShops({ q }: { q: string }) {
  const { t } = useWords();
  const go = useGo();
  return useShopsByNameQuery(q).data?.items.map(({ id, name, city, verified }) => {
    const label = `${name} · ${placeText(city)}`;
    return (
      <Chip
        key={id}
        label={label}
        aria-label={`${t(verified ? 'listings.verified' : 'search.shop')}, ${label}`}
        leading={<Icon path={verified ? mdiCheckDecagram : mdiStorefrontOutline} size={20} colour="primary" />}
        {...linkTo(shopPath(id), () => go.to('Shop', { id }))}
      />
    );
  });
}
