import type { UnconfirmedListing } from '@marketplace/contract/api/upkeep';
import { LIMITS } from '@marketplace/contract/limits';
import { priceText } from '@marketplace/contract/money';
import { mdiCheckCircleOutline } from '@mdi/js';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Panel } from '../../components/ui/Panel';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useSoldMarking } from '../../hooks/listings/selling/useSoldMarking';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useConfirmMutation, useUnconfirmedQuery } from '../../queries/upkeep';
import { ageText } from '../../utils/time';
import { LinePhoto } from '../orders/LineSummary';

function Question({ listing: { id, title, photo, priceMinor, currency, confirmedAt } }: { listing: UnconfirmedListing }) {
  const { t, language } = useWords();
  const confirm = useConfirmMutation();
  const { markSold } = useSoldMarking();
  const labelled = (action: string) => ({ label: action, 'aria-label': t('selling.mine.named', { action, title }) });
  return (
    <Panel gap="sm">
      <Row gap="md">
        <LinePhoto photo={photo} />
        <Column gap="xxs" grow>
          <AppText numberOfLines={2}>{title}</AppText>
          <AppText variant="small" colour="muted">{`${priceText(priceMinor, currency, language)} · ${ageText(confirmedAt)}`}</AppText>
        </Column>
      </Row>
      <Row>
        <Button
          {...labelled(t('listings.sold'))}
          grow
          variant="secondary"
          busy={markSold.isPending}
          onPress={() => markSold.mutate({ params: { id } })}
        />
        <Button
          {...labelled(t('upkeep.availability.confirm'))}
          grow
          busy={confirm.isPending}
          onPress={() => confirm.mutate({ body: { ids: [id] } })}
        />
      </Row>
    </Panel>
  );
}

export function StillAvailableScreen() {
  const { t } = useWords();
  const go = useGo();
  const pages = useUnconfirmedQuery();
  const action = { label: t('selling.mine.title'), onPress: () => go.to('MyListings') };
  return (
    <ScreenFrame title={t('upkeep.availability.title')} scrolls={false}>
      <PagedList
        pages={pages}
        header={<AppText colour="muted">{t('upkeep.availability.why', { days: LIMITS.confirmationDays })}</AppText>}
        empty={{ icon: mdiCheckCircleOutline, tone: 'success', title: t('upkeep.availability.done'), action }}
        renderItem={listing => <Question key={listing.id} listing={listing} />}
      />
    </ScreenFrame>
  );
}
