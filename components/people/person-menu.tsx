import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { useRecordWrite } from '@/components/ui/use-record-write';
import type { Person } from '@/lib/database/schema';

import { RenameSheet } from './rename-sheet';

type MenuAction = 'rename' | 'merge' | 'remove';

interface PersonMenuProps {
  person: Person;
  otherPeople: readonly Person[];
}

export function PersonMenu({ person, otherPeople }: PersonMenuProps): ReactElement {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<MenuAction | 'menu' | null>(null);
  const [mergeTarget, setMergeTarget] = useState<Person>();
  const closeSheet = (): void => setOpenSheet(null);

  const merging = useRecordWrite({
    write: (writer, target: Person) => writer.replace('people', person.id, target.id),
    successMessage: t('merge.done'),
    onSuccess: () => navigation.goBack(),
  });
  const removal = useRecordWrite({
    write: (writer) => writer.delete('people', person.id),
    successMessage: t('remove.done'),
    onSuccess: () => navigation.goBack(),
  });

  const actions: SheetOption<MenuAction>[] = [
    { value: 'rename', label: t('rename.action'), icon: 'edit', hue: 'blue' },
    { value: 'merge', label: t('merge.action'), icon: 'merge-type', hue: 'purple' },
    { value: 'remove', label: t('remove.action'), icon: 'delete-outline', hue: 'danger' },
  ];

  return (
    <>
      <IconButton icon="more-vert" label={t('more')} onPress={() => setOpenSheet('menu')} />
      <OptionSheet
        visible={openSheet === 'menu'}
        variant="actions"
        title={person.name}
        options={actions.filter(({ value }) => value !== 'merge' || otherPeople.length > 0)}
        onSelect={setOpenSheet}
        onClose={closeSheet}
      />
      {openSheet === 'rename' && (
        <RenameSheet person={person} otherPeople={otherPeople} onClose={closeSheet} />
      )}
      <OptionSheet
        visible={openSheet === 'merge'}
        variant="actions"
        title={t('merge.action')}
        options={otherPeople.map(({ id, name }) => ({
          value: id,
          label: name,
          icon: 'person',
          hue: 'purple',
        }))}
        onSelect={(targetId) => setMergeTarget(otherPeople.find(({ id }) => id === targetId))}
        onClose={closeSheet}
      />
      {mergeTarget && (
        <ConfirmSheet
          visible
          title={t('merge.title', { name: person.name, target: mergeTarget.name })}
          message={t('merge.message', { target: mergeTarget.name })}
          confirmLabel={t('merge.confirm')}
          loading={merging.isPending}
          onConfirm={() => merging.mutate(mergeTarget)}
          onCancel={() => setMergeTarget(undefined)}
        />
      )}
      <ConfirmSheet
        destructive
        visible={openSheet === 'remove'}
        title={t('remove.title', { name: person.name })}
        message={t('remove.message')}
        confirmLabel={t('remove.action')}
        loading={removal.isPending}
        onConfirm={() => removal.mutate()}
        onCancel={closeSheet}
      />
    </>
  );
}
