import type { IconName } from '@/constants/icons';
import type { Hue } from '@/constants/theme';
import type { AccountKind } from '@/lib/database/enums';

interface Appearance {
  icon: IconName;
  hue: Hue;
}

export const ACCOUNT_KIND_APPEARANCE: Record<AccountKind, Appearance> = {
  bank: { icon: 'account-balance', hue: 'blue' },
  card: { icon: 'credit-card', hue: 'indigo' },
  cash: { icon: 'wallet', hue: 'teal' },
};

export const TRANSFER_APPEARANCE: Appearance = { icon: 'swap-horiz', hue: 'blue' };
