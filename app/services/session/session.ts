import type { Tokens, User } from '@marketplace/contract/api/accounts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { refreshTokenVault } from '../../repositories/refreshToken';
import { dataOwnerId, signedInUser } from '../../repositories/signedInUser';
import { failedWith } from '../../utils/failure';
import { log } from '../../utils/log';
import type { Transport } from '../api/transport';
import { erasePersonalData } from './personalData';

export interface SessionState {
  user: User | null;
  /** The server ended the session; the person did not ask to sign out. */
  expired: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Reads who was signed in from the device alone, so that it works offline. */
  restore(): Promise<void>;
  signIn(phone: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  /** Nothing for a guest. Refreshes when there is no token yet, or the one held is `refused`; callers share one refresh. */
  accessToken(refused?: string): Promise<string | undefined>;
  /** Takes the server's latest word on the signed-in user. */
  updateUser(user: User): void;
}

export function createSession(transport: Transport): Session {
  const store = createStore<SessionState>(() => ({ user: null, expired: false }));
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
    store.setState({ user, expired: false });
    await Promise.all([dataOwnerId.write(user.id), signedInUser.write(user)]).catch(log.warn);
  }

  async function end(expired: boolean) {
    epoch += 1;
    token = undefined;
    store.setState({ user: null, expired });
    await Promise.all([refreshTokenVault.clear(), signedInUser.clear()]);
  }

  async function refresh() {
    const startedIn = epoch;
    try {
      const tokens = await transport('POST /auth/refresh', { body: { refreshToken: await refreshTokenVault.read() } });
      if (startedIn === epoch) await begin(tokens);
    } catch (error) {
      // Only the server's own refusal ends a session: a lost reply or a failed network never does.
      if (!failedWith(error, 'signed_out')) throw error;
      if (startedIn === epoch) await end(true);
    }
  }

  return {
    store,

    async restore() {
      store.setState({ user: await signedInUser.read() });
    },

    async signIn(phone, code) {
      const tokens = await transport('POST /auth/otp/verify', { body: { phone, code, useCookie: refreshTokenVault.usesCookie } });
      epoch += 1;
      await begin(tokens);
    },

    async signOut() {
      const refreshToken = await refreshTokenVault.read();
      // Offline the server cannot be told, but the device still forgets the person.
      const told = transport('POST /auth/sign-out', { body: { refreshToken } }).catch(log.warn);
      await end(false);
      await erasePersonalData();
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
