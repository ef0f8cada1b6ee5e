import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getVerticalHitSlop, Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Category } from '@/lib/categories/category-catalog';

import { COLUMN_COUNT } from './category-tile';

interface SubcategoryStripProps {
  parent: Category;
  subcategories: readonly Category[];
  /** The grid column of `parent`, which the strip points at. */
  columnIndex: number;
  value: string | null;
  onChange: (categoryId: string) => void;
  onCreate: () => void;
}

const POINTER_SIZE = 7;

/** Pressing the selected subcategory goes back to its parent. */
export function SubcategoryStrip({
  parent,
  subcategories,
  columnIndex,
  value,
  onChange,
  onCreate,
}: SubcategoryStripProps): ReactElement {
  const { t } = useTranslation('categories');
  const styles = useStyles();
  const { icon: color, tile: backgroundColor } = useTheme().hues[parent.hue];
  const scrollView = useRef<ScrollView>(null);
  const visibleWidth = useWindowDimensions().width - 2 * spacing.gutter - sizes.row;

  function renderSubcategory({ id, name }: Category): ReactElement {
    const isSelected = id === value;
    return (
      <Touchable
        key={id}
        label={name}
        aria-selected={isSelected}
        onPress={() => onChange(isSelected ? parent.id : id)}
        onLayout={({ nativeEvent }) => {
          if (isSelected) {
            const { x, width } = nativeEvent.layout;
            scrollView.current?.scrollTo({ x: Math.max(0, x + width - visibleWidth) });
          }
        }}
        hitSlop={getVerticalHitSlop(sizes.chip)}
        style={[styles.option, isSelected && styles.selected]}
      >
        {isSelected && <Icon name="check" size={16} color={color} />}
        <Text variant="small" weight={isSelected ? 'semibold' : 'medium'} color={color}>
          {name}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.strip, { backgroundColor }]}>
      <View style={styles.pointerTrack}>
        <View
          style={[
            styles.pointer,
            {
              left: `${((columnIndex + 0.5) * 100) / COLUMN_COUNT}%`,
              borderBottomColor: backgroundColor,
            },
          ]}
        />
      </View>
      {subcategories.length > 0 && (
        <ScrollView
          ref={scrollView}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.options}
        >
          {subcategories.map(renderSubcategory)}
        </ScrollView>
      )}
      <Touchable
        label={t('list.addSubcategoryTo', { name: parent.name })}
        onPress={onCreate}
        style={[styles.option, styles.add]}
      >
        <Icon name="add" size={20} color={color} />
        {subcategories.length === 0 && (
          <Text variant="small" weight="medium" color={color}>
            {t('list.addSubcategory')}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', justifyContent: 'center', borderRadius: radii.control },
  pointerTrack: { position: 'absolute', top: -POINTER_SIZE, left: -spacing.md, right: -spacing.md },
  pointer: {
    width: 0,
    marginLeft: -POINTER_SIZE,
    borderLeftWidth: POINTER_SIZE,
    borderRightWidth: POINTER_SIZE,
    borderBottomWidth: POINTER_SIZE,
    borderLeftColor: colors.transparent,
    borderRightColor: colors.transparent,
  },
  options: { padding: spacing.xxs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control - spacing.xxs,
  },
  selected: { backgroundColor: colors.card },
  add: { minHeight: sizes.touchTarget },
}));
