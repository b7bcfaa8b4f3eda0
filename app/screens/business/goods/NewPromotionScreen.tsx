import { LIMITS } from '@marketplace/contract/limits';
import { priceText } from '@marketplace/contract/money';
import { ChoiceRow } from '../../../components/forms/ChoiceRow';
import { DayField } from '../../../components/forms/DayField';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { TextField } from '../../../components/forms/TextField';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Column } from '../../../components/ui/Layout';
import { PagedList } from '../../../components/ui/PagedList';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { usePromotionForm } from '../../../hooks/business/usePromotionForm';
import { useStockList } from '../../../hooks/business/useStockList';
import { useNow } from '../../../hooks/useNow';
import { useWords } from '../../../hooks/useWords';
import { dayOf } from '../../../utils/days';
import { problemText } from '../../../utils/failure';
import { LinePhoto } from '../../orders/LineSummary';
import { SubmitButton } from '../FormParts';
import { forSellers } from '../forSellers';
import { FindListingField } from './FindListingField';

export const NewPromotionScreen = forSellers(function NewPromotion() {
  const { t, language } = useWords();
  const today = dayOf(useNow());
  const { form, choose, choiceError, refused, dropRefused } = usePromotionForm();
  const { pages, ...search } = useStockList('live');
  const { percent, lastDay, chosen } = form.values;

  const header = (
    <Column>
      <Panel>
        <TextField
          label={t('business.promotions.percent')}
          hint={t('business.promotions.percentHint', { max: LIMITS.promotionPercentMax })}
          inputMode="numeric"
          suffix="%"
          value={percent}
          error={form.problems.percent && t('business.promotions.percentHint', { max: LIMITS.promotionPercentMax })}
          onChangeText={text => form.edit({ percent: text })}
        />
        <DayField
          label={t('business.promotions.lastDay')}
          among="future"
          today={today}
          value={lastDay}
          error={form.errorAt('endsAt')}
          onChange={day => form.edit({ lastDay: day })}
        />
      </Panel>
      <FieldFrame label={t('common.withCount', { label: t('business.promotions.choice'), count: chosen.length })} error={choiceError}>
        <FindListingField {...search} />
      </FieldFrame>
    </Column>
  );

  const [firstRefused] = refused;
  const footer = firstRefused ? (
    <>
      <Callout tone="danger" title={firstRefused.title} text={firstRefused.reason ?? ''} />
      <Button variant="secondary" label={t('business.promotions.leaveOut', { count: refused.length })} onPress={dropRefused} />
    </>
  ) : (
    <SubmitButton form={form} label={t('business.promotions.start')} />
  );

  return (
    <ScreenFrame title={t('business.promotions.add')} scrolls={false} footer={footer}>
      <PagedList
        pages={pages}
        header={header}
        empty={search.typed ? { title: t('common.noChoice') } : { title: t('common.noItems'), hint: t('business.stock.noneHint') }}
        renderItem={item => (
          <Panel rows>
            <ChoiceRow
              kind="checkbox"
              leading={<LinePhoto photo={item.photo} />}
              label={item.title}
              hint={
                refused.find(({ id }) => id === item.id)?.reason ??
                (item.promoted ? problemText('in_promotion') : priceText(item.priceMinor, item.currency, language))
              }
              disabled={item.promoted}
              checked={chosen.some(({ id }) => id === item.id)}
              onChange={isChosen => choose(item, isChosen)}
            />
          </Panel>
        )}
      />
      <DiscardGuard active={form.isUnsaved} />
    </ScreenFrame>
  );
});
