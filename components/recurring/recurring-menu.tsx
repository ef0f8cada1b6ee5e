import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useUndoableDelete } from '@/components/ui/use-undoable-delete';
import { useAccounts } from '@/hooks/use-accounts';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import type { RecurringPayment } from '@/lib/database/schema';
import { formatShortDate } from '@/lib/dates/format-date';
import { findArchivedAccount, resumeRecurringPayment } from '@/lib/recurring/recurring-payments';
import { getUpcomingOccurrence } from '@/lib/recurring/schedule';

type RecurringAction = 'edit' | 'pause' | 'resume' | 'delete';

interface RecurringMenuProps {
  /** Null hides the menu. */
  payment: RecurringPayment | null;
  onClose: () => void;
}

export function RecurringMenu({ payment, onClose }: RecurringMenuProps): ReactElement | null {
  const { t } = useTranslation(['recurring', 'common']);
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const accounts = useAccounts();
  const deleteRecord = useUndoableDelete({ message: t('deleted') });
  const pausing = useRecordWrite({
    write: (writer, id: string) => writer.update('recurringPayments', id, { active: false }),
    successMessage: t('paused'),
  });
  const resuming = useRecordWrite({
    write: (writer, id: string) => resumeRecurringPayment(writer, id, today),
    successMessage: t('resumed'),
  });

  if (!payment) {
    return null;
  }
  const actions: Record<RecurringAction, () => void> = {
    edit: () => navigation.navigate('RecurringForm', { recurringId: payment.id }),
    pause: () => pausing.mutate(payment.id),
    resume: () => resuming.mutate(payment.id),
    delete: () => deleteRecord('recurringPayments', payment.id),
  };
  const archivedAccount = findArchivedAccount(payment, accounts);
  const resumeDate = formatShortDate(getUpcomingOccurrence(payment, today), locale, today);
  const toggleOption: SheetOption<RecurringAction> = payment.active
    ? { value: 'pause', icon: 'pause', label: t('menu.pause'), description: t('menu.pauseHint') }
    : {
        value: 'resume',
        icon: 'play-arrow',
        hue: archivedAccount && 'slate',
        label: t('menu.resume'),
        description: archivedAccount
          ? t('menu.archivedHint', { account: archivedAccount.name })
          : t('menu.resumeHint', { date: resumeDate }),
      };

  return (
    <OptionSheet<RecurringAction>
      visible
      variant="actions"
      title={payment.name}
      options={[
        { value: 'edit', icon: 'edit', label: t('common:actions.edit') },
        toggleOption,
        {
          value: 'delete',
          icon: 'delete',
          hue: 'danger',
          label: t('common:actions.delete'),
          description: t('menu.deleteHint'),
        },
      ]}
      onSelect={(action) => actions[action]()}
      onClose={onClose}
    />
  );
}
