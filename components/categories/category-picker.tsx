import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconTile } from '@/components/ui/icon-tile';
import { getDividerInset, ListGroup } from '@/components/ui/list-group';
import { RadioRow } from '@/components/ui/radio-row';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useCategories } from '@/hooks/use-categories';
import { searchCategories, type CategoryFamily } from '@/lib/categories/search-categories';
import type { CategoryType } from '@/lib/database/enums';

export interface CategoryChoiceProps {
  type: CategoryType;
  value: string | null | undefined;
  onChange: (categoryId: string) => void;
  /** Leaves out a category with its subcategories. */
  excludedId?: string;
  /** Adds a first row, such as "All categories", which is checked while there is no `value`. */
  emptyOption?: { label: string; onSelect: () => void };
}

interface CategoryPickerProps extends CategoryChoiceProps {
  visible: boolean;
  title: string;
  /** Also called before `onChange`. */
  onClose: () => void;
  /** Adds a "New category" button. */
  onCreate?: () => void;
}

export function CategoryPicker({
  visible,
  title,
  type,
  value,
  excludedId,
  emptyOption,
  onChange,
  onClose,
  onCreate,
}: CategoryPickerProps): ReactElement | null {
  const { t } = useTranslation('categories');
  const catalog = useCategories();
  const [query, setQuery] = useState('');

  if (!visible) {
    return null;
  }
  const families = searchCategories(catalog, type, query).filter(
    ({ parent }) => parent.id !== excludedId,
  );

  function closePicker(onClosed?: () => void): void {
    setQuery('');
    onClose();
    onClosed?.();
  }

  function renderFamily({ parent, subcategories }: CategoryFamily): ReactElement {
    const listedSubcategories = subcategories.filter(({ id }) => id !== excludedId);
    return (
      <View key={parent.id}>
        <RadioRow
          title={parent.name}
          leading={<IconTile icon={parent.icon} hue={parent.hue} size={sizes.smallTile} />}
          checked={parent.id === value}
          onPress={() => closePicker(() => onChange(parent.id))}
        />
        {listedSubcategories.length > 0 && (
          <View style={styles.subcategories}>
            <ChipRow wrap>
              {listedSubcategories.map(({ id, name, icon, hue }) => (
                <Chip
                  key={id}
                  label={name}
                  icon={icon}
                  hue={hue}
                  selected={id === value}
                  onPress={() => closePicker(() => onChange(id))}
                />
              ))}
            </ChipRow>
          </View>
        )}
      </View>
    );
  }

  return (
    <BottomSheet
      visible
      fullHeight
      title={title}
      onClose={() => closePicker()}
      footer={
        onCreate && (
          <Button
            variant="tonal"
            icon="add"
            label={t('list.add')}
            onPress={() => closePicker(onCreate)}
          />
        )
      }
    >
      <SearchField placeholder={t('picker.search')} value={query} onChangeText={setQuery} />
      <ScrollView keyboardShouldPersistTaps="handled">
        {families.length === 0 ? (
          <Text tone="secondary" align="center" style={styles.noMatch}>
            {t('picker.noMatch', { query })}
          </Text>
        ) : (
          <ListGroup dividerInset={getDividerInset(sizes.smallTile)}>
            {emptyOption && query === '' && (
              <RadioRow
                title={emptyOption.label}
                leading={<IconTile icon="apps" hue="blue" size={sizes.smallTile} />}
                checked={!value}
                onPress={() => closePicker(emptyOption.onSelect)}
              />
            )}
            {families.map(renderFamily)}
          </ListGroup>
        )}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  subcategories: {
    paddingLeft: getDividerInset(sizes.smallTile),
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
  noMatch: { padding: spacing.xxl },
});
