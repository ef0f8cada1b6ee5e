import type { Tone } from '@/components/ui/tone';
import type { Colors } from '@/constants/theme';
import type { BudgetLevel } from '@/lib/budget/budget-status';

export const LEVEL_COLORS: Record<
  BudgetLevel,
  { bar: keyof Colors; onBar: keyof Colors; text: Tone }
> = {
  normal: { bar: 'chart', onBar: 'onInverse', text: 'default' },
  warning: { bar: 'warning', onBar: 'onWarning', text: 'caution' },
  exceeded: { bar: 'danger', onBar: 'onInverse', text: 'danger' },
};
