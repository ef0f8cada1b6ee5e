import type { Tone } from '@/components/ui/tone';
import type { Colors } from '@/constants/theme';
import type { BudgetLevel } from '@/lib/budget/budget-status';

export const LEVEL_COLORS: Record<BudgetLevel, { bar: keyof Colors; text: Tone }> = {
  normal: { bar: 'chart', text: 'default' },
  warning: { bar: 'warning', text: 'caution' },
  exceeded: { bar: 'danger', text: 'danger' },
};
