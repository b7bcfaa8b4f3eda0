import { account } from './account';
import { browse } from './browse';
import { business } from './business';
import { common } from './common';
import { contact } from './contact';
import { errors } from './errors';
import { notices } from './notices';
import { reports } from './reports';
import { orders } from './orders';
import { selling } from './selling';
import { shopSetup } from './shopSetup';
import { signIn } from './signIn';
import { staff } from './staff';

export const en = {
  account,
  browse,
  business,
  common,
  contact,
  errors,
  notices,
  reports,
  orders,
  selling,
  shopSetup,
  signIn,
  staff,
};
