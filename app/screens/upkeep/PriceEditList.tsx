import type { PriceEdit } from '@marketplace/contract/api/priceEdits';
import { priceText } from '@marketplace/contract/money';
import { mdiAlertOutline, mdiCheckAll, mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiChevronRight } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { PriceChange } from '../../components/listing/PriceChange';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Panel } from '../../components/ui/Panel';
import { StatusPill } from '../../components/ui/StatusPill';
import { Touchable } from '../../components/ui/Touchable';
import { FrameWidthContext } from '../../contexts/screenPlace';
import { usePriceEdits } from '../../hooks/upkeep/usePriceEdits';
import { useGo } from '../../hooks/useGo';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { CONTENT_WIDTH, SPACE } from '../../utils/theme';
import { LinePhoto } from '../orders/LineSummary';
import { StandingApproval } from './StandingApproval';

function EditRow({ edit, checked, onToggle }: { edit: PriceEdit; checked: boolean; onToggle: () => void }) {
  const { t, language } = useWords();
  const { isPhone } = useWidth();
  const go = useGo();
  const { id, title, before, after, currency } = edit;
  const change = Math.round((after.priceMinor / before.priceMinor - 1) * 100);
  const details = [
    edit.shopName,
    after.oldPriceMinor && t('upkeep.prices.crossedOut', { price: priceText(after.oldPriceMinor, currency, language) }),
  ];
  return (
    <Panel rows>
      <Row gap="none">
        <Touchable role="checkbox" aria-checked={checked} onPress={onToggle} style={styles.tick}>
          <Icon path={checked ? mdiCheckboxMarked : mdiCheckboxBlankOutline} colour={checked ? 'primary' : 'outline'} />
          {!isPhone && <LinePhoto photo={edit.photo} />}
          <Column gap="xxs" grow>
            <AppText numberOfLines={2}>{title}</AppText>
            <Row wrap gap="xs">
              <PriceChange from={before.priceMinor} to={after.priceMinor} currency={currency} />
              <StatusPill label={t('upkeep.percent', { percent: `${change < 0 ? '−' : '+'}${Math.abs(change)}` })} />
              {edit.flagged && <StatusPill label={t('moderation.flagged')} tone="danger" icon={mdiAlertOutline} />}
              {!edit.screened && <StatusPill label={t('flags.checking')} />}
            </Row>
            <AppText variant="caption" colour="muted">
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </Column>
        </Touchable>
        <IconButton
          icon={mdiChevronRight}
          label={t('upkeep.prices.open', { title })}
          onPress={() => go.to('Moderation', { section: 'listings', id })}
        />
      </Row>
    </Panel>
  );
}

/** For moderators: the edits that change only a price, before and after. */
export function PriceEditList() {
  const { t } = useWords();
  const { pages, count, isTicked, toggle, tickUnflagged, isApproving, approve } = usePriceEdits();
  return (
    <FrameWidthContext value="medium">
      <PagedList
        pages={pages}
        header={<StandingApproval />}
        empty={{ icon: mdiCheckAll, tone: 'success', title: t('upkeep.prices.none'), hint: t('moderation.liveHint') }}
        renderItem={edit => <EditRow edit={edit} checked={isTicked(edit)} onToggle={() => toggle(edit)} />}
      />
      {pages.items.length > 0 && (
        <Row wrap style={styles.actions}>
          <Button grow variant="secondary" label={t('upkeep.prices.tickUnflagged')} onPress={tickUnflagged} />
          <Button grow label={t('upkeep.prices.approve', { count })} disabled={count === 0} busy={isApproving} onPress={approve} />
        </Row>
      )}
    </FrameWidthContext>
  );
}

const styles = StyleSheet.create({
  tick: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 0 },
  actions: { width: '100%', maxWidth: CONTENT_WIDTH.medium, alignSelf: 'center', paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
