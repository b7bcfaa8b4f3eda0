import { rangeText } from '@marketplace/contract/listings/usualPrice';
import { priceWithFrancs } from '@marketplace/contract/money';
import { CardGrid } from '../../components/listing/CardGrid';
import { AppText } from '../../components/ui/AppText';
import { Panel } from '../../components/ui/Panel';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useUsualPrice } from '../../hooks/prices/useUsualPrice';
import { useExchangeRate } from '../../hooks/search/useExchangeRate';
import { useScreenParams } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useComparablesQuery } from '../../queries/prices';

export function ComparablesScreen() {
  const { t, language } = useWords();
  const [{ ref }] = useScreenParams('Comparables');
  const usual = useUsualPrice(ref);
  const { cdfPerUsd } = useExchangeRate();
  const cards = useComparablesQuery(ref);
  const header = usual && (
    <Panel title={t('prices.usual', { range: rangeText(usual, language, cdfPerUsd) })} gap="xs">
      <AppText variant="small" colour="muted">
        {t('prices.explained', { typical: priceWithFrancs(usual.typicalMinor, usual.currency, cdfPerUsd, language) })}
      </AppText>
    </Panel>
  );
  return (
    <ScreenFrame title={t('prices.comparables')} width="wide" scrolls={false}>
      <CardGrid pages={cards} header={header} />
    </ScreenFrame>
  );
}
