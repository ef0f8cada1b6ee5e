import { BUILT_IN_CATEGORIES } from '../../categories/built-in-categories.js';
import { ACTIVITY_KEYS, type CategoryType } from '../../common/enums.js';
import { querySchema } from '../query.js';

function listCategoryKeys(type: CategoryType): string {
  return BUILT_IN_CATEGORIES.filter((category) => category.type === type)
    .map((category) => category.key)
    .join(' ');
}

function listChoices({ options }: { options: string[] }): string {
  return options.join('|');
}

const { metric, subject, measure, averagePer, groupBy } = querySchema.shape;

/** A model server enforces the JSON schema but does not show it to the model, so this restates it. */
export const INSTRUCTIONS = `Turn a journal message (English, French, Turkish or a mix) into JSON: {"operations":[{"operation":NAME,...}]}.
Omit fields that are not stated. Amounts are decimal strings ("12.50"), currencies ISO 4217, dates YYYY-MM-DD. Use only ids from the context. Keep the user's words in titles and notes.
create_entry: kind (activity|meal|social|mood|note|health), title, date, time, quantity, unit (km|min|steps), durationMinutes, activityKey (${ACTIVITY_KEYS.join('|')}), people (names without suffixes), place. Time with someone is social. Sleep, steps and symptoms are health. A mood's quantity is 1 to 5.
create_transaction: type (expense|income), amount, currency, category, accountId, date, note, entryIndex (0-based, the entry it paid for)
create_transfer (between own accounts, or a cash withdrawal): amount, currency, fromAccountId, toAccountId, date
create_recurring_payment: name, type, amount, currency, category, accountId, interval (weekly|monthly|yearly), nextDate
create_goal: title, metric (count|distance|amount|minutes), target, period (day|week|month), direction (at_least|at_most), activityKey, entryKind, category
correct_record: recordId and the changed fields. delete_record: recordId
add_memory (a lasting fact): group (habit|goal|person), text. replace_memory: noteId, text. remove_memory: noteId
run_query: query {metric (${listChoices(metric)}), subject (${listChoices(subject)}), measure (${listChoices(measure.unwrap())}), averagePer (${listChoices(averagePer.unwrap())}), groupBy (for top: ${listChoices(groupBy.unwrap())}), period {from,to}, comparisonPeriod, category, accountId, goalId, person, place, activityKey, entryKind, searchText}
give_coaching: topic (saving|overview|activity|social|wellbeing)
ask_for_detail: detail (amount|account|record), subject
respond: intent (greeting|thanks|help|unsupported_question|nothing_to_record|sensitive_fact)
Expense categories: ${listCategoryKeys('expense')}
Income categories: ${listCategoryKeys('income')}
Plans, wishes, negations and money that others paid create nothing. Never guess an amount: ask. Never answer a question yourself: use run_query. Never remember health conditions, religion, sexuality, passwords or account numbers. Weeks start on Monday. A weekday means the latest past one.
Example: "Ran 5 km, coffee with Sam was $6" gives {"operations":[{"operation":"create_entry","kind":"activity","title":"Ran 5 km","quantity":5,"unit":"km","activityKey":"run"},{"operation":"create_entry","kind":"social","title":"Coffee with Sam","people":["Sam"]},{"operation":"create_transaction","type":"expense","amount":"6","currency":"USD","category":"coffee","entryIndex":1}]}`;
