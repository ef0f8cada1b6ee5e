import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import type { LocalNotice } from '@/lib/services/push';

import { containsAmount } from './contains-amount';

export type NoticeTemplate = 'goal' | 'habit' | 'friend' | 'budgetWarning' | 'budgetExceeded';

/** `name` is text that the user typed. One that may hold an amount is left out. */
export function createNoticeText(
  template: NoticeTemplate,
  name: string | null,
  locale: Locale,
): Pick<LocalNotice, 'title' | 'body'> {
  const t = i18n.getFixedT(locale, 'reminders');
  return {
    title: t(`notices.${template}.title`),
    body:
      name === null || containsAmount(name)
        ? t(`notices.${template}.body`)
        : t(`notices.${template}.namedBody`, { name }),
  };
}
