import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateSettings } from '@/components/settings/use-update-settings';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { useToast } from '@/components/ui/toast';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useAccounts } from '@/hooks/use-accounts';
import { useSettings } from '@/hooks/use-settings';
import { archiveAccount } from '@/lib/accounts/account-actions';
import type { Account } from '@/lib/database/schema';
import { translateErrorCode } from '@/lib/i18n/translate-error';

type MenuAction = 'edit' | 'makeDefault' | 'archive';

export function AccountMenu({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const showToast = useToast();
  const { defaultAccountId } = useSettings();
  const updateSettings = useUpdateSettings();
  const hasSuccessor = useAccounts().some(({ id, archived }) => !archived && id !== account.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'archive' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const archiving = useRecordWrite({
    write: (writer) => archiveAccount(writer, account.id),
    successMessage: t('archive.done'),
  });

  const options: SheetOption<MenuAction>[] = [
    { value: 'edit', label: t('form.editTitle'), icon: 'edit' },
  ];
  if (!account.archived && account.id !== defaultAccountId) {
    const description = t('makeDefaultHint');
    options.push({ value: 'makeDefault', label: t('makeDefault'), description, icon: 'star' });
  }
  if (!account.archived) {
    options.push({ value: 'archive', label: t('archive.action'), icon: 'archive', hue: 'slate' });
  }
  const handlers: Record<MenuAction, () => void> = {
    edit: () => navigation.navigate('AccountForm', { accountId: account.id }),
    makeDefault: () => updateSettings({ defaultAccountId: account.id }),
    archive: () =>
      hasSuccessor
        ? setOpenSheet('archive')
        : showToast({ variant: 'error', message: translateErrorCode('last_active_account') }),
  };

  function confirmArchive(): void {
    closeSheet();
    archiving.mutate();
  }

  return (
    <>
      <IconButton icon="more-vert" label={t('accountMenu')} onPress={() => setOpenSheet('menu')} />
      <OptionSheet
        variant="actions"
        visible={openSheet === 'menu'}
        title={account.name}
        options={options}
        onSelect={(action) => handlers[action]()}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'archive'}
        title={t('archive.title', { name: account.name })}
        message={t('archive.message')}
        confirmLabel={t('archive.confirm')}
        onConfirm={confirmArchive}
        onCancel={closeSheet}
      />
    </>
  );
}
