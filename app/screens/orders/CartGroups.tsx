import type { CartGroup, CartLine } from '@marketplace/contract/api/orders';
import { isWaiting } from '@marketplace/contract/orders/waitingLines';
import { mdiMinus, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import { AwayNotice } from '../../components/listing/AwayNotice';
import { UpdatingNotice } from '../../components/listing/UpdatingNotice';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { lineKey, lineName } from '../../domain/orders/orderWords';
import { useCartLine } from '../../hooks/orders/useCart';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SPACE } from '../../utils/theme';
import { LINE_PHOTO_WIDTH, LineSummary } from './LineSummary';
import { Totals } from './Totals';

function LineFlag({ line: { problem, maxQty, priceChanged, awayUntil } }: { line: CartLine }) {
  const { t } = useWords();
  if (awayUntil) return <AwayNotice until={awayUntil} />;
  if (problem === 'out_of_stock' && maxQty > 0) return <Callout tone="danger" text={t('orders.cart.onlyLeft', { count: maxQty })} />;
  if (problem) return <Callout tone="danger" text={t(`errors.field.${problem}`)} />;
  return priceChanged && <Callout tone="warning" text={t('errors.field.price_changed')} />;
}

function LineControls({ line }: { line: CartLine }) {
  const styles = useStyles();
  const { t, language } = useWords();
  const { qty, isAdjustable, fewer, more, remove } = useCartLine(line);
  const name = lineName(line, language);
  return (
    <Row justify={isAdjustable ? 'space-between' : 'flex-end'} wrap style={styles.underText}>
      {isAdjustable && (
        <Row gap="none" style={styles.stepper}>
          <IconButton icon={mdiMinus} size={20} label={t('orders.cart.fewer', { name })} disabled={!fewer} repeats onPress={fewer} />
          <AppText variant="strong" centred role="status" aria-label={t('orders.cart.quantity', { count: qty })} style={styles.count}>
            {qty}
          </AppText>
          <IconButton icon={mdiPlus} size={20} label={t('orders.cart.more', { name })} disabled={!more} repeats onPress={more} />
        </Row>
      )}
      <IconButton icon={mdiTrashCanOutline} colour="muted" label={t('common.removeNamed', { name })} disabled={!remove} onPress={remove} />
    </Row>
  );
}

function GroupLine({ line, group, editable }: { line: CartLine; group: CartGroup; editable?: boolean }) {
  const { t } = useWords();
  return (
    <Column gap="sm">
      {line.updating ? (
        <UpdatingNotice shopId={group.shopId} shopName={group.shopName} />
      ) : (
        <>
          <LineSummary line={line} currency={group.currency} />
          <LineFlag line={line} />
        </>
      )}
      {isWaiting(line) && (
        <AppText variant="small" colour="muted">
          {t('orders.cart.waiting')}
        </AppText>
      )}
      {editable && <LineControls line={line} />}
    </Column>
  );
}

export function CartGroups({ groups, editable }: { groups: CartGroup[]; editable?: boolean }) {
  return groups.map(group => (
    <Panel key={group.shopId + group.currency} title={group.shopName}>
      {group.lines.map(line => (
        <GroupLine key={lineKey(line)} line={line} group={group} editable={editable} />
      ))}
      {group.totalMinor > 0 && <Totals of={group} />}
    </Panel>
  ));
}

const useStyles = themedStyles(colours => ({
  underText: { marginLeft: LINE_PHOTO_WIDTH + SPACE.md },
  stepper: { borderRadius: RADIUS.round, backgroundColor: colours.sunken },
  count: { minWidth: 24 },
}));
