import { discountBadge } from '@marketplace/contract/listings/pricing';
import { priceText } from '@marketplace/contract/money';
import { Callout } from '../../../../components/ui/Callout';
import { buyersOffer } from '../../../../hooks/listings/selling/buyersOffer';
import type { DraftFormState } from '../../../../hooks/listings/selling/useDraftForm';
import { useWords } from '../../../../hooks/useWords';
import { dateTimeText } from '../../../../utils/time';

/** Why buyers pay something other than what the seller typed, or last remembers. */
export function PriceNotices({ editor }: { editor: DraftFormState }) {
  const { t, language } = useWords();
  const { offer, promotion } = buyersOffer(editor) ?? {};
  const { priceMinor: endedPrice, discountEndsAt: endedAt } = editor.endedDiscount ?? {};
  const price = (minor: number) => priceText(minor, editor.fields.currency, language);

  return (
    <>
      {endedPrice && endedAt && <Callout text={t('selling.discountEnded', { price: price(endedPrice), date: dateTimeText(endedAt) })} />}
      {offer && promotion && (
        <Callout
          tone={promotion.applies ? 'info' : 'warning'}
          text={t(promotion.applies ? 'selling.promotion.applies' : 'selling.promotion.leaves', {
            badge: discountBadge(promotion.percent),
            price: price(offer.priceMinor),
            date: dateTimeText(promotion.endsAt),
          })}
        />
      )}
    </>
  );
}
