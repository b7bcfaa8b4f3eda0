import type { Shop } from '@marketplace/contract/api/shops';
import { LIMITS } from '@marketplace/contract/limits';
import { ownShopPath } from '@marketplace/contract/references';
import { tidyHandle } from '@marketplace/contract/shops/handles';
import { TextField } from '../../components/forms/TextField';
import { AppText } from '../../components/ui/AppText';
import { Panel } from '../../components/ui/Panel';
import { useSiteOrigin } from '../../hooks/contact/useSiteOrigin';
import type { ShopFormState } from '../../hooks/shops/useShopForm';
import { useWords } from '../../hooks/useWords';
import { HoursField } from './HoursField';

/** What a shop may add once it is open. */
export function ShopProfileFields({ form, shop }: { form: ShopFormState; shop: Shop }) {
  const { t } = useWords();
  const origin = useSiteOrigin();
  const { values, edit, problemAt } = form;
  const address = origin.replace(/^https?:\W+/, '') + ownShopPath({ id: shop.id, handle: tidyHandle(values.handle ?? '') });
  const bound = (field: 'handle' | 'description' | 'stall') => ({
    value: values[field] ?? '',
    error: problemAt(field),
    onChangeText: (text: string) => edit(field, text),
  });
  return (
    <>
      <Panel title={t('shops.profile')}>
        <TextField
          optional
          multiline
          label={t('shops.description')}
          hint={t('shops.descriptionHint')}
          maxLength={LIMITS.shopDescriptionMax}
          {...bound('description')}
        />
        <TextField optional label={t('shops.stall')} hint={t('shops.stallHint')} maxLength={LIMITS.stallMax} {...bound('stall')} />
        <HoursField hours={values.hours} daysError={problemAt('hours.days')} onChange={hours => edit('hours', hours)} />
      </Panel>
      <Panel title={t('shops.address.label')} gap="sm">
        {!shop.handleChosen && (
          <TextField hideLabel label={t('shops.address.label')} autoCapitalize="none" autoCorrect={false} {...bound('handle')} />
        )}
        <AppText variant="strong" selectable>
          {address}
        </AppText>
        <AppText variant="small" colour="muted">
          {t(shop.handleChosen ? 'shops.address.isFinal' : 'shops.address.canChange')}
        </AppText>
      </Panel>
    </>
  );
}
