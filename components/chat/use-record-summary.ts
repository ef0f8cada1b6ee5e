import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCategories } from '@/hooks/use-categories';
import { useLocale } from '@/hooks/use-locale';
import type { ChatRecord } from '@/lib/chat/chat-records';
import { getEntryAppearance, type Appearance } from '@/lib/entries/entry-appearance';
import { formatQuantity } from '@/lib/entries/format-quantity';
import { formatMoney } from '@/lib/money/format-money';

interface RecordSummary extends Appearance {
  /** The record's key figure or name: "5 km", "Sam", "$6.00". */
  headline: string;
  /** Its kind or category. */
  kindLabel: string;
  /** The user's own words for it. */
  title: string | null;
  date: string | null;
  open: () => void;
}

export function useRecordSummary(record: ChatRecord): RecordSummary {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const categories = useCategories();
  const locale = useLocale();

  function describeCategory(categoryId: string | null): Appearance & { kindLabel: string } {
    if (categoryId === null) {
      return { icon: 'swap-horiz', hue: 'blue', kindLabel: t('records.transfer') };
    }
    const { icon, hue, name } = categories.getTopLevelCategory(categoryId);
    return { icon, hue, kindLabel: name };
  }

  switch (record.table) {
    case 'entries': {
      const { id, kind, title, date, quantity, unit } = record.row;
      const personNames = kind === 'social' ? record.personNames.join(', ') : '';
      return {
        ...getEntryAppearance(record.row),
        headline:
          quantity !== null && unit ? formatQuantity(quantity, unit, locale) : personNames || title,
        kindLabel: t(`common:entryKinds.${kind}`),
        title,
        date,
        open: () => navigation.navigate('EntrySheet', { entryId: id }),
      };
    }
    case 'transactions': {
      const { id, type, categoryId, note, date } = record.row;
      return {
        ...describeCategory(categoryId),
        headline: formatMoney(record.row, locale, { showsPlus: type === 'income' }),
        title: note,
        date,
        open: () => navigation.navigate('TransactionSheet', { transactionId: id }),
      };
    }
    case 'recurringPayments': {
      const { id, name, categoryId, interval } = record.row;
      return {
        icon: 'autorenew',
        hue: describeCategory(categoryId).hue,
        headline: `${name} · ${formatMoney(record.row, locale)}`,
        kindLabel: t(`records.${interval}`),
        title: name,
        date: null,
        open: () => navigation.navigate('RecurringForm', { recurringId: id }),
      };
    }
    case 'goals': {
      const { id, title } = record.row;
      return {
        icon: 'flag',
        hue: 'blue',
        headline: title,
        kindLabel: t('records.goal'),
        title,
        date: null,
        open: () => navigation.navigate('Goal', { goalId: id }),
      };
    }
  }
}
