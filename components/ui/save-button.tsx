import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from './button';

interface SaveButtonProps<Values extends FieldValues, Fields> {
  form: UseFormReturn<Values, unknown, Fields>;
  /** Receives the validated fields, and closes the form when it succeeds. */
  saving: UseMutationResult<unknown, Error, Fields>;
}

/** Stays busy while the form closes, so that a second tap saves nothing. */
export function SaveButton<Values extends FieldValues, Fields>({
  form,
  saving,
}: SaveButtonProps<Values, Fields>): ReactElement {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });

  return (
    <Button
      label={t('actions.save')}
      loading={isSubmitting || saving.isPending || saving.isSuccess}
      onPress={form.handleSubmit((fields) => saving.mutate(fields))}
    />
  );
}
