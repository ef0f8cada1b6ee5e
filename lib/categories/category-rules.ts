import { desc, eq } from 'drizzle-orm';

import { categoryRules } from '@/lib/database/schema';
import type { RecordWriter } from '@/lib/sync/record-writer';
import { normalizeMerchant } from '@/lib/text/normalize-text';

/** Records that the user filed `description` under `categoryId`. Imports apply repeated corrections. */
export async function teachCategoryRule(
  writer: RecordWriter,
  description: string,
  categoryId: string,
): Promise<void> {
  const pattern = normalizeMerchant(description);
  if (pattern === '') {
    return;
  }
  const [rule, ...duplicateRules] = await writer.transaction
    .select()
    .from(categoryRules)
    .where(eq(categoryRules.pattern, pattern))
    .orderBy(desc(categoryRules.hitCount));
  if (!rule) {
    await writer.insert('categoryRules', { pattern, categoryId, hitCount: 1 });
    return;
  }
  const hitCount = rule.categoryId === categoryId ? rule.hitCount + 1 : 1;
  await writer.update('categoryRules', rule.id, { categoryId, hitCount });
  // Two offline devices can each create a rule for one pattern.
  for (const { id } of duplicateRules) {
    await writer.delete('categoryRules', id);
  }
}
