import { ENTRY_KIND_APPEARANCES, type Appearance } from '@/lib/entries/entry-appearance';
import type { RecordKind } from '@/lib/timeline/timeline-records';

export const RECORD_KIND_APPEARANCES: Record<RecordKind, Appearance> = {
  ...ENTRY_KIND_APPEARANCES,
  money: { icon: 'account-balance-wallet', hue: 'blue' },
};
