import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { DeleteRecordButton } from '@/components/ui/delete-record-button';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { Field } from '@/components/ui/field';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListGroup } from '@/components/ui/list-group';
import { SaveButton } from '@/components/ui/save-button';
import { SwitchRow } from '@/components/ui/switch-row';
import { useRecordWrite } from '@/components/ui/use-record-write';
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
  const { t } = useTranslation('reminders');
  const habit = useRouteParams<'HabitForm'>()?.habit;
  const { setKindEnabled } = useReminderSwitches();
  const { data: suggestions = [] } = useLocalQuery(['habitSuggestions'], listHabitSuggestions);
  const form = useForm<HabitFields>({
    resolver: zodResolver(createHabitSchema()),
    defaultValues: habit ?? NEW_HABIT,
  });
  const { control, formState, setValue } = form;
  const { discardSheet, closeScreen } = useDiscardGuard(formState.isDirty);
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
      footer={<SaveButton form={form} saving={saving} />}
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
          <DeleteRecordButton
            table="habitReminders"
            id={habit.id}
            label={t('form.delete')}
            message={t('habits.deleted')}
            onDeleted={closeScreen}
          />
        </>
      )}
      {discardSheet}
    </FormScreen>
  );
}
