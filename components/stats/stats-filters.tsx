import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryPicker } from '@/components/categories/category-picker';
import { Chip } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import { useCategories } from '@/hooks/use-categories';
import { CATEGORY_TYPES } from '@/lib/database/enums';
import type { StatsQuery } from '@/lib/stats/stats';

export type StatsFilter = Pick<StatsQuery, 'type' | 'categoryId'>;

interface StatsFiltersProps {
  filter: StatsFilter;
  onChange: (filter: StatsFilter) => void;
}

export function StatsFilters({ filter, onChange }: StatsFiltersProps): ReactElement {
  const { t } = useTranslation('stats');
  const catalog = useCategories();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { type, categoryId } = filter;
  const categoryName = categoryId === null ? t('filter.all') : catalog.getCategory(categoryId).name;

  return (
    <View style={styles.row}>
      <View style={styles.types}>
        <SegmentedControl
          label={t('filter.type')}
          options={CATEGORY_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
          value={type}
          onChange={(nextType) => onChange({ type: nextType, categoryId: null })}
        />
      </View>
      <View style={styles.category}>
        <Chip
          icon="filter-list"
          label={categoryName}
          accessibilityLabel={`${t('filter.title')}, ${categoryName}`}
          selected={categoryId !== null}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <CategoryPicker
        visible={isPickerOpen}
        title={t('filter.title')}
        type={type}
        value={categoryId}
        emptyOption={{
          label: t('filter.allCategories'),
          onSelect: () => onChange({ type, categoryId: null }),
        }}
        onChange={(nextId) => onChange({ type, categoryId: nextId })}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  types: { flex: 1 },
  category: { maxWidth: '42%' },
});
