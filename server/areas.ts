import { accountsArea } from './accounts/routes';
import { alertsArea } from './alerts/routes';
import { businessArea } from './business/routes';
import { contactArea } from './contact/routes';
import { erasureArea } from './erasure/routes';
import type { Area } from './http/area';
import { systemArea } from './http/system';
import { listingsArea } from './listings/routes';
import { mediaArea } from './media/routes';
import { moderationArea } from './moderation/routes';
import { noticesArea } from './notices/routes';
import { ordersArea } from './orders/routes';
import { overviewArea } from './overview/routes';
import { pricesArea } from './prices/routes';
import { savedArea } from './saved/routes';
import { screeningArea } from './screening/routes';
import { searchArea } from './search/routes';
import { sharingArea } from './sharing/routes';
import { shopsArea } from './shops/routes';
import { siteArea } from './site/routes';
import { upkeepArea } from './upkeep/routes';

export const AREAS: Area[] = [
  systemArea,
  noticesArea,
  mediaArea,
  accountsArea,
  shopsArea,
  listingsArea,
  upkeepArea,
  searchArea,
  pricesArea,
  savedArea,
  alertsArea,
  // The areas below build on listings.
  contactArea,
  sharingArea,
  ordersArea,
  businessArea,
  screeningArea,
  moderationArea,
  erasureArea,
  overviewArea,
  siteArea,
];
