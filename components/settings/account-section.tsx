import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerAccount } from '@/hooks/use-server-account';
import { useUserData } from '@/hooks/use-user-data';

import { SettingsRow, SettingsSection } from './settings-section';
import { SignOutRow } from './sign-out-row';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { session } = useUserData();
  const { data: account } = useServerAccount();

  return (
    <SettingsSection title={t('account.title')} value={session.email}>
      <SettingsRow
        icon="workspace-premium"
        hue="blue"
        title={t('account.subscription')}
        value={account ? t(`account.tiers.${account.tier}`) : undefined}
        onPress={() => navigation.navigate('Paywall')}
      />
      <SignOutRow />
    </SettingsSection>
  );
}
