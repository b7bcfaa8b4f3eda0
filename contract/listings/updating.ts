/** All that buyers are told of a listing whose edit awaits review. */
export interface UpdatingListing {
  id: string;
  shopId: string;
  shopName: string;
}
