import { accountsArea } from './accounts/routes';
import { businessArea } from './business/routes';
import { browsingArea } from './catalogue/browsing/routes';
import { listingsArea } from './catalogue/listingRoutes';
import { savedArea } from './catalogue/saved/routes';
import { contactArea } from './contact/routes';
import { erasureArea } from './erasure/routes';
import type { Area } from './http/area';
import { systemArea } from './http/system';
import { mediaArea } from './media/routes';
import { moderationArea } from './moderation/routes';
import { noticesArea } from './notices/routes';
import { ordersArea } from './orders/routes';
import { shopsArea } from './shops/routes';
import { siteArea } from './site/routes';

export const AREAS: Area[] = [
  systemArea,
  noticesArea,
  mediaArea,
  accountsArea,
  shopsArea,
  listingsArea,
  browsingArea,
  savedArea,
  // The catalogue, then what builds on it.
  contactArea,
  ordersArea,
  businessArea,
  moderationArea,
  erasureArea,
  siteArea,
];
