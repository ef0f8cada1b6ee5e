import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField } from '@/components/ui/amount-field';
import { Field } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { GOAL_DIRECTIONS, GOAL_PERIODS } from '@/lib/database/enums';
import type { GoalFormValues } from '@/lib/goals/goal-form';

export function TargetFields({ currency }: { currency: string }): ReactElement {
  const { t } = useTranslation('goals');
  const { control } = useFormContext<GoalFormValues>();
  const metric = useWatch({ control, name: 'metric' });
  const { field: direction } = useController({ control, name: 'direction' });
  const { field: period } = useController({ control, name: 'period' });
  const targetProps = { control, name: 'target', label: t(`form.targets.${metric}`) } as const;

  return (
    <>
      <Field label={t('form.direction')}>
        <SegmentedControl
          label={t('form.direction')}
          options={GOAL_DIRECTIONS.map((value) => ({
            value,
            label: t(`form.directions.${value}`),
          }))}
          value={direction.value}
          onChange={direction.onChange}
        />
      </Field>
      {metric === 'amount' ? (
        <FormAmountField {...targetProps} currency={currency} />
      ) : (
        <FormTextField {...targetProps} inputMode={metric === 'count' ? 'numeric' : 'decimal'} />
      )}
      <Field label={t('form.period')}>
        <SegmentedControl
          label={t('form.period')}
          options={GOAL_PERIODS.map((value) => ({ value, label: t(`form.periods.${value}`) }))}
          value={period.value}
          onChange={period.onChange}
        />
      </Field>
    </>
  );
}
