import type { Order } from '@marketplace/contract/api/orders';
import { ORDER_STEPS } from '@marketplace/contract/orders/orderStates';
import { mdiCheckCircle, mdiCircleOutline, mdiCloseCircle } from '@mdi/js';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { handoverOf } from '../../domain/orders/handover';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../utils/theme';
import { dateTimeText } from '../../utils/time';

/** The steps taken, with their times, then those still ahead. */
export function Timeline({ order }: { order: Order }) {
  const { history, status: current } = order;
  const styles = useStyles();
  const { t } = useWords();
  const ahead = current === 'cancelled' ? [] : ORDER_STEPS.slice(history.length);
  const steps = [...history, ...ahead.map(status => ({ status, at: undefined }))];

  return (
    <View role="list" aria-label={t('orders.progress')}>
      {steps.map(({ status, at }, index) => {
        const name = t(`orders.status.${status}`, handoverOf(order));
        const next = steps[index + 1];
        const isCancelled = status === 'cancelled';
        return (
          <Row key={status} role="listitem" accessible aria-label={at ? undefined : t('orders.stepAhead', { step: name })} align="stretch">
            <Column gap="none" align="center">
              <Icon
                path={isCancelled ? mdiCloseCircle : at ? mdiCheckCircle : mdiCircleOutline}
                size={22}
                colour={isCancelled ? 'danger' : at ? 'primary' : 'outline'}
              />
              {next && <View style={[styles.rail, next.at !== undefined && styles.travelled]} />}
            </Column>
            <Row grow wrap justify="space-between" align="baseline" gap="xs" style={next && styles.spaced}>
              <AppText variant={status === current ? 'strong' : 'body'} colour={at ? 'text' : 'muted'}>
                {name}
              </AppText>
              {at && (
                <AppText variant="caption" colour="muted">
                  {dateTimeText(at)}
                </AppText>
              )}
            </Row>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  rail: { flex: 1, width: 2, backgroundColor: colours.border },
  travelled: { backgroundColor: colours.primary },
  spaced: { paddingBottom: SPACE.md },
}));
