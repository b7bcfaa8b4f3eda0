import { useItemReportLink, useShopReportLink } from '../../hooks/reports/useReportLink';

export function ItemReportScreen() {
  useItemReportLink();
  return null;
}

export function ShopReportScreen() {
  useShopReportLink();
  return null;
}
