import { LIMITS } from '@marketplace/contract/limits';
import { CURRENCY_IDS, CURRENCY_SIGNS } from '@marketplace/contract/money';
import { mdiPaperclip } from '@mdi/js';
import { AmountField } from '../../../components/forms/AmountField';
import { TextField } from '../../../components/forms/TextField';
import { Button } from '../../../components/ui/Button';
import { Chip, ChipRow } from '../../../components/ui/Chip';
import { Column } from '../../../components/ui/Layout';
import type { ReportSheetModel } from '../../../hooks/moderation/reports/useReportSheet';
import { useWords } from '../../../hooks/useWords';
import { problemText } from '../../../utils/failure';
import { relabelled, typedAmount } from '../../../utils/typedAmount';
import { Attachments } from './Attachments';

export function ProofFields({ sheet: { report, proof, setProof, problems } }: { sheet: ReportSheetModel }) {
  const { t, language } = useWords();
  if (!proof) {
    const held = {
      amount: typedAmount(report?.paidMinor, report?.paidCurrency ?? 'CDF', language),
      paidPhone: report?.paidPhone ?? '',
      screenshotKeys: report?.screenshotKeys ?? [],
    };
    return <Button label={t('reports.proof.add')} icon={mdiPaperclip} variant="tonal" onPress={() => setProof(held)} />;
  }
  const { amount } = proof;
  return (
    <>
      <Column gap="none">
        <AmountField
          label={t('reports.proof.amount')}
          optional
          value={amount}
          currency={amount.currency}
          error={problemText(problems.paidMinor)}
          onChange={typed => setProof({ ...proof, amount: typed })}
        />
        <ChipRow>
          {CURRENCY_IDS.map(currency => (
            <Chip
              key={currency}
              label={CURRENCY_SIGNS[currency]}
              selected={currency === amount.currency}
              onPress={() => setProof({ ...proof, amount: relabelled(amount, currency) })}
            />
          ))}
        </ChipRow>
      </Column>
      <TextField
        label={t('reports.proof.number')}
        optional
        inputMode="tel"
        maxLength={LIMITS.nameMax}
        value={proof.paidPhone}
        error={problemText(problems.paidPhone)}
        onChangeText={paidPhone => setProof({ ...proof, paidPhone })}
      />
      <Attachments
        keys={proof.screenshotKeys}
        most={LIMITS.screenshotsPerReport}
        addLabel={t('reports.proof.addScreenshots')}
        onChange={change => setProof(held => held && { ...held, screenshotKeys: change(held.screenshotKeys) })}
      />
    </>
  );
}
