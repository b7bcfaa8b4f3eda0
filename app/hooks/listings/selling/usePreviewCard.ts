import type { ListingCard } from '@marketplace/contract/api/listings';
import { useShopQuery } from '../../../queries/shops';
import { useUser } from '../../accounts/useUser';
import { buyersOffer } from './buyersOffer';
import type { DraftFormState } from './useDraftForm';

/** The draft as a card, once it says enough to make one. */
export function usePreviewCard(editor: DraftFormState): ListingCard | null {
  const { id, form, fields } = editor;
  const shopId = useUser()?.shopId ?? '';
  const shop = useShopQuery(shopId).data;
  const { title, category, attributes, currency, city } = fields;
  const { priceMinor, oldPriceMinor, discountEndsAt } = buyersOffer(editor)?.offer ?? {};
  const [cover] = form.photos;
  if (!cover || !title || !category || !priceMinor || !city) return null;
  return {
    ...{ id, version: 0, shopId, title, category, attributes, priceMinor, currency, city },
    condition: fields.condition ?? undefined,
    oldPriceMinor: oldPriceMinor ?? undefined,
    discountEndsAt: discountEndsAt ? new Date(discountEndsAt).toISOString() : undefined,
    commune: fields.commune ?? undefined,
    photo: { key: cover.id, width: cover.width, height: cover.height, placeholder: '' },
    verified: shop?.verified || undefined,
  };
}
