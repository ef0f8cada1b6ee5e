import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomPanel } from '@/components/ui/bottom-panel';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { SaveButton } from '@/components/ui/save-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useToast } from '@/components/ui/toast';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useRouteParams } from '@/hooks/use-route-params';
import { useUserData } from '@/hooks/use-user-data';
import { MEMORY_GROUPS } from '@/lib/database/enums';
import { translateError } from '@/lib/i18n/translate-error';
import { MAX_NOTE_LENGTH, saveMemoryNote, type MemoryNoteFields } from '@/lib/memory/memory-notes';

export function MemoryNoteSheet(): ReactElement {
  const { t } = useTranslation(['memory', 'common']);
  const navigation = useNavigation();
  const { note } = useRouteParams<'MemoryNote'>();
  const userData = useUserData();
  const showToast = useToast();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useForm<MemoryNoteFields>({
    defaultValues: { group: note?.group ?? 'habit', text: note?.text ?? '' },
    resolver: zodResolver(
      z.object({
        group: z.enum(MEMORY_GROUPS),
        text: z
          .string()
          .trim()
          .min(1, t('form.required'))
          .max(MAX_NOTE_LENGTH, t('form.tooLong', { maxLength: MAX_NOTE_LENGTH })),
      }),
    ),
  });
  const { control, formState, setError } = form;
  const { discardSheet, closeScreen } = useDiscardGuard(formState.isDirty);

  const saving = useMutation({
    mutationFn: (fields: MemoryNoteFields) => saveMemoryNote(userData, note?.id, fields),
    onSuccess() {
      showToast({ message: t('form.saved') });
      closeScreen();
    },
    onError: (error) => setError('text', { message: translateError(error) }),
  });
  const deletion = useRecordWrite({
    write: (writer, id: string) => writer.delete('memoryNotes', id),
    successMessage: t('delete.done'),
    onSuccess: closeScreen,
  });

  return (
    <BottomPanel
      title={note ? t('form.editTitle') : t('add')}
      action={
        note && (
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={t('common:actions.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      onClose={navigation.goBack}
      footer={<SaveButton form={form} saving={saving} />}
    >
      <Controller
        control={control}
        name="group"
        render={({ field }) => (
          <SegmentedControl
            label={t('form.group')}
            options={MEMORY_GROUPS.map((value) => ({ value, label: t(`groups.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('form.text')}
        placeholder={t('form.placeholder')}
        multiline
        autoFocus={!note}
      />
      {discardSheet}
      {note && (
        <ConfirmSheet
          visible={isConfirmingDelete}
          title={t('delete.title')}
          message={t('delete.message')}
          confirmLabel={t('delete.confirm')}
          destructive
          onConfirm={() => {
            setIsConfirmingDelete(false);
            deletion.mutate(note.id);
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </BottomPanel>
  );
}
