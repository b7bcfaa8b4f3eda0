import type { BusinessFigures } from '@marketplace/contract/api/business';
import { numberText } from '@marketplace/contract/formats';
import {
  mdiBankTransferOut,
  mdiCalendarCheckOutline,
  mdiCashMinus,
  mdiCashMultiple,
  mdiFileDocumentOutline,
  mdiPackageVariant,
  mdiSaleOutline,
  mdiTools,
  mdiTruckOutline,
} from '@mdi/js';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { CountBadge } from '../../components/ui/CountBadge';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useGo, type Destination } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useBusinessQuery } from '../../queries/ownShop';
import { usePayoutsQuery } from '../../queries/transfers';
import { WeekOfVisits } from '../contact/seller/WeekOfVisits';
import { NoNumberReminder } from '../shops/NoNumberReminder';
import { CurrencyTotals } from './CurrencyTotals';
import { forSellers } from './forSellers';

const COUNTS = ['sales', 'openOrders', 'views', 'contactTaps', 'followers', 'activePromotions'] as const;

const TOOLS: { name: 'invoices' | 'payments' | 'stock' | 'expenses' | 'promotions' | 'services'; icon: string; opens: Destination }[] = [
  { name: 'invoices', icon: mdiFileDocumentOutline, opens: ['Invoices'] },
  { name: 'payments', icon: mdiCashMultiple, opens: ['Receipts'] },
  { name: 'stock', icon: mdiPackageVariant, opens: ['Stock'] },
  { name: 'expenses', icon: mdiCashMinus, opens: ['Expenses'] },
  { name: 'promotions', icon: mdiSaleOutline, opens: ['Promotions'] },
  { name: 'services', icon: mdiTools, opens: ['OwnServices'] },
];

function Figures({ figures }: { figures: BusinessFigures }) {
  const { t, language } = useWords();
  return (
    <>
      <CurrencyTotals title={t('business.figures.revenue')} totals={figures.revenue} hint={t('business.figures.revenueHint')} />
      <Panel>
        <Row gap="md" wrap align="flex-start">
          {COUNTS.map(name => {
            const [label, count] = [t(`business.figures.${name}`), numberText(figures[name], language)];
            return (
              <Column key={name} gap="none" accessible role="group" aria-label={`${label}: ${count}`} style={styles.figure}>
                <AppText variant="title">{count}</AppText>
                <AppText variant="small" colour="muted">
                  {label}
                </AppText>
              </Column>
            );
          })}
        </Row>
      </Panel>
    </>
  );
}

export const BusinessScreen = forSellers(function Business() {
  const { t } = useWords();
  const go = useGo();
  const query = useBusinessQuery();
  const hasPayouts = Boolean(usePayoutsQuery().firstPage?.totals.length);
  return (
    <ScreenFrame title={t('business.title')}>
      <NoNumberReminder />
      <QueryView query={query}>{figures => <Figures figures={figures} />}</QueryView>
      <WeekOfVisits />
      <Panel rows>
        <ListRow
          icon={mdiTruckOutline}
          title={t('orders.title')}
          trailing={<CountBadge count={query.data?.openOrders} />}
          onPress={() => go.to('Orders', { side: 'seller' })}
        />
        <ListRow
          icon={mdiCalendarCheckOutline}
          title={t('business.requests.title')}
          trailing={<CountBadge count={query.data?.openRequests} />}
          onPress={() => go.to('ServiceRequests', { side: 'seller' })}
        />
        {hasPayouts && <ListRow icon={mdiBankTransferOut} title={t('transfers.payouts')} onPress={() => go.to('Payouts')} />}
        {TOOLS.map(({ name, icon, opens }) => (
          <ListRow key={name} icon={icon} title={t(`business.${name}.title`)} onPress={() => go.to(...opens)} />
        ))}
      </Panel>
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexBasis: '30%', minWidth: 120 } });
