import { account } from './account';
import { common } from './common';
import { errors } from './errors';
import { notices } from './notices';
import { signIn } from './signIn';

export const en = {
  account,
  common,
  errors,
  notices,
  signIn,
};
