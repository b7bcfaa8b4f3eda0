import { LANGUAGES, LOCALES } from '@marketplace/contract/language';
import { phoneText } from '@marketplace/contract/phone';
import { mdiAccountCancelOutline, mdiAccountEditOutline, mdiCartOff, mdiCellphone, mdiLogout } from '@mdi/js';
import { useState } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListRow } from '../../components/ui/ListRow';
import { Panel } from '../../components/ui/Panel';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useUser } from '../../hooks/accounts/useUser';
import { useGo } from '../../hooks/useGo';
import { useLanguageChoice } from '../../hooks/useLanguageChoice';
import { useWords } from '../../hooks/useWords';
import { AccountDeletionRow } from './AccountDeletionRow';

export function PreferencesScreen() {
  const { t } = useWords();
  const go = useGo();
  const user = useUser();
  const [language, chooseLanguage] = useLanguageChoice();

  return (
    <ScreenFrame title={t('accounts.settings')}>
      {user && (
        <Panel rows>
          <ListRow icon={mdiCellphone} title={phoneText(user.phone)} subtitle={t('signIn.phone')} />
          <ListRow icon={mdiAccountEditOutline} title={t('accounts.editProfile')} onPress={() => go.to('Profile')} />
          <ListRow icon={mdiAccountCancelOutline} title={t('reports.blockedSellers')} onPress={() => go.to('BlockedShops')} />
          {user.shopId && <ListRow icon={mdiCartOff} title={t('orders.refusal.title')} onPress={() => go.to('RefusedBuyers')} />}
        </Panel>
      )}
      <Panel rows title={t('accounts.language')}>
        <View role="radiogroup" aria-label={t('accounts.language')}>
          {[null, ...LANGUAGES].map(option => (
            <ChoiceRow
              key={option}
              kind="radio"
              label={option ? LOCALES[option].formats.name : t('accounts.deviceLanguage')}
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
      <ListRow icon={mdiLogout} title={t('accounts.signOut')} danger chevron={false} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={t('accounts.signOutQuestion')}
        message={t('accounts.signOutHint')}
        confirmLabel={t('accounts.signOut')}
        danger
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
