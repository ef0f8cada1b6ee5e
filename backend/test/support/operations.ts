import type { OperationOf } from '../../src/assistant/operations.js';

export const SPENDING_QUESTION: OperationOf<'run_query'> = {
  operation: 'run_query',
  query: { metric: 'total', subject: 'expense' },
};

/** Defaults to 6 in the main currency, for coffee. */
export function buildExpense(
  fields: Partial<OperationOf<'create_transaction'>> = {},
): OperationOf<'create_transaction'> {
  return {
    operation: 'create_transaction',
    type: 'expense',
    amount: '6',
    category: 'coffee',
    ...fields,
  };
}

export function buildRun(distanceKm: number): OperationOf<'create_entry'> {
  return {
    operation: 'create_entry',
    kind: 'activity',
    title: 'Run',
    activityKey: 'run',
    quantity: distanceKm,
    unit: 'km',
  };
}

/** Defaults to a coffee with Sam. */
export function buildMeeting(
  fields: Partial<OperationOf<'create_entry'>> = {},
): OperationOf<'create_entry'> {
  return { operation: 'create_entry', kind: 'social', title: 'Coffee', people: ['Sam'], ...fields };
}
