import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReferralCard } from '@/components/referral/referral-card';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

import { AccountSection } from './account-section';
import { DataSection } from './data-section';
import { DataSourcesSection } from './data-sources-section';
import { PreferencesSection } from './preferences-section';
import { SharingSection } from './sharing-section';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);

  return (
    <Screen>
      <Header title={t('common:settings')} />
      <ScreenBody gap={0}>
        <ReferralCard />
        <AccountSection />
        <PreferencesSection />
        <DataSourcesSection />
        <SharingSection />
        <DataSection />
        <Text variant="small" tone="secondary" align="center" style={styles.version}>
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.xl },
});
