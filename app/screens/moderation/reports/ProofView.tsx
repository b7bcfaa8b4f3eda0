import type { Proof } from '@marketplace/contract/api/reports';
import { priceText } from '@marketplace/contract/money';
import { phoneText } from '@marketplace/contract/phone';
import { AppText } from '../../../components/ui/AppText';
import { useWords } from '../../../hooks/useWords';
import { PhotoStrip } from '../PhotoStrip';

export function ProofView({ proof: { paidMinor, paidCurrency, paidPhone, screenshotKeys = [] } }: { proof: Partial<Proof> }) {
  const { t, language } = useWords();
  return (
    <>
      {paidMinor && paidCurrency ? (
        <AppText variant="label">{t('reports.proof.paid', { amount: priceText(paidMinor, paidCurrency, language) })}</AppText>
      ) : null}
      {paidPhone && (
        <AppText variant="label" selectable>
          {t('reports.proof.paidTo', { number: phoneText(paidPhone) })}
        </AppText>
      )}
      {screenshotKeys.length > 0 && <PhotoStrip small photos={screenshotKeys.map(key => ({ key }))} />}
    </>
  );
}
