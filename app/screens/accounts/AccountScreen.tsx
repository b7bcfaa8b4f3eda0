import type { User } from '@marketplace/contract/api/accounts';
import { placeText } from '@marketplace/contract/cities';
import { mdiPencilOutline } from '@mdi/js';
import { AboutLinks } from '../../components/ui/AboutLinks';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { CountBadge } from '../../components/ui/CountBadge';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Panel } from '../../components/ui/Panel';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { StatusPill } from '../../components/ui/StatusPill';
import { hasProfile, useUser } from '../../hooks/accounts/useUser';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { SuspensionNotice } from '../moderation/reports/SuspensionNotice';
import { ACCOUNT_MENU, isShown, MENU_SECTIONS, type MenuEntry } from './accountMenu';

export function AccountScreen() {
  const { t } = useWords();
  const user = useUser();
  return (
    <ScreenFrame title={t('common.tabs.Account')}>
      {user && hasProfile(user) ? <Identity user={user} /> : <Invitation isSignedIn={user !== null} />}
      {user?.suspended && <SuspensionNotice of="account" />}
      {MENU_SECTIONS.map(section => {
        const entries = ACCOUNT_MENU[section].filter(entry => isShown(entry, user));
        if (entries.length === 0) return null;
        return (
          <Column key={section} gap="sm">
            <AppText variant="label" colour="muted" level={2}>
              {t(`accounts.sections.${section}`)}
            </AppText>
            <Panel rows>
              {entries.map(entry => (
                <MenuRow key={entry.label} entry={entry} user={user} />
              ))}
            </Panel>
          </Column>
        );
      })}
      <AboutLinks />
    </ScreenFrame>
  );
}

function Identity({ user }: { user: User }) {
  const { t } = useWords();
  const go = useGo();
  return (
    <Panel>
      <Row gap="md">
        <Avatar name={user.name} url={user.avatarUrl} size={64} />
        <Column gap="xxs" grow>
          <AppText variant="title">{user.name}</AppText>
          <AppText variant="small" colour="muted">
            {placeText(user.city)}
          </AppText>
          {user.role === 'moderator' && <StatusPill tone="info" label={t('accounts.moderator')} />}
        </Column>
        <IconButton icon={mdiPencilOutline} colour="primary" label={t('accounts.editProfile')} onPress={() => go.to('Profile')} />
      </Row>
    </Panel>
  );
}

function Invitation({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useWords();
  const go = useGo();
  return (
    <Panel>
      <Row gap="md">
        <Avatar name="" size={64} />
        <Column gap="xxs" grow>
          <AppText variant="title">{t('accounts.guestHeadline')}</AppText>
          <AppText variant="small" colour="muted">
            {t('accounts.guestHint')}
          </AppText>
        </Column>
      </Row>
      <Button label={t(isSignedIn ? 'signIn.finishProfile' : 'signIn.title')} onPress={() => go.to('SignIn')} />
    </Panel>
  );
}

const useNoBadge = () => 0;

function MenuRow({ entry: { label, icon, opens, useBadge = useNoBadge }, user }: { entry: MenuEntry; user: User | null }) {
  const { t } = useWords();
  const go = useGo();
  const count = useBadge();
  const open = () => go.to(...(typeof opens === 'function' ? opens(user) : opens));
  return <ListRow icon={icon} title={t(label)} trailing={<CountBadge count={count} />} onPress={open} />;
}
