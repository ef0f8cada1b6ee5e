import type { ReactElement } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryField } from '@/components/categories/category-field';
import { Field } from '@/components/ui/field';
import { OptionField } from '@/components/ui/option-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { GOAL_METRICS, type GoalMetric } from '@/lib/database/enums';
import { isCategoryRequired, type GoalFormValues } from '@/lib/goals/goal-form';
import {
  describeSubject,
  isCategoryType,
  SUBJECTS_BY_METRIC,
  type GoalSubject,
} from '@/lib/goals/goal-subjects';

export function SubjectFields(): ReactElement {
  const { t } = useTranslation('goals');
  const { control, setValue } = useFormContext<GoalFormValues>();
  const [metric, subject] = useWatch({ control, name: ['metric', 'subject'] });
  // A goal made in the chat may count something that the form does not offer.
  const subjects = [...new Set([...SUBJECTS_BY_METRIC[metric], subject])];

  function changeSubject(nextSubject: GoalSubject): void {
    if (nextSubject !== subject) {
      setValue('subject', nextSubject, { shouldDirty: true });
      setValue('categoryId', null);
      setValue('direction', nextSubject === 'expense' ? 'at_most' : 'at_least');
    }
  }

  function changeMetric(nextMetric: GoalMetric): void {
    setValue('metric', nextMetric, { shouldDirty: true });
    if (!SUBJECTS_BY_METRIC[nextMetric].includes(subject)) {
      changeSubject(SUBJECTS_BY_METRIC[nextMetric][0]);
    }
  }

  return (
    <>
      <Field label={t('form.metric')}>
        <SegmentedControl
          label={t('form.metric')}
          options={GOAL_METRICS.map((value) => ({ value, label: t(`form.metrics.${value}`) }))}
          value={metric}
          onChange={changeMetric}
        />
      </Field>
      <OptionField
        label={t('form.subject')}
        options={subjects.map((value) => ({ value, ...describeSubject(value) }))}
        value={subject}
        onChange={changeSubject}
      />
      {isCategoryType(subject) && (
        <Controller
          control={control}
          name="categoryId"
          render={({ field, fieldState }) => (
            <CategoryField
              label={t('form.category')}
              type={subject}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              emptyOption={
                isCategoryRequired({ metric, subject })
                  ? undefined
                  : { label: t('form.allSpending'), onSelect: () => field.onChange(null) }
              }
            />
          )}
        />
      )}
    </>
  );
}
