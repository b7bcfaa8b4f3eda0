import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import { unitPriceText } from '@marketplace/contract/catalogue/wording';
import { StyleSheet } from 'react-native';
import { PhotoTag } from '../../components/listing/PhotoTag';
import { AppText } from '../../components/ui/AppText';
import { Column, Row } from '../../components/ui/Layout';
import type { ShownPrice } from '../../hooks/listings/useShownPrice';
import { useExchangeRate } from '../../hooks/search/useExchangeRate';
import { useWords } from '../../hooks/useWords';

interface Props {
  listing: Listing | ListingCard;
  price: ShownPrice;
  isSold?: boolean;
}

export function ListingHeadline({ listing, price, isSold }: Props) {
  const { t, language } = useWords();
  const { cdfPerUsd } = useExchangeRate();
  const discount = isSold ? undefined : price.discount;
  const perUnit = listing.category && unitPriceText({ ...listing, category: listing.category }, price.minor, language, cdfPerUsd);
  const hints = [price.minor > 0 && price.converted, perUnit].filter(Boolean).join(' · ');

  return (
    <Column gap="xs">
      {listing.priceMinor !== null && (
        <Row wrap style={styles.prices}>
          <AppText variant="display" colour={isSold ? 'muted' : discount ? 'deal' : 'text'}>
            {price.text}
          </AppText>
          {discount && (
            <>
              <AppText colour="muted" style={styles.struck}>
                {discount.oldText}
              </AppText>
              <PhotoTag deal text={discount.badge} />
            </>
          )}
          {isSold && <PhotoTag text={t('listings.sold')} />}
        </Row>
      )}
      <AppText variant="heading" level={1} selectable>
        {listing.title}
      </AppText>
      {hints !== '' && (
        <AppText variant="small" colour="muted">
          {hints}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ prices: { rowGap: 0 }, struck: { textDecorationLine: 'line-through' } });
