import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { Field } from '@/components/ui/field';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useUndoableDelete } from '@/components/ui/use-undoable-delete';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useRouteParams } from '@/hooks/use-route-params';
import {
  createHabitSchema,
  listHabitSuggestions,
  MAX_HABIT_TITLE_LENGTH,
  WEEKDAYS,
  type HabitFields,
} from '@/lib/reminders/habit-reminders';

import { useReminderSwitches } from './use-reminder-switches';
import { WeekdayField } from './weekday-field';

const NEW_HABIT: HabitFields = { title: '', time: '20:00', weekdays: WEEKDAYS, active: true };

export function HabitFormScreen(): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const habit = useRouteParams<'HabitForm'>()?.habit;
  const { setKindEnabled } = useReminderSwitches();
  const { data: suggestions = [] } = useLocalQuery(['habitSuggestions'], listHabitSuggestions);
  const { control, formState, handleSubmit, setValue } = useForm<HabitFields>({
    resolver: zodResolver(createHabitSchema()),
    defaultValues: habit ?? NEW_HABIT,
  });
  const { discardSheet, closeScreen } = useDiscardGuard(formState.isDirty);
  const deleteRecord = useUndoableDelete({ message: t('habits.deleted'), onDeleted: closeScreen });
  const saving = useRecordWrite<HabitFields>({
    write: (writer, fields) =>
      habit
        ? writer.update('habitReminders', habit.id, fields)
        : writer.insert('habitReminders', fields),
    successMessage: t('form.saved'),
    onSuccess() {
      // Adding a reminder is a request to receive it.
      if (!habit) {
        void setKindEnabled('habit', true);
      }
      closeScreen();
    },
  });

  return (
    <FormScreen
      title={t(habit ? 'form.editTitle' : 'form.newTitle')}
      dismiss="close"
      footer={
        <Button
          label={t('common:actions.save')}
          loading={formState.isSubmitting || saving.isPending || saving.isSuccess}
          onPress={handleSubmit((fields) => saving.mutate(fields))}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('form.name')}
        placeholder={t('form.placeholder')}
        maxLength={MAX_HABIT_TITLE_LENGTH}
      />
      {!habit && suggestions.length > 0 && (
        <Field label={t('form.suggestions')}>
          <ChipRow>
            {suggestions.map((title) => (
              <Chip
                key={title}
                icon="psychology"
                hue="purple"
                label={title}
                onPress={() =>
                  setValue('title', title, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <Controller
        control={control}
        name="time"
        render={({ field }) => (
          <DateField
            mode="time"
            label={t('form.time')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <WeekdayField
            label={t('form.weekdays')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {habit && (
        <>
          <ListGroup>
            <Controller
              control={control}
              name="active"
              render={({ field }) => (
                <SwitchRow title={t('form.active')} value={field.value} onChange={field.onChange} />
              )}
            />
          </ListGroup>
          <Button
            variant="destructiveText"
            size="medium"
            label={t('form.delete')}
            onPress={() => deleteRecord('habitReminders', habit.id)}
          />
        </>
      )}
      {discardSheet}
    </FormScreen>
  );
}
