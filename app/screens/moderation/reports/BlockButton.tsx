import { mdiAccountCancelOutline, mdiAccountCheckOutline } from '@mdi/js';
import type { ComponentProps } from 'react';
import { Button } from '../../../components/ui/Button';
import { useUser } from '../../../hooks/accounts/useUser';
import { useBlocking } from '../../../hooks/moderation/reports/useBlocking';
import { useWords } from '../../../hooks/useWords';

type Props = { shop: { id: string; name: string }; onBlocked?: () => void } & Pick<
  ComponentProps<typeof Button>,
  'variant' | 'grow' | 'style'
>;

export function BlockButton({ shop, onBlocked, variant = 'plain', ...look }: Props) {
  const { t } = useWords();
  const { blocked, busy, block, unblock } = useBlocking(shop.id, { onBlocked });
  if (useUser()?.shopId === shop.id) return null;
  return (
    <Button
      label={t(blocked ? 'reports.unblock' : 'reports.block')}
      aria-label={blocked ? t('reports.unblockNamed', { name: shop.name }) : t('reports.block')}
      icon={blocked ? mdiAccountCheckOutline : mdiAccountCancelOutline}
      variant={variant}
      compact
      busy={busy}
      onPress={blocked ? unblock : block}
      {...look}
    />
  );
}
