import { useListingReportLink, useShopReportLink } from '../../../hooks/moderation/reports/useReportLink';

export function ListingReportScreen() {
  useListingReportLink();
  return null;
}

export function ShopReportScreen() {
  useShopReportLink();
  return null;
}
