import type { OperationOf } from '../../assistant/operations.js';
import { findCategory, parseMoney, validateQuantity } from './operation-values.js';
import type { RecordingScope } from './recording-scope.js';
import { updateRecord } from './undoable-writes.js';

const IDENTITY_FIELDS = [
  'metric',
  'period',
  'direction',
  'activityKey',
  'entryKind',
  'categoryId',
] as const;

/** A goal that measures the same thing as an existing one replaces that goal's target. */
export async function recordGoal(
  scope: RecordingScope,
  operation: OperationOf<'create_goal'>,
): Promise<void> {
  const { batch, user, categories, result, t } = scope;
  const { title, metric, period, direction, activityKey = null } = operation;
  const money =
    metric === 'amount'
      ? parseMoney(operation.target, operation.currency ?? user.mainCurrency)
      : null;
  const values = {
    title,
    metric,
    period,
    direction,
    target: money?.amountMinor ?? validateQuantity(Number(operation.target)),
    currency: money?.currency ?? null,
    activityKey,
    entryKind: activityKey ? null : (operation.entryKind ?? null),
    categoryId: activityKey ? null : (findCategory(categories, operation.category)?.id ?? null),
  };

  // Two goals about unlisted activities, such as piano and chess, have equal fields.
  const goals = activityKey === 'other' ? [] : await batch.select('goals');
  const existingGoal = goals.find((goal) =>
    IDENTITY_FIELDS.every((key) => goal[key] === values[key]),
  );
  if (existingGoal) {
    await updateRecord(scope, 'goals', existingGoal, values);
  }
  result.recordIds.push((existingGoal ?? (await batch.insert('goals', values))).id);
  result.notices.push(t(existingGoal ? 'saved.goalUpdated' : 'saved.goal'));
}
