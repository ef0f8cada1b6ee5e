import type { Database } from '@/lib/database/local-database';
import { defineLocalValue } from '@/lib/database/local-values';

export const cursorValue = defineLocalValue('sync.cursor', 0);

/** The server's epoch that the cursor belongs to. It changes when the server restores a backup. */
export const epochValue = defineLocalValue<string | undefined>('sync.epoch', undefined);

/** Makes the next pull download every row again. */
export function resetCursor(transaction: Database): Promise<void> {
  return cursorValue.write(transaction, 0);
}
