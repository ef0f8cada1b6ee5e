import type { InterpreterContext } from '../../src/assistant/interpreter.js';
import type { Operation } from '../../src/assistant/operations.js';
import { RuleBasedInterpreter } from '../../src/assistant/rule-based/rule-based-interpreter.js';
import type { Locale } from '../../src/common/enums.js';

const MAIN_CURRENCIES: Record<Locale, string> = { en: 'USD', fr: 'EUR', tr: 'TRY' };

/** A user with a bank, a cash and a card account, on Wednesday 2027-03-17. */
export function buildInterpreterContext(
  fields: Partial<InterpreterContext> = {},
): InterpreterContext {
  const locale = fields.locale ?? 'en';
  const currency = MAIN_CURRENCIES[locale];
  return {
    locale,
    mainCurrency: currency,
    today: '2027-03-17',
    localTime: '18:30',
    accounts: [
      { id: 'bank', name: 'Everyday', kind: 'bank', currency, isDefault: true },
      { id: 'cash', name: 'Pocket', kind: 'cash', currency, isDefault: false },
      { id: 'card', name: 'Sapphire', kind: 'card', currency, isDefault: false },
    ],
    customCategories: [],
    categoryRules: [],
    personNames: [],
    placeLabels: [],
    goals: [],
    memoryNotes: [],
    previousTurn: null,
    ...fields,
  };
}

export function interpretWithRules(
  text: string,
  fields: Partial<InterpreterContext> = {},
): Promise<Operation[]> {
  return new RuleBasedInterpreter().interpretMessage(text, buildInterpreterContext(fields));
}
