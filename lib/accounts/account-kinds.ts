import type { AccountKind } from '@/lib/database/enums';
import type { Appearance } from '@/lib/entries/entry-appearance';

export const ACCOUNT_KIND_APPEARANCE: Record<AccountKind, Appearance> = {
  bank: { icon: 'account-balance', hue: 'blue' },
  card: { icon: 'credit-card', hue: 'indigo' },
  cash: { icon: 'wallet', hue: 'teal' },
};

export const TRANSFER_APPEARANCE: Appearance = { icon: 'swap-horiz', hue: 'blue' };
