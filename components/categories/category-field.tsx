import { useState, type ReactElement } from 'react';

import type { FieldProps } from '@/components/ui/field';
import { IconTile } from '@/components/ui/icon-tile';
import { SelectField } from '@/components/ui/select-field';
import { sizes } from '@/constants/theme';
import { useCategories } from '@/hooks/use-categories';

import { CategoryPicker, type CategoryChoiceProps } from './category-picker';

export function CategoryField({
  label,
  error,
  hint,
  ...choiceProps
}: CategoryChoiceProps & FieldProps): ReactElement {
  const catalog = useCategories();
  const [isOpen, setIsOpen] = useState(false);
  const category = choiceProps.value ? catalog.getCategory(choiceProps.value) : undefined;

  return (
    <>
      <SelectField
        label={label}
        error={error}
        hint={hint}
        value={category?.name ?? choiceProps.emptyOption?.label}
        leading={
          category && <IconTile icon={category.icon} hue={category.hue} size={sizes.smallTile} />
        }
        onPress={() => setIsOpen(true)}
      />
      <CategoryPicker
        {...choiceProps}
        visible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
