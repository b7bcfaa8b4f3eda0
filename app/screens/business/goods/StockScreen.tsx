import type { StockItem } from '@marketplace/contract/api/business';
import { isPublicState } from '@marketplace/contract/listings/listingStates';
import { sizesOf } from '@marketplace/contract/listings/stock';
import { priceText } from '@marketplace/contract/money';
import { memo, useState } from 'react';
import { ChoiceRow } from '../../../components/forms/ChoiceRow';
import { SizeCountFields } from '../../../components/forms/SizeCountFields';
import { TextField } from '../../../components/forms/TextField';
import { AppText } from '../../../components/ui/AppText';
import { Column, Row } from '../../../components/ui/Layout';
import { PagedList } from '../../../components/ui/PagedList';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { StatusPill } from '../../../components/ui/StatusPill';
import { Touchable } from '../../../components/ui/Touchable';
import { useStockEntry } from '../../../hooks/business/useStockEntry';
import { useStockList } from '../../../hooks/business/useStockList';
import { useWords } from '../../../hooks/useWords';
import { LinePhoto } from '../../orders/LineSummary';
import { EntrySheet } from '../FormParts';
import { forSellers } from '../forSellers';
import { FindListingField } from './FindListingField';

function CountEntry({ item, onClose }: { item: StockItem; onClose: () => void }) {
  const { t } = useWords();
  const { whole: form, bySize, sizes, isBySize, setBySize } = useStockEntry(item, onClose);
  return (
    <EntrySheet form={isBySize ? bySize : form} title={item.title} onClose={onClose}>
      {!item.sizeStock && sizes.length > 1 && (
        <ChoiceRow
          kind="switch"
          flush
          label={t(item.category === 'shoes' ? 'upkeep.sizes.byShoeSize' : 'upkeep.sizes.bySize')}
          checked={isBySize}
          onChange={setBySize}
        />
      )}
      {isBySize ? (
        <SizeCountFields
          sizes={sizes}
          counts={bySize.values}
          onChange={bySize.edit}
          error={Object.keys(bySize.problems).length ? t('upkeep.sizes.badCount') : undefined}
        />
      ) : (
        <TextField
          label={t('business.stock.count')}
          hint={t('business.stock.countHint')}
          inputMode="numeric"
          autoFocus
          selectTextOnFocus
          value={form.values.count}
          error={form.countErrorAt('stock')}
          onChangeText={count => form.edit({ count })}
          onSubmitEditing={() => form.isSending || form.submit()}
        />
      )}
    </EntrySheet>
  );
}

function StockPill({ item: { stock, state } }: { item: StockItem }) {
  const { t } = useWords();
  if (stock === 0) return <StatusPill label={t('business.stock.out')} tone="danger" />;
  return <StatusPill label={t('business.stock.units', { count: stock })} tone={state === 'live' ? 'success' : 'neutral'} />;
}

function SizeCounts({ item: { category, sizes, sizeStock } }: { item: StockItem }) {
  const { language } = useWords();
  if (!sizeStock) return null;
  return (
    <Row wrap gap="xs">
      {sizesOf({ category, attributes: { sizes } }).map(({ id, label }) => (
        <StatusPill key={id} label={`${label[language]} × ${sizeStock[id]}`} tone={sizeStock[id] ? 'neutral' : 'danger'} />
      ))}
    </Row>
  );
}

const StockRow = memo(function StockRow({ item, onPress }: { item: StockItem; onPress: (item: StockItem) => void }) {
  const { t, language } = useWords();
  return (
    <Touchable onPress={() => onPress(item)}>
      <Panel>
        <Row gap="md">
          <LinePhoto photo={item.photo} />
          <Column gap="xs" grow>
            <AppText numberOfLines={2}>{item.title}</AppText>
            <Row justify="space-between" wrap>
              <AppText variant="small" colour="muted">
                {item.state === 'sold' && item.stock > 0 ? t('business.stock.sold') : priceText(item.priceMinor, item.currency, language)}
              </AppText>
              {!isPublicState(item.state) && <StatusPill label={t(`selling.state.${item.state}`)} tone="info" />}
              <StockPill item={item} />
            </Row>
            <SizeCounts item={item} />
          </Column>
        </Row>
      </Panel>
    </Touchable>
  );
});

export const StockScreen = forSellers(function Stock() {
  const { t } = useWords();
  const { pages, ...search } = useStockList();
  const [counted, setCounted] = useState<StockItem>();
  return (
    <ScreenFrame title={t('business.stock.title')} scrolls={false}>
      <PagedList
        pages={pages}
        header={<FindListingField {...search} />}
        empty={search.typed ? { title: t('common.noChoice') } : { title: t('common.noItems'), hint: t('business.stock.noneHint') }}
        renderItem={item => <StockRow item={item} onPress={setCounted} />}
      />
      {counted && <CountEntry item={counted} onClose={() => setCounted(undefined)} />}
    </ScreenFrame>
  );
});
