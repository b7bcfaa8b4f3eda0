import type { DecisionAction } from '@marketplace/contract/moderation/reporting';
import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Column, Row } from '../../components/ui/Layout';
import type { Choice, Deciding, Written } from '../../hooks/moderation/useDecisions';
import { useShortcuts } from '../../hooks/moderation/useShortcuts';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { failedWith, failureText } from '../../utils/failure';
import { NoteSheet } from './reports/NoteSheet';

const LOOKS: Record<DecisionAction, { variant: ComponentProps<typeof Button>['variant']; key?: string }> = {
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
};

const NEED_MESSAGE: DecisionAction[] = ['needs_fix', 'suspend_account', 'reverse'];

/** The buttons of a decision, their keys, and the sheet that asks for its notes. An approval asks nothing. */
export function DecisionBar({ choices, write, acknowledgeChange, acknowledgeReports, isAboutAccount }: Deciding) {
  const { t } = useWords();
  const { isDesktop } = useWidth();
  const [asked, setAsked] = useState<{ action: Exclude<DecisionAction, 'approve'>; visible: boolean }>();
  const choice = choices.find(({ action }) => action === asked?.action);
  const isAsking = Boolean(choice && asked?.visible && !acknowledgeChange);

  function choose({ action, decide }: Choice) {
    if (write.isPending || acknowledgeChange) return;
    write.reset();
    if (action === 'approve') decide({});
    else setAsked({ action, visible: true });
  }
  useShortcuts(Object.fromEntries(choices.map(each => [LOOKS[each.action].key, () => choose(each)])));

  // A stale version has its own message, until the moderator has read the change.
  const error = failedWith(write.error, 'stale_version') && choices.length > 1 ? null : write.error;
  function noteField(name: keyof Written) {
    const words = name === 'message' && isAboutAccount ? 'toPerson' : name;
    return {
      name,
      label: t(`moderation.note.${words}.label`),
      hint: t(`moderation.note.${words}.hint`),
      addLabel: t(`moderation.note.${name}.add`),
    };
  }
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
                label={isDesktop && key ? t('moderation.withKey', { label, key }) : label}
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
        <NoteSheet
          key={asked.action}
          visible={isAsking}
          title={t(`moderation.do.${asked.action}`)}
          message={t(`moderation.effect.${choice.effect ?? asked.action}`)}
          {...(asked.action === 'dismiss'
            ? { field: noteField('privateNote'), extra: choice.effect === 'dismissAnswered' ? noteField('message') : undefined }
            : { field: { ...noteField('message'), required: NEED_MESSAGE.includes(asked.action) }, extra: noteField('privateNote') })}
          confirmLabel={t(`moderation.do.${asked.action}`)}
          danger={LOOKS[asked.action].variant === 'danger'}
          write={{ isPending: write.isPending, error }}
          onConfirm={choice.decide}
          onClose={close}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: 140 } });
