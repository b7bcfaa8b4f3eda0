import { phoneText } from '@marketplace/contract/phone';
import { NUMBER_FIELDS } from '@marketplace/contract/shops/shopNumbers';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import type { ShopFormState } from '../../hooks/shops/useShopForm';
import { useWords } from '../../hooks/useWords';

/** Asked of someone who is about to open a shop with neither number switched on. */
export function ReachSheet({ reach: { isAsked, answer, dismiss }, phone }: { reach: ShopFormState['reach']; phone: string }) {
  const { t } = useWords();
  return (
    <Sheet visible={isAsked} title={t('shops.reach.question')} onClose={dismiss}>
      <AppText colour="muted">{t('shops.reach.consent', { phone: phoneText(phone).replaceAll(' ', '\u00A0') })}</AppText>
      <Column gap="sm">
        <Button label={t('shops.reach.both')} onPress={() => answer(NUMBER_FIELDS)} />
        {NUMBER_FIELDS.map(field => (
          <Button key={field} variant="tonal" label={t(`shops.reach.${field}`)} onPress={() => answer([field])} />
        ))}
        <Button variant="plain" label={t('shops.reach.neither')} onPress={() => answer([])} />
      </Column>
    </Sheet>
  );
}
