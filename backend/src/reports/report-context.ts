import type { TFunction } from 'i18next';
import { createAnswerContext, type AnswerContext } from '../answers/answer.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { getLocalDate } from '../common/dates.js';
import type { Database } from '../database/database.js';
import { getTranslator } from '../i18n/translator.js';

/** Extends the chat's context, so that reports and answers word amounts and dates alike. */
export interface ReportContext extends AnswerContext {
  translateInsight: TFunction<'insights'>;
}

export function createReportContext(
  database: Database,
  user: AuthenticatedUser,
  now: Date,
): ReportContext {
  const today = getLocalDate(now, user.timeZone);
  return {
    ...createAnswerContext(database, user.id, { ...user, today }),
    translateInsight: getTranslator(user.locale, 'insights'),
  };
}
