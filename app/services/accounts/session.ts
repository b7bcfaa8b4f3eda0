import type { Tokens, User } from '@marketplace/contract/api/accounts';
import { SIGNED_IN_KEY } from '@marketplace/contract/site/serverPage';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { deviceKey } from '../../repositories/deviceKey';
import { watchOtherTabs } from '../../repositories/otherTabs';
import { refreshTokenVault } from '../../repositories/refreshToken';
import { dataOwnerId, signedInUser } from '../../repositories/signedInUser';
import { eraseSignInProgress } from '../../repositories/signInProgress';
import { failedWith } from '../../utils/failure';
import { log } from '../../utils/log';
import type { Transport } from '../api/transport';
import { erasePersonalData } from './personalData';

export interface SessionState {
  user: User | null;
  /** Why the session ended, unless by signing out. */
  ended?: 'expired' | 'deleted';
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Reads who was signed in from the device alone, so that it works offline. */
  restore(): Promise<void>;
  signIn(phone: string, code: string): Promise<void>;
  /** Erases the person's data from the device, which needs no network. */
  signOut(reason?: 'deleted'): Promise<void>;
  /** Nothing for a guest. Refreshes when there is no token yet, or the one held is `refused`; callers share one refresh. */
  accessToken(refused?: string): Promise<string | undefined>;
  /** Takes the server's latest word on the signed-in user. */
  updateUser(user: User): void;
}

export function createSession(transport: Transport): Session {
  const store = createStore<SessionState>(() => ({ user: null }));
  let token: string | undefined;
  let refreshing: Promise<void> | undefined;
  // Counts sign-ins and sign-outs, so that a refresh which they overtook is dropped.
  let epoch = 0;

  async function begin({ accessToken, refreshToken, user }: Tokens) {
    const startedIn = epoch;
    if (refreshToken) await refreshTokenVault.write(refreshToken);
    const ownerId = await dataOwnerId.read();
    if (startedIn !== epoch) return;
    if (ownerId && ownerId !== user.id) await erasePersonalData();
    token = accessToken;
    store.setState({ user, ended: undefined });
    await Promise.all([dataOwnerId.write(user.id), signedInUser.write(user)]).catch(log.warn);
  }

  function stop(ended?: SessionState['ended']) {
    epoch += 1;
    token = undefined;
    // Someone who was already signed out has nothing to be told.
    if (store.getState().user) store.setState({ user: null, ended });
  }

  /** The drafts stay, for when the person signs in again. */
  async function expire() {
    stop('expired');
    await Promise.all([refreshTokenVault.clear(), signedInUser.clear()]);
  }

  async function forget(reason?: 'deleted') {
    stop(reason);
    eraseSignInProgress();
    // The user goes last: other tabs watch for that, and then look at what else has gone.
    await Promise.all([refreshTokenVault.clear(), deviceKey.clear(), erasePersonalData()]).finally(signedInUser.clear);
  }

  async function followOtherTab() {
    const [stored, ownerId] = await Promise.all([signedInUser.read(), dataOwnerId.read()]);
    const { user } = store.getState();
    if (!user || user.id === stored?.id) return;
    stop();
    // What this tab holds in memory, or wrote meanwhile.
    if (!ownerId) await erasePersonalData();
  }

  async function refresh() {
    const startedIn = epoch;
    const userId = store.getState().user?.id ?? (await dataOwnerId.read()) ?? undefined;
    const proof = refreshTokenVault.usesCookie ? { deviceKey: await deviceKey.get() } : { refreshToken: await refreshTokenVault.read() };
    try {
      const tokens = await transport('POST /auth/refresh', { body: { ...proof, userId } });
      if (startedIn === epoch) await begin(tokens);
    } catch (error) {
      // Only the server's own refusal ends a session: a lost reply or a failed network never does.
      if (!failedWith(error, 'signed_out', 'account_deleted')) throw error;
      if (startedIn !== epoch) return;
      if (error.code === 'account_deleted') await forget('deleted');
      else if (store.getState().user) await expire();
    }
  }

  watchOtherTabs(key => key === SIGNED_IN_KEY && void followOtherTab().catch(log.warn));

  return {
    store,

    async restore() {
      const [user, ownerId] = await Promise.all([signedInUser.read(), dataOwnerId.read()]);
      store.setState({ user });
      // The data of an expired session must still go if the account has since been deleted.
      if (!user && ownerId) refresh().catch(log.warn);
    },

    async signIn(phone, code) {
      const body = { phone, code, useCookie: refreshTokenVault.usesCookie, deviceKey: await deviceKey.get() };
      const tokens = await transport('POST /auth/otp/verify', { body });
      epoch += 1;
      await begin(tokens);
    },

    async signOut(reason) {
      const refreshToken = await refreshTokenVault.read();
      // Offline the server cannot be told. The session is then out of reach all the same, having lost its token or its cookie's key.
      const told = transport('POST /auth/sign-out', { body: { refreshToken } }).catch(log.warn);
      await forget(reason);
      await told;
    },

    async accessToken(refused) {
      if (store.getState().user && (!token || token === refused)) {
        refreshing ??= refresh().finally(() => (refreshing = undefined));
        await refreshing;
      }
      return token;
    },

    updateUser(user) {
      if (store.getState().user?.id !== user.id) return;
      store.setState({ user });
      signedInUser.write(user).catch(log.warn);
    },
  };
}
