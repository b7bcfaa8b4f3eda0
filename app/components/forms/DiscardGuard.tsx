import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useReloadGuard } from '../../hooks/useReloadGuard';
import { useWords } from '../../hooks/useWords';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** While `active`, asks before its screen is left, so that typed text is not lost by a slip. */
export function DiscardGuard({ active }: { active: boolean }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  useReloadGuard(active);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));

  return (
    <ConfirmSheet
      visible={leaving !== undefined}
      title={t('accounts.discardQuestion')}
      confirmLabel={t('accounts.discard')}
      danger
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
