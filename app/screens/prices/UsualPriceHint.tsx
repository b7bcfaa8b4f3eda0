import { farFromUsual, rangeText } from '@marketplace/contract/listings/usualPrice';
import { mdiScaleBalance } from '@mdi/js';
import { Callout } from '../../components/ui/Callout';
import { useSuggestedPrice, type DescribedGoods } from '../../hooks/prices/useUsualPrice';
import { useWords } from '../../hooks/useWords';

/** Tells a seller what others ask for the goods in their form. `listingId` keeps their own published price out of it. */
export function UsualPriceHint({ goods, listingId }: { goods: DescribedGoods; listingId?: string }) {
  const { t, language } = useWords();
  const usual = useSuggestedPrice(goods, listingId);
  if (!usual) return null;
  const far = goods.priceMinor ? farFromUsual(goods.priceMinor, usual) : undefined;
  return (
    <Callout
      tone={far ? 'warning' : 'info'}
      icon={far ? undefined : mdiScaleBalance}
      title={t('prices.usual', { range: rangeText(usual, language) })}
      text={far ? t(`prices.yoursIs.${far}`) : t('prices.basis', { count: usual.count })}
    />
  );
}
