import { personalValue } from './storedValue';

export interface DeliveryDetails {
  address: string;
  city: string;
  phone: string;
  /** The buyer's last choice was cash on delivery. */
  paysCash?: boolean;
}

/** As last typed at checkout, so that a trip back to the cart or a restart loses nothing. */
export const deliveryDetails = personalValue<DeliveryDetails>('delivery');
