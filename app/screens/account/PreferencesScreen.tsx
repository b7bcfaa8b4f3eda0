import { LANGUAGES, type Language } from '@marketplace/contract/language';
import { phoneText } from '@marketplace/contract/phone';
import { mdiAccountCancelOutline, mdiAccountEditOutline, mdiCartOff, mdiCellphone, mdiLogout } from '@mdi/js';
import { useState } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useSignOut } from '../../hooks/session/useSignOut';
import { useUser } from '../../hooks/session/useUser';
import { useGo } from '../../hooks/useGo';
import { useLanguageChoice } from '../../hooks/useLanguageChoice';
import { useWords } from '../../hooks/useWords';
import { AccountDeletionRow } from './AccountDeletionRow';

// Each in its own language, so that it can be found from the other.
const LANGUAGE_NAMES: Record<Language, string> = { fr: 'Français', en: 'English' };

export function PreferencesScreen() {
  const { t } = useWords();
  const go = useGo();
  const user = useUser();
  const [language, chooseLanguage] = useLanguageChoice();

  return (
    <ScreenFrame title={t('account.settings')}>
      {user && (
        <Panel rows>
          <ListRow icon={mdiCellphone} title={phoneText(user.phone)} subtitle={t('signIn.phone')} />
          <ListRow icon={mdiAccountEditOutline} title={t('account.editProfile')} onPress={() => go.to('Profile')} />
          <ListRow icon={mdiAccountCancelOutline} title={t('reports.blockedSellers')} onPress={() => go.to('BlockedShops')} />
          {user.shopId && <ListRow icon={mdiCartOff} title={t('orders.refusal.title')} onPress={() => go.to('RefusedBuyers')} />}
        </Panel>
      )}
      <Panel rows title={t('account.language')}>
        <View role="radiogroup" aria-label={t('account.language')}>
          {[null, ...LANGUAGES].map(option => (
            <ChoiceRow
              key={option}
              kind="radio"
              label={option ? LANGUAGE_NAMES[option] : t('account.deviceLanguage')}
              checked={option === language}
              onChange={() => chooseLanguage(option)}
            />
          ))}
        </View>
      </Panel>
      {user && (
        <Panel rows>
          <SignOutRow />
          <AccountDeletionRow />
        </Panel>
      )}
    </ScreenFrame>
  );
}

function SignOutRow() {
  const { t } = useWords();
  const signOut = useSignOut();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow icon={mdiLogout} title={t('account.signOut')} danger chevron={false} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={t('account.signOutQuestion')}
        message={t('account.signOutHint')}
        confirmLabel={t('account.signOut')}
        danger
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
