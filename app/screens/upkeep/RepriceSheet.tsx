import { REPRICE_PERCENT_MAX } from '@marketplace/contract/listings/repricing';
import { memo, useDeferredValue } from 'react';
import { TextField } from '../../components/forms/TextField';
import { PriceChange } from '../../components/listing/PriceChange';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Column } from '../../components/ui/Layout';
import { QueryView } from '../../components/ui/QueryView';
import { Sheet } from '../../components/ui/Sheet';
import { useRepricing, type PriceRows } from '../../hooks/upkeep/useRepricing';
import { useWords } from '../../hooks/useWords';
import { failureText } from '../../utils/failure';

const USUAL_PERCENTS = [5, 10, 15, 20];
const ROWS_IN_SIGHT = 8;

const Changes = memo(function Changes({ rows, from, to }: { rows: PriceRows; from?: number; to?: number }) {
  return rows.slice(from, to).map(({ before, after }) => (
    <Column key={before.id} gap="none">
      <AppText variant="small" numberOfLines={1}>
        {before.title}
      </AppText>
      <PriceChange from={before.priceMinor} to={after?.priceMinor} currency={before.currency} />
    </Column>
  ));
});

/** The rows in sight follow each key at once, and the hundreds beneath them when there is time. */
function Preview({ rows }: { rows: PriceRows }) {
  return (
    <>
      <Changes rows={rows} to={ROWS_IN_SIGHT} />
      <Changes rows={useDeferredValue(rows, [])} from={ROWS_IN_SIGHT} />
    </>
  );
}

export function RepriceSheet({ ids, onDone, onClose }: { ids: string[]; onDone: () => void; onClose: () => void }) {
  const { t } = useWords();
  const { preview, sign, chooseSign, typed, type, size, count, saving, save } = useRepricing(ids, onDone);
  const footer = (
    <>
      {saving.error && <Callout tone="danger" text={failureText(saving.error)} />}
      <Button
        label={count ? t('upkeep.reprice.apply', { count }) : t('upkeep.reprice.title')}
        disabled={count === 0}
        busy={saving.isPending}
        onPress={save}
      />
      <AppText variant="caption" colour="muted" centred>
        {t('upkeep.reprice.checkedFirst')}
      </AppText>
    </>
  );

  return (
    <Sheet visible tall title={t('upkeep.reprice.title')} onClose={onClose} footer={footer}>
      <Column gap="xs">
        <ChipRow>
          <Chip label={t('upkeep.reprice.raise')} selected={sign === 1} onPress={() => chooseSign(1)} />
          <Chip label={t('upkeep.reprice.lower')} selected={sign === -1} onPress={() => chooseSign(-1)} />
        </ChipRow>
        <TextField
          label={t('upkeep.reprice.percent')}
          inputMode="decimal"
          suffix="%"
          maxLength={8}
          value={typed}
          onChangeText={type}
          error={typed.trim() && !size ? t('upkeep.reprice.badPercent', { max: REPRICE_PERCENT_MAX }) : undefined}
        />
        <ChipRow>
          {USUAL_PERCENTS.map(percent => (
            <Chip
              key={percent}
              label={t('upkeep.percent', { percent })}
              selected={size === percent}
              onPress={() => type(String(percent))}
            />
          ))}
        </ChipRow>
      </Column>
      <QueryView query={preview}>
        {rows => (
          <>
            {rows.length < ids.length && <Callout text={t('upkeep.reprice.leftOut', { count: ids.length - rows.length })} />}
            <Preview rows={rows} />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
