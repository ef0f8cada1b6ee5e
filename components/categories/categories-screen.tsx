import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FormScreen } from '@/components/ui/form-screen';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { getDividerInset, ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useCategories } from '@/hooks/use-categories';
import { searchCategories, type CategoryFamily } from '@/lib/categories/search-categories';
import type { CategoryType } from '@/lib/database/enums';

import { CategoryTypeControl } from './category-type-control';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('categories');
  const navigation = useNavigation();
  const [type, setType] = useState<CategoryType>('expense');
  const families = searchCategories(useCategories(), type, '');
  const customFamilies = families.filter(({ parent }) => !parent.isBuiltIn);
  const builtInFamilies = families.filter(({ parent }) => parent.isBuiltIn);

  function renderFamily(family: CategoryFamily): ReactElement {
    return <FamilyRow key={family.parent.id} {...family} />;
  }

  return (
    <FormScreen
      title={t('list.title')}
      gap={0}
      footer={
        <Button
          icon="add"
          label={t('list.add')}
          onPress={() => navigation.navigate('CategoryForm', { type })}
        />
      }
    >
      <CategoryTypeControl value={type} onChange={setType} />
      <SectionHeader title={t('list.custom')} />
      {customFamilies.length > 0 ? (
        <ListGroup>{customFamilies.map(renderFamily)}</ListGroup>
      ) : (
        <Card>
          <Text tone="secondary">{t('list.noCustom')}</Text>
        </Card>
      )}
      <SectionHeader title={t('list.builtIn')} />
      <ListGroup>{builtInFamilies.map(renderFamily)}</ListGroup>
    </FormScreen>
  );
}

/** Built-in subcategories are plain text, and the user's own are chips that open their form. */
function FamilyRow({ parent, subcategories }: CategoryFamily): ReactElement {
  const { t } = useTranslation('categories');
  const navigation = useNavigation();
  const builtInNames = subcategories.filter(({ isBuiltIn }) => isBuiltIn).map(({ name }) => name);
  const customSubcategories = subcategories.filter(({ isBuiltIn }) => !isBuiltIn);
  const openForm = (categoryId: string): void =>
    navigation.navigate('CategoryForm', { categoryId });

  return (
    <View>
      <View style={styles.parent}>
        <ListRow
          title={parent.name}
          subtitle={builtInNames.join(', ')}
          leading={<IconTile icon={parent.icon} hue={parent.hue} />}
          chevron={!parent.isBuiltIn}
          onPress={parent.isBuiltIn ? undefined : () => openForm(parent.id)}
          style={styles.parentRow}
        />
        <IconButton
          icon="add"
          tone="accent"
          label={t('list.addSubcategoryTo', { name: parent.name })}
          onPress={() => navigation.navigate('CategoryForm', { parentId: parent.id })}
        />
      </View>
      {customSubcategories.length > 0 && (
        <View style={styles.subcategories}>
          <ChipRow wrap>
            {customSubcategories.map(({ id, name, icon, hue }) => (
              <Chip
                key={id}
                label={name}
                icon={icon}
                hue={hue}
                trailingIcon="chevron-right"
                onPress={() => openForm(id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  parent: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  parentRow: { flex: 1, paddingRight: spacing.xxs },
  subcategories: {
    paddingLeft: getDividerInset(sizes.tile),
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
});
