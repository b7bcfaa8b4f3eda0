import type { User } from '@marketplace/contract/api/accounts';
import { SIGNED_IN_KEY } from '@marketplace/contract/site/serverPage';
import { deviceValue, personalValue } from './storedValue';

/** Lets the app open signed in without a network, and spares a guest the refresh call. */
export const signedInUser = deviceValue<User>(SIGNED_IN_KEY);

/** Whose personal data the device holds. It outlives an expired session, so that signing in again finds the drafts. */
export const dataOwnerId = personalValue<string>('owner');
