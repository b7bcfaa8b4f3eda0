import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useWaiting } from '../../hooks/moderation/useWaiting';
import { useScreenParams } from '../../hooks/useGo';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { CONTENT_WIDTH } from '../../utils/theme';
import { NotFoundScreen } from '../NotFoundScreen';
import { PriceEditList } from '../upkeep/PriceEditList';
import { AccountDirectory } from './AccountDirectory';
import { CaseQueue } from './CaseQueue';
import { DecisionLog } from './DecisionLog';
import { TermList } from './flags/TermList';
import { Ledger } from './Ledger';
import { ListingQueue } from './ListingQueue';
import { Overview } from './Overview';
import { RateForm } from './RateForm';
import { SecondFactorGate } from './SecondFactorGate';
import { ShopDirectory } from './ShopDirectory';

const SECTIONS = {
  listings: ListingQueue,
  prices: PriceEditList,
  cases: CaseQueue,
  shops: ShopDirectory,
  accounts: AccountDirectory,
  ledger: Ledger,
  overview: Overview,
  log: DecisionLog,
  terms: TermList,
  rate: RateForm,
} satisfies Record<string, ComponentType>;
const SECTION_NAMES = Object.keys(SECTIONS) as (keyof typeof SECTIONS)[];
/** On a phone, one of their items takes the whole screen. */
const SECTIONS_WITH_ITEMS = ['listings', 'cases', 'shops', 'accounts'] as const;

export function ModerationScreen() {
  return (
    <SecondFactorGate>
      <Sections />
    </SecondFactorGate>
  );
}

function Sections() {
  const { t } = useWords();
  const { isDesktop } = useWidth();
  const [{ section: asked = 'listings', id }, setParams] = useScreenParams('Moderation');
  const counts = useWaiting();
  const waiting: Partial<Record<string, number>> = counts ? { ...counts, listings: counts.listings - counts.prices } : {};
  const section = SECTION_NAMES.find(name => name === asked);
  if (!section) return <NotFoundScreen />;

  const Section = SECTIONS[section];
  const openItemOf = isDesktop || id === undefined ? undefined : SECTIONS_WITH_ITEMS.find(name => name === section);
  return (
    <ScreenFrame title={openItemOf ? t(`moderation.detail.${openItemOf}`) : t('moderation.title')} width="wide" scrolls={false}>
      <View style={styles.page}>
        {!openItemOf && (
          <ChipRow inset>
            {SECTION_NAMES.map(name => (
              <Chip
                key={name}
                label={t(`moderation.section.${name}`)}
                count={waiting[name]}
                selected={name === section}
                onPress={() => setParams({ section: name, id: undefined })}
              />
            ))}
          </ChipRow>
        )}
        <Section />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH.wide, alignSelf: 'center' } });
