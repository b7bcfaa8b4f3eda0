import { t } from 'i18next';
import { useServices } from '../../../contexts/services';
import { showToast } from '../../../contexts/toasts';
import { useBlockMutation, useUnblockMutation } from '../../../queries/blocks';
import { useUser } from '../../accounts/useUser';
import { useWithAccount } from '../../accounts/useWithAccount';

interface Options {
  onBlocked?: () => void;
  showsOwnError?: boolean;
}

/** Cached lists follow the user's `blockedIds`: see `useHiddenListings`. */
export function useBlocking(shopId: string, { onBlocked, showsOwnError }: Options = {}) {
  const { session } = useServices();
  const withAccount = useWithAccount();
  const signedIn = useUser();
  const blocked = signedIn?.blockedIds.includes(shopId) ?? false;

  function remember(id: string, isBlocked: boolean) {
    const { user } = session.store.getState();
    if (user) session.updateUser({ ...user, blockedIds: [...user.blockedIds.filter(other => other !== id), ...(isBlocked ? [id] : [])] });
  }

  const unblocking = useUnblockMutation({
    onSuccess(_reply, { params }) {
      remember(params.shopId, false);
      showToast({ text: t('reports.unblocked') });
    },
  });
  const blocking = useBlockMutation({
    showsOwnError,
    onSuccess(_reply, { params }) {
      remember(params.shopId, true);
      showToast({ text: t('reports.blocked'), actions: [{ label: t('common.undo'), onPress: () => unblocking.mutate({ params }) }] });
      onBlocked?.();
    },
  });
  const block = () => blocking.mutate({ params: { shopId } });

  return {
    blocked,
    busy: blocking.isPending || unblocking.isPending,
    error: blocking.error,
    forgetError: blocking.reset,
    // Someone who signed in only to report has no profile yet, and needs none for this.
    block: () => (signedIn ? block() : withAccount(block)),
    unblock: () => unblocking.mutate({ params: { shopId } }),
  };
}
