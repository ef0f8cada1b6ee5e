import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { DeleteRecordButton } from '@/components/ui/delete-record-button';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { SaveButton } from '@/components/ui/save-button';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import type { CategoryCatalog } from '@/lib/categories/category-catalog';
import type { Goal } from '@/lib/database/schema';
import {
  convertToGoalValues,
  createGoalSchema,
  MAX_GOAL_TITLE_LENGTH,
  type GoalFields,
  type GoalFormValues,
} from '@/lib/goals/goal-form';
import { describeGoalSubject } from '@/lib/goals/goal-subjects';
import {
  BLANK_TEMPLATE,
  GOAL_TEMPLATES,
  TEMPLATE_KEYS,
  type TemplateKey,
} from '@/lib/goals/goal-templates';

import { SubjectFields } from './subject-fields';
import { TargetFields } from './target-fields';

interface GoalFormProps {
  /** Null for a new goal. */
  original: Goal | null;
  templateKey?: TemplateKey;
  catalog: CategoryCatalog;
}

export function GoalForm({ original, templateKey, catalog }: GoalFormProps): ReactElement {
  const { t } = useTranslation('goals');
  const { mainCurrency } = useSettings();
  const context = { locale: useLocale(), currency: original?.currency ?? mainCurrency };

  function getTemplateValues(key: TemplateKey | undefined): GoalFormValues {
    const template = key
      ? { ...GOAL_TEMPLATES[key], title: t(`templates.${key}.title`) }
      : { ...BLANK_TEMPLATE, title: '' };
    return convertToGoalValues(template, catalog, context);
  }

  const form = useForm<GoalFormValues, unknown, GoalFields>({
    resolver: zodResolver(createGoalSchema(context)),
    defaultValues: original
      ? convertToGoalValues(original, catalog, context)
      : getTemplateValues(templateKey),
  });
  const { formState } = form;
  const { discardSheet, closeScreen } = useDiscardGuard(formState.isDirty);
  const saving = useRecordWrite<GoalFields>({
    write: (writer, fields) =>
      original
        ? writer.update('goals', original.id, fields)
        : writer.insert('goals', { ...fields, createdAt: new Date().toISOString() }),
    successMessage: t('form.saved'),
    onSuccess: closeScreen,
  });

  return (
    <FormScreen
      title={t(original ? 'detail.edit' : 'newGoal')}
      dismiss="close"
      footer={<SaveButton form={form} saving={saving} />}
    >
      {!original && (
        <ChipRow>
          {TEMPLATE_KEYS.map((key) => (
            <Chip
              key={key}
              {...describeGoalSubject(GOAL_TEMPLATES[key], catalog)}
              label={t(`templates.${key}.title`)}
              onPress={() => form.reset(getTemplateValues(key))}
            />
          ))}
        </ChipRow>
      )}
      <FormTextField
        control={form.control}
        name="title"
        label={t('form.name')}
        placeholder={t('form.placeholder')}
        maxLength={MAX_GOAL_TITLE_LENGTH}
      />
      <FormProvider {...form}>
        <SubjectFields />
        <TargetFields currency={context.currency} />
      </FormProvider>
      {original && (
        <DeleteRecordButton
          table="goals"
          id={original.id}
          label={t('form.delete')}
          message={t('form.deleted')}
          onDeleted={closeScreen}
        />
      )}
      {discardSheet}
    </FormScreen>
  );
}
