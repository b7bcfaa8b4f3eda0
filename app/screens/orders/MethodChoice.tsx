import type { PayMethod } from '@marketplace/contract/orders/payMethods';
import { mdiCash, mdiCellphone } from '@mdi/js';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import type { Handover } from '../../domain/orders/handover';
import { useWords } from '../../hooks/useWords';

interface Props<Method> {
  offered: Method[];
  method: Method;
  pick: (method: Method) => void;
  handover?: Handover;
}

export function MethodChoice<Method extends PayMethod>({ offered, method, pick, handover }: Props<Method>) {
  const { t } = useWords();
  const nameOf = (one: PayMethod) => t(`orders.methods.${one}`, { ...handover });
  return (
    <View role="radiogroup" aria-label={t('orders.checkout.method')}>
      {offered.map(one => (
        <ChoiceRow
          key={one}
          kind="radio"
          flush
          icon={one === 'cod' ? mdiCash : mdiCellphone}
          label={nameOf(one)}
          hint={one === 'cod' ? t('orders.checkout.codHint') : undefined}
          checked={one === method}
          onChange={() => pick(one)}
        />
      ))}
    </View>
  );
}
