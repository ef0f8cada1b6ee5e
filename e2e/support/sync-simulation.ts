import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import type { RowFields, SyncedTableName } from '@/lib/database/synced-tables';
import type { DeletedRow } from '@/lib/sync/record-writer';
import { addEntry, addTransaction } from '@/test/test-store';

import type { NetworkFault, SyncDevice } from './sync-device';

export interface Step {
  action: keyof typeof ACTIONS;
  deviceIndex: number;
  /** Selects rows and values. */
  choice: number;
  fault: NetworkFault;
}

/** What the users wrote, kept apart from the code under test. */
export class ExpectedRecords {
  readonly fieldsById = new Map<string, RowFields>();
  /** The deletes that were not undone. */
  readonly deletes: (DeletedRow & { device: SyncDevice })[] = [];
  /** The ids of rows that Undo restored under a new id. */
  readonly retiredIds = new Set<string>();

  listLiveRows() {
    return [...this.fieldsById]
      .filter(([id]) => !this.retiredIds.has(id) && this.deletes.every((row) => row.id !== id))
      .map(([id, fields]) => ({ ...fields, id }));
  }
}

interface StepContext extends Step {
  device: SyncDevice;
  accountId: string;
  expected: ExpectedRecords;
}

/** Selects by name or time, since ids are random and a seed must repeat its run. */
async function pickId({ device, choice }: StepContext, table: SyncedTableName, offset = 0) {
  const rows = await device.listRows(table);
  const ids = rows
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)))
    .map(({ id }) => id);
  return ids[(choice + offset) % ids.length];
}

function getSortKey({ name, createdAt, occurredAt }: RowFields) {
  return String(name ?? createdAt ?? occurredAt);
}

function getInstant({ expected }: StepContext) {
  return new Date(Date.UTC(2026, 11, 16, 12, 0, expected.fieldsById.size)).toISOString();
}

/** The server rejects one name in four, as blank. */
function getName({ choice }: StepContext) {
  return choice % 4 === 0 ? ' '.repeat(choice + 1) : `Name ${choice}`;
}

async function replaceRow(context: StepContext, table: 'categories' | 'people') {
  const [id, replacementId] = [await pickId(context, table), await pickId(context, table, 1)];
  if (id && replacementId && id !== replacementId) {
    await context.device.store.write((writer) => writer.replace(table, id, replacementId));
  }
}

async function deleteRow(context: StepContext, table: 'transactions' | 'entries') {
  const { device, expected } = context;
  const id = await pickId(context, table);
  if (id) {
    const deletedRow = await device.store.write((writer) => writer.delete(table, id));
    expected.deletes.push({ ...deletedRow, device });
  }
}

/** Fixes each rejected record by clearing its references, and discards rejected names and merges. */
export async function resolveRejections(device: SyncDevice) {
  for (const { table, rowId } of await device.listRejections()) {
    const isStored = (await device.listRows(table)).some(({ id }) => id === rowId);
    if (isStored && (table === 'transactions' || table === 'entries')) {
      const edits =
        table === 'entries' ? { personIds: [] } : { categoryId: BUILT_IN_CATEGORY_IDS.groceries };
      await device.store.write((writer) => writer.update(table, rowId, edits));
    }
  }
  await device.discardRejections('categories', 'people');
}

export const ACTIONS = {
  async addTransaction(context: StepContext) {
    const { device, accountId, expected } = context;
    const categoryId = (await pickId(context, 'categories')) ?? BUILT_IN_CATEGORY_IDS.groceries;
    const fields = { accountId, createdAt: getInstant(context) };
    expected.fieldsById.set(await addTransaction(device.store, { ...fields, categoryId }), fields);
  },

  async addEntry(context: StepContext) {
    const personId = await pickId(context, 'people');
    const fields = { occurredAt: getInstant(context) };
    const id = await addEntry(context.device.store, {
      ...fields,
      personIds: personId ? [personId] : [],
    });
    context.expected.fieldsById.set(id, fields);
  },

  addCategory: (context: StepContext) =>
    context.device.store.write((writer) =>
      writer.insert('categories', { name: getName(context), type: 'expense' }),
    ),

  addPerson: (context: StepContext) =>
    context.device.store.write((writer) => writer.insert('people', { name: getName(context) })),

  /** Each device has a field of its own here, so its last value must survive. */
  async editOwnField(context: StepContext) {
    const { device, deviceIndex, choice, expected } = context;
    const id = await pickId(context, 'transactions');
    const edits = [
      { note: `Note ${choice}` },
      { date: `2026-11-${10 + (choice % 20)}` },
      { amountMinor: choice + 1, accountAmountMinor: choice + 1 },
    ][deviceIndex]!;
    if (id) {
      await device.store.write((writer) => writer.update('transactions', id, edits));
      expected.fieldsById.set(id, { ...expected.fieldsById.get(id), ...edits });
    }
  },

  async editCategory(context: StepContext) {
    const id = await pickId(context, 'transactions');
    const categoryId = await pickId(context, 'categories', 1);
    if (id && categoryId) {
      await context.device.store.write((writer) =>
        writer.update('transactions', id, { categoryId }),
      );
    }
  },

  async renamePerson(context: StepContext) {
    const id = await pickId(context, 'people');
    if (id) {
      const name = getName(context);
      await context.device.store.write((writer) => writer.update('people', id, { name }));
    }
  },

  deleteTransaction: (context: StepContext) => deleteRow(context, 'transactions'),
  deleteEntry: (context: StepContext) => deleteRow(context, 'entries'),
  replaceCategory: (context: StepContext) => replaceRow(context, 'categories'),
  mergePeople: (context: StepContext) => replaceRow(context, 'people'),

  async undoDelete({ device, expected }: StepContext) {
    const deletedRow = expected.deletes.findLast((row) => row.device === device);
    if (!deletedRow) {
      return;
    }
    const idsBefore = (await device.listRows(deletedRow.table)).map(({ id }) => id);
    await device.store.write((writer) => writer.restore(deletedRow));
    const rows = await device.listRows(deletedRow.table);
    const restoredId = rows.find(({ id }) => !idsBefore.includes(id))!.id;
    expected.deletes.splice(expected.deletes.indexOf(deletedRow), 1);
    if (restoredId !== deletedRow.id) {
      const { categoryId: _categoryId, personIds: _personIds, ...fields } = deletedRow.fields;
      expected.retiredIds.add(deletedRow.id);
      expected.fieldsById.set(restoredId, fields);
    }
  },

  push: ({ device, fault }: StepContext) =>
    device.runWithFault(fault, () => device.store.flushChanges()),
  pull: ({ device, fault }: StepContext) =>
    device.runWithFault(fault, () => device.store.pullChanges()),
  sync: ({ device }: StepContext) => device.sync(),
  resolveRejections: ({ device }: StepContext) => resolveRejections(device),

  async restart({ device }: StepContext) {
    await device.stop();
    await device.start();
  },
};
