import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import type { Category } from '@/lib/categories/category-catalog';
import { deleteCategory } from '@/lib/categories/category-form';

import { CategoryField } from './category-field';

interface DeleteCategoryButtonProps {
  category: Category;
  onDeleted: () => void;
}

export function DeleteCategoryButton({
  category: { id, name, type, parentId },
  onDeleted,
}: DeleteCategoryButtonProps): ReactElement {
  const { t } = useTranslation('categories');
  const [isOpen, setIsOpen] = useState(false);
  const [replacementId, setReplacementId] = useState(
    parentId ?? BUILT_IN_CATEGORY_IDS[`other_${type}`],
  );
  const deletion = useRecordWrite({
    write: (writer) => deleteCategory(writer, id, replacementId),
    successMessage: t('delete.done'),
    onSuccess: onDeleted,
  });

  function confirmDeletion(): void {
    setIsOpen(false);
    deletion.mutate();
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        tone="danger"
        label={t('delete.action')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('delete.title', { name })}
        onClose={() => setIsOpen(false)}
        footer={<Button variant="danger" label={t('delete.confirm')} onPress={confirmDeletion} />}
      >
        <Text tone="secondary">{t('delete.message')}</Text>
        <CategoryField
          label={t('delete.replacement')}
          type={type}
          excludedId={id}
          value={replacementId}
          onChange={setReplacementId}
        />
      </BottomSheet>
    </>
  );
}
