import type { User } from '@marketplace/contract/api/accounts';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';

/** The signed-in user, or null for a guest. */
export const useUser = (): User | null => useStore(useServices().session.store, state => state.user);

export const hasProfile = (user: User | null): boolean => Boolean(user?.name && user.city);
