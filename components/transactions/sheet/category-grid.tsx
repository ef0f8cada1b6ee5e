import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryPicker } from '@/components/categories/category-picker';
import { useCreateCategory } from '@/components/categories/use-create-category';
import { spacing } from '@/constants/theme';
import { useCategories } from '@/hooks/use-categories';
import { useIsCompact } from '@/hooks/use-is-compact';
import type { Category } from '@/lib/categories/category-catalog';
import { rankCategories } from '@/lib/categories/rank-categories';
import type { CategoryType } from '@/lib/database/enums';
import { playHaptic } from '@/lib/haptics';
import type { CategoryUsage } from '@/lib/transactions/transaction-queries';

import { CategoryTile, COLUMN_COUNT } from './category-tile';
import { SubcategoryStrip } from './subcategory-strip';

interface CategoryGridProps {
  type: CategoryType;
  usage: readonly CategoryUsage[];
  value: string | null;
  onChange: (categoryId: string) => void;
}

/** The last cell stays free for the More tile, and the one before it shows a rare `selected`. */
function arrangeRows(ranked: Category[], rowCount: number, selected?: Category): Category[][] {
  const mostUsed = ranked.slice(0, rowCount * COLUMN_COUNT - 1);
  const visible =
    !selected || mostUsed.includes(selected) ? mostUsed : [...mostUsed.slice(0, -1), selected];
  return Array.from({ length: rowCount }, (_, index) =>
    visible.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );
}

export function CategoryGrid({ type, usage, value, onChange }: CategoryGridProps): ReactElement {
  const { t } = useTranslation('transactions');
  const catalog = useCategories();
  const createCategory = useCreateCategory(type, onChange);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedParent = value === null ? undefined : catalog.getTopLevelCategory(value);
  const isCompact = useIsCompact();
  const rowCount = isCompact ? 1 : 2;
  const rows = arrangeRows(rankCategories(catalog, type, usage), rowCount, selectedParent);

  function selectCategory(categoryId: string): void {
    playHaptic('selection');
    onChange(categoryId);
  }

  return (
    <View style={[styles.grid, !isCompact && styles.regularGrid]}>
      {rows.map((row, rowIndex) => (
        <Fragment key={rowIndex}>
          <View style={styles.row}>
            {row.map((category) => (
              <CategoryTile
                key={category.id}
                appearance={category}
                isSelected={category === selectedParent}
                onPress={() => selectCategory(category.id)}
              />
            ))}
            {rowIndex === rowCount - 1 && (
              <CategoryTile
                appearance={{ name: t('sheet.moreCategories'), icon: 'apps', hue: 'slate' }}
                onPress={() => setIsPickerOpen(true)}
              />
            )}
          </View>
          {selectedParent && row.includes(selectedParent) && (
            <SubcategoryStrip
              key={selectedParent.id}
              parent={selectedParent}
              subcategories={catalog.listSubcategories(selectedParent.id)}
              columnIndex={row.indexOf(selectedParent)}
              value={value}
              onChange={selectCategory}
              onCreate={() => createCategory(selectedParent.id)}
            />
          )}
        </Fragment>
      ))}
      <CategoryPicker
        visible={isPickerOpen}
        title={t('sheet.category')}
        type={type}
        value={value}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
        onCreate={createCategory}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  regularGrid: { gap: spacing.md, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
