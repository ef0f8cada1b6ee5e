import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSession } from '@/hooks/use-session';
import { useSyncStatus } from '@/hooks/use-sync-status';

import { SettingsRow } from './settings-section';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { sessionStore } = useSession();
  const { pendingCount, rejectedCount } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = pendingCount + rejectedCount;

  return (
    <>
      <SettingsRow
        icon="logout"
        hue="slate"
        title={t('signOut.label')}
        chevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('signOut.title')}
        message={
          unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message')
        }
        confirmLabel={t('signOut.label')}
        destructive={unsentCount > 0}
        onConfirm={() => void sessionStore.signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
