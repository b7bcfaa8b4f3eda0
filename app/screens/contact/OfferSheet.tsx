import type { Listing } from '@marketplace/contract/api/listings';
import { priceNow } from '@marketplace/contract/listings/pricing';
import { priceText } from '@marketplace/contract/money';
import { mdiWhatsapp } from '@mdi/js';
import { useState } from 'react';
import { AmountField } from '../../components/forms/AmountField';
import { Button } from '../../components/ui/Button';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Column } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import { suggestedOffers } from '../../domain/contact/suggestedOffers';
import { usePriceWithFrancs } from '../../hooks/usePriceWithFrancs';
import { useWords } from '../../hooks/useWords';
import { problemText } from '../../utils/failure';
import { minorIn, typedAmount, type TypedAmount } from '../../utils/typedAmount';

interface Props {
  listing: Listing;
  /** Without an amount, the plain question is asked. */
  onSend: (offerMinor?: number) => void;
  onClose: () => void;
}

export function OfferSheet({ listing, onSend, onClose }: Props) {
  const { t, language } = useWords();
  const { currency } = listing;
  const [amount, setAmount] = useState<TypedAmount>({ text: '', currency });
  const [wasTried, setTried] = useState(false);
  const { priceMinor } = priceNow({ ...listing, priceMinor: listing.priceMinor ?? 0 });
  const price = usePriceWithFrancs()(priceMinor, currency);
  const offer = minorIn(amount, currency);
  // More than the price is a zero too many.
  const error = !offer ? problemText('required') : offer > priceMinor ? t('contact.offer.above', { price }) : undefined;
  const send = () => (offer && !error ? onSend(offer) : setTried(true));

  return (
    <Sheet visible title={t('contact.question.last_price')} onClose={onClose}>
      <Column gap="xs">
        <AmountField
          keepsCurrency
          label={t('contact.offer.amount')}
          hint={t('contact.offer.asking', { price })}
          currency={currency}
          value={amount}
          error={wasTried ? error : undefined}
          onChange={setAmount}
          onSubmitEditing={send}
        />
        <ChipRow>
          {suggestedOffers(priceMinor, currency).map(minor => (
            <Chip
              key={minor}
              label={priceText(minor, currency, language)}
              selected={minor === offer}
              onPress={() => setAmount(typedAmount(minor, currency, language))}
            />
          ))}
        </ChipRow>
      </Column>
      <Column gap="xs">
        <Button variant="success" icon={mdiWhatsapp} label={t('contact.offer.send')} onPress={send} />
        <Button variant="plain" label={t('contact.offer.without')} onPress={() => onSend()} />
      </Column>
    </Sheet>
  );
}
