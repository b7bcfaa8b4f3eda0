import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Column, Row } from '../../components/ui/Layout';
import type { Choice, ChoiceName, Deciding } from '../../hooks/moderation/useDecisions';
import { useShortcuts } from '../../hooks/moderation/useShortcuts';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { failedWith, failureText } from '../../utils/failure';
import { DecisionSheet } from './DecisionSheet';

const LOOKS: Record<ChoiceName, { variant: ComponentProps<typeof Button>['variant']; key?: string }> = {
  approve: { variant: 'primary', key: 'A' },
  dismiss: { variant: 'secondary', key: 'D' },
  needs_fix: { variant: 'secondary', key: 'C' },
  remove: { variant: 'danger', key: 'R' },
  suspend: { variant: 'danger', key: 'S' },
  suspend_account: { variant: 'danger' },
  uphold: { variant: 'primary', key: 'U' },
  reverse: { variant: 'tonal' },
  verify: { variant: 'primary' },
  unverify: { variant: 'secondary' },
  reject: { variant: 'danger', key: 'R' },
  remove_review: { variant: 'danger', key: 'R' },
  remove_service: { variant: 'danger', key: 'R' },
  mark_number: { variant: 'danger', key: 'S' },
  accept: { variant: 'tonal' },
  take_back: { variant: 'plain' },
  reset_name: { variant: 'plain' },
  reset_avatar: { variant: 'plain' },
  dismiss_all: { variant: 'secondary' },
  stop_reports: { variant: 'secondary' },
};

interface Props extends Deciding {
  /** For one of several bars on a screen, where a key could not say which. */
  withoutKeys?: boolean;
}

/** The buttons of a decision, their keys, and the sheet that asks for its notes. An approval asks nothing. */
export function DecisionBar({ choices, write, acknowledgeChange, acknowledgeReports, isAboutAccount, withoutKeys }: Props) {
  const { t } = useWords();
  const { isDesktop } = useWidth();
  const [asked, setAsked] = useState<{ action: Exclude<ChoiceName, 'approve'>; visible: boolean }>();
  const choice = choices.find(({ action }) => action === asked?.action);
  const isAsking = Boolean(choice && asked?.visible && !acknowledgeChange);

  function choose({ action, decide }: Choice) {
    if (write.isPending || acknowledgeChange) return;
    write.reset();
    if (action === 'approve') decide({});
    else setAsked({ action, visible: true });
  }
  useShortcuts(withoutKeys ? {} : Object.fromEntries(choices.map(each => [LOOKS[each.action].key, () => choose(each)])));

  // A stale version has its own message, until the moderator has read the change.
  const error = failedWith(write.error, 'stale_version') && choices.length > 1 ? null : write.error;
  const close = () => setAsked(asked && { ...asked, visible: false });
  return (
    <Column gap="sm">
      {error && !isAsking ? <Callout tone="danger" text={failureText(error)} /> : null}
      {acknowledgeReports && (
        <Callout text={t('moderation.newReports')}>
          <Button label={t('moderation.newReportsSeen')} variant="secondary" compact onPress={acknowledgeReports} />
        </Callout>
      )}
      {acknowledgeChange ? (
        <Callout tone="warning" text={t('moderation.changed')}>
          <Button
            label={t('moderation.changedSeen')}
            variant="secondary"
            compact
            onPress={() => {
              close();
              acknowledgeChange();
            }}
          />
        </Callout>
      ) : (
        <Row wrap>
          {choices.map(each => {
            const { variant, key } = LOOKS[each.action];
            const label = t(`moderation.do.${each.action}`);
            return (
              <Button
                key={each.action}
                label={isDesktop && key && !withoutKeys ? t('moderation.withKey', { label, key }) : label}
                variant={variant}
                compact
                busy={write.isPending && each.action === 'approve' && !isAsking}
                style={styles.choice}
                onPress={() => choose(each)}
              />
            );
          })}
        </Row>
      )}
      {asked && choice && (
        <DecisionSheet
          key={asked.action}
          choice={{ ...choice, action: asked.action }}
          isAboutAccount={isAboutAccount}
          visible={isAsking}
          danger={LOOKS[asked.action].variant === 'danger'}
          write={{ isPending: write.isPending, error }}
          onClose={close}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: 140 } });
