import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDiscardGuard } from '@/components/ui/discard-guard';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconTile } from '@/components/ui/icon-tile';
import { OptionField } from '@/components/ui/option-field';
import { SaveButton } from '@/components/ui/save-button';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useCategories } from '@/hooks/use-categories';
import type { Category } from '@/lib/categories/category-catalog';
import {
  createCategorySchema,
  MAX_CATEGORY_NAME_LENGTH,
  type CategoryFields,
} from '@/lib/categories/category-form';
import type { CategoryType } from '@/lib/database/enums';

import { AppearanceFields } from './appearance-fields';
import { CategoryTypeControl } from './category-type-control';
import { DeleteCategoryButton } from './delete-category-button';

interface CategoryFormProps {
  initialValues: CategoryFields;
  /** Absent for a new category. */
  edited?: Category;
}

const NO_PARENT = 'none';
const PREVIEW_SIZE = 64;

export function CategoryForm({ initialValues, edited }: CategoryFormProps): ReactElement {
  const { t } = useTranslation('categories');
  const catalog = useCategories();
  const form = useForm<CategoryFields, unknown, CategoryFields>({
    resolver: zodResolver(createCategorySchema(catalog, edited?.id)),
    defaultValues: initialValues,
  });
  const { control, formState } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { field: parentId } = useController({ control, name: 'parentId' });
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: hue } = useController({ control, name: 'hue' });
  const { discardSheet, closeScreen } = useDiscardGuard(formState.isDirty);
  const saving = useRecordWrite<CategoryFields>({
    write: (writer, fields) =>
      edited ? writer.update('categories', edited.id, fields) : writer.insert('categories', fields),
    successMessage: t('form.saved'),
    onSuccess: closeScreen,
  });
  const hasSubcategories = edited !== undefined && catalog.listSubcategories(edited.id).length > 0;
  const parentOptions = catalog
    .listTopLevelCategories(type.value)
    .filter(({ id }) => id !== edited?.id)
    .map((parent) => ({
      value: parent.id,
      label: parent.name,
      icon: parent.icon,
      hue: parent.hue,
    }));

  function changeType(nextType: CategoryType): void {
    type.onChange(nextType);
    parentId.onChange(null);
  }

  return (
    <FormScreen
      title={t(edited ? 'form.editTitle' : 'list.add')}
      dismiss="close"
      action={edited && <DeleteCategoryButton category={edited} onDeleted={closeScreen} />}
      footer={<SaveButton form={form} saving={saving} />}
    >
      <View style={styles.preview}>
        <IconTile icon={icon.value} hue={hue.value} size={PREVIEW_SIZE} />
      </View>
      {!edited && <CategoryTypeControl value={type.value} onChange={changeType} />}
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        maxLength={MAX_CATEGORY_NAME_LENGTH}
      />
      {!hasSubcategories && (
        <OptionField
          label={t('form.parent')}
          options={[
            { value: NO_PARENT, label: t('form.noParent'), icon: 'apps', hue: 'slate' },
            ...parentOptions,
          ]}
          value={parentId.value ?? NO_PARENT}
          onChange={(id) => parentId.onChange(id === NO_PARENT ? null : id)}
        />
      )}
      <AppearanceFields
        icon={icon.value}
        hue={hue.value}
        onIconChange={icon.onChange}
        onHueChange={hue.onChange}
      />
      {discardSheet}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});
