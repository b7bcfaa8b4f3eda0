import type { Listing } from '@marketplace/contract/api/listings';
import { mdiCartCheck, mdiCartPlus } from '@mdi/js';
import type { ComponentProps } from 'react';
import { Button } from '../../components/ui/Button';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Sheet } from '../../components/ui/Sheet';
import { useAddToCart } from '../../hooks/orders/useAddToCart';
import { useWords } from '../../hooks/useWords';

interface Props extends Pick<ComponentProps<typeof Button>, 'variant' | 'grow' | 'compact' | 'style'> {
  listing: Listing;
  /** A size's id. Where several are offered and none is picked, the button asks. */
  size?: string | null;
}

export function AddToCartButton({ listing, size, variant = 'secondary', ...look }: Props) {
  const { t, language } = useWords();
  const cart = useAddToCart(listing, size);
  if (!cart.isOffered) return null;
  if (cart.isInCart) return <Button {...look} variant="tonal" icon={mdiCartCheck} label={t('orders.cart.view')} onPress={cart.viewCart} />;
  return (
    <>
      <Button {...look} variant={variant} icon={mdiCartPlus} label={t('orders.cart.add')} busy={cart.isAdding} onPress={cart.add} />
      <Sheet visible={cart.isAskingSize} title={t('orders.cart.pickSize')} onClose={cart.stopAskingSize}>
        <ChipRow>
          {cart.sizes.map(({ id, label }) => (
            <Chip key={id} label={label[language]} onPress={() => cart.addInSize(id)} />
          ))}
        </ChipRow>
      </Sheet>
    </>
  );
}
