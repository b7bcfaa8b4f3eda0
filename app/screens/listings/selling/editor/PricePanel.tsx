import { serverNow } from '@marketplace/contract/clock';
import { discountBadge, priceNow } from '@marketplace/contract/listings/pricing';
import { View } from 'react-native';
import { ChoiceRow } from '../../../../components/forms/ChoiceRow';
import { SelectField } from '../../../../components/forms/SelectField';
import { Panel } from '../../../../components/ui/Panel';
import { buyersOffer } from '../../../../hooks/listings/selling/buyersOffer';
import { useWords } from '../../../../hooks/useWords';
import { dateTimeText } from '../../../../utils/time';
import type { PanelProps } from './panelProps';
import { PriceInput } from './PriceInput';
import { StockField } from './StockField';

const DISCOUNT_DAYS = [1, 3, 7, 30];
const DAY_MS = 24 * 3600 * 1000;
const inDays = (days: number) => new Date(serverNow() + days * DAY_MS).toISOString();

export function PricePanel(props: PanelProps) {
  const { t } = useWords();
  const { form, fields, now, edit } = props.editor;
  const { priceMinor, oldPriceMinor, discountEndsAt } = fields;
  const offer = buyersOffer(props.editor)?.offer;
  const discount = offer && priceNow(offer, now).discount;
  const isReduced = priceMinor !== null && (oldPriceMinor ?? 0) > priceMinor;
  const oldPriceHint = discount ? t('selling.oldPriceShown', { badge: discountBadge(discount.percent) }) : t('selling.oldPriceLow');

  return (
    <Panel>
      <ChoiceRow
        kind="switch"
        flush
        label={t('selling.field.negotiable')}
        checked={form.negotiable}
        onChange={negotiable => edit({ negotiable })}
      />
      <PriceInput {...props} name="oldPrice" optional hint={oldPriceMinor && priceMinor ? oldPriceHint : undefined} />
      {isReduced && (
        <SelectField<string | number | null>
          label={t('selling.field.discountEndsAt')}
          options={[
            ...(discountEndsAt ? [{ value: discountEndsAt, label: dateTimeText(discountEndsAt) }] : []),
            { value: null, label: t('selling.discountEnd.never') },
            ...DISCOUNT_DAYS.map(count => ({ value: count, label: t('selling.discountEnd.in', { count }) })),
          ]}
          value={discountEndsAt}
          onChange={end => edit({ discountEndsAt: typeof end === 'number' ? inDays(end) : end })}
        />
      )}
      <View ref={props.anchor('stock')}>
        <StockField editor={props.editor} />
      </View>
    </Panel>
  );
}
