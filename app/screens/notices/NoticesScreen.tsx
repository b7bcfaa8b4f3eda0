import { mdiBellOutline, mdiCircle } from '@mdi/js';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconDisc } from '../../components/ui/IconDisc';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Panel } from '../../components/ui/Panel';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useNoticesScreen } from '../../hooks/notices/useNoticesScreen';
import { useGo } from '../../hooks/useGo';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { ageText } from '../../utils/time';

export function NoticesScreen() {
  const { t } = useWords();
  const go = useGo();
  const now = useNow();
  const notices = useNoticesScreen();

  return (
    <ScreenFrame title={t('notices.title')} scrolls={false}>
      <PagedList
        pages={notices}
        empty={{ icon: mdiBellOutline, title: t('notices.empty'), hint: t('notices.emptyHint') }}
        renderItem={({ text, detail, icon, tone, opens, offer, createdAt, isNew }) => (
          <Panel rows>
            <ListRow
              leading={<IconDisc icon={icon} tone={tone} />}
              title={text}
              subtitle={[detail, (isNew ? `${t('notices.unread')} · ` : '') + ageText(createdAt, now)].filter(Boolean).join('\n')}
              trailing={isNew && <Icon path={mdiCircle} size={12} colour="primary" />}
              chevron={false}
              onPress={opens && (() => go.to(...opens))}
            />
            {offer && <Button label={offer.label} variant="plain" compact onPress={() => go.to(...offer.opens)} />}
          </Panel>
        )}
      />
    </ScreenFrame>
  );
}
