import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { SaveButton } from '@/components/ui/save-button';
import { Sheet } from '@/components/ui/sheet';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useUndoableDelete } from '@/components/ui/use-undoable-delete';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocateEntryPlace } from '@/hooks/use-locate-entry-place';
import { ENTRY_KINDS } from '@/lib/database/enums';
import { ENTRY_KIND_APPEARANCES } from '@/lib/entries/entry-appearance';
import { createEntry, updateEntry, type EntryFormContext } from '@/lib/entries/entry-editing';
import { createEntryFormSchema, type EntryFormValues } from '@/lib/entries/entry-form';

import { PeopleField, PlaceField } from './company-fields';
import { MeasureFields } from './measure-fields';

interface EntryFormProps {
  /** Undefined for a new entry. */
  entryId: string | undefined;
  /** Read once, when the form opens. */
  defaultValues: EntryFormValues;
  context: EntryFormContext;
}

export function EntryForm({ entryId, defaultValues, context }: EntryFormProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { t: tCommon } = useTranslation();
  const today = useToday();
  const [initialValues] = useState(defaultValues);
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createEntryFormSchema(t, context.locale)),
  });
  const { control, formState } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: date } = useController({ control, name: 'date' });
  const { field: time } = useController({ control, name: 'time' });
  const { discardSheet, closeScreen } = useDiscardGuard(formState.isDirty);
  const locateEntryPlace = useLocateEntryPlace();

  const deleteRecord = useUndoableDelete({ message: t('deleted'), onDeleted: closeScreen });
  const saving = useRecordWrite({
    async write(writer, values: EntryFormValues) {
      return entryId
        ? updateEntry(writer, { id: entryId, initialValues }, values, context)
        : createEntry(writer, values, context);
    },
    successMessage: t('form.saved'),
    onSuccess(createdEntry) {
      if (createdEntry) {
        locateEntryPlace(createdEntry);
      }
      closeScreen();
    },
  });

  return (
    <Sheet
      title={entryId ? t('form.editTitle') : t('form.addTitle')}
      action={
        entryId ? (
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={tCommon('actions.delete')}
            onPress={() => deleteRecord('entries', entryId)}
          />
        ) : undefined
      }
      footer={<SaveButton form={form} saving={saving} />}
    >
      <ChipRow wrap>
        {ENTRY_KINDS.map((value) => (
          <Chip
            key={value}
            label={tCommon(`entryKinds.${value}`)}
            {...ENTRY_KIND_APPEARANCES[value]}
            selected={kind.value === value}
            onPress={() => kind.onChange(value)}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t(`form.examples.${kind.value}`)}
        multiline={kind.value === 'note'}
      />
      <MeasureFields control={control} />
      <View style={styles.row}>
        <View style={styles.date}>
          <DateField
            label={t('form.date')}
            value={date.value}
            maximumDate={today}
            onChange={date.onChange}
          />
        </View>
        <View style={styles.time}>
          <DateField
            mode="time"
            label={t('form.time')}
            value={time.value}
            onChange={time.onChange}
          />
        </View>
      </View>
      <PeopleField control={control} />
      <PlaceField control={control} />
      {discardSheet}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 1, minWidth: 186 },
  time: { flexGrow: 1, minWidth: 130 },
});
