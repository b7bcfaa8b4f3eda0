import { accounts } from './accounts';
import { business } from './business';
import { common } from './common';
import { contact } from './contact';
import { errors } from './errors';
import { listings } from './listings';
import { moderation } from './moderation';
import { notices } from './notices';
import { orders } from './orders';
import { reports } from './reports';
import { saved } from './saved';
import { search } from './search';
import { selling } from './selling';
import { shops } from './shops';
import { signIn } from './signIn';

export const fr = {
  accounts,
  business,
  common,
  contact,
  errors,
  listings,
  moderation,
  notices,
  orders,
  reports,
  saved,
  search,
  selling,
  shops,
  signIn,
};
