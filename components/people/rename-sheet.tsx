import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { SaveButton } from '@/components/ui/save-button';
import { useRecordWrite } from '@/components/ui/use-record-write';
import type { Person } from '@/lib/database/schema';
import { MAX_NAME_LENGTH } from '@/lib/entries/entry-form';
import { normalizeText } from '@/lib/text/normalize-text';

interface RenameSheetProps {
  person: Person;
  otherPeople: readonly Person[];
  onClose: () => void;
}

export function RenameSheet({ person, otherPeople, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation('people');
  const takenNames = otherPeople.map(({ name }) => normalizeText(name));
  const nameSchema = z
    .string()
    .trim()
    .min(1, t('rename.required'))
    .refine((name) => !takenNames.includes(normalizeText(name)), t('rename.taken'));
  const form = useForm({
    defaultValues: { name: person.name },
    resolver: zodResolver(z.object({ name: nameSchema })),
  });
  const { control } = form;
  const renaming = useRecordWrite({
    write: (writer, fields: { name: string }) => writer.update('people', person.id, fields),
    successMessage: t('rename.done'),
    onSuccess: onClose,
  });

  return (
    <BottomSheet
      visible
      title={t('rename.action')}
      onClose={onClose}
      footer={<SaveButton form={form} saving={renaming} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('rename.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus
      />
    </BottomSheet>
  );
}
