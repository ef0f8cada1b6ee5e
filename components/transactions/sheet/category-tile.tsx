import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Category } from '@/lib/categories/category-catalog';

export const COLUMN_COUNT = 5;

/** A word of this length, such as "Entertainment", fills the tile at the regular size. */
const LONG_WORD = /\S{11}/;

interface CategoryTileProps {
  appearance: Pick<Category, 'name' | 'icon' | 'hue'>;
  /** Undefined for a tile that is an action. */
  isSelected?: boolean;
  onPress: () => void;
}

export function CategoryTile({
  appearance: { name, icon, hue },
  isSelected,
  onPress,
}: CategoryTileProps): ReactElement {
  const { colors, hues } = useTheme();
  const selectionColor = hues[hue].icon;

  return (
    <Touchable label={name} aria-selected={isSelected} onPress={onPress} style={styles.tile}>
      <View
        style={[styles.ring, { borderColor: isSelected ? selectionColor : colors.transparent }]}
      >
        <IconTile icon={icon} hue={hue} />
      </View>
      <Text
        variant="tab"
        align="center"
        color={isSelected ? selectionColor : colors.textSecondary}
        numberOfLines={name.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={[styles.name, LONG_WORD.test(name) && styles.longName]}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: `${100 / COLUMN_COUNT}%`, alignItems: 'center', gap: 2 },
  ring: { borderWidth: 2, borderRadius: radii.control },
  name: { alignSelf: 'stretch', paddingHorizontal: 2, letterSpacing: -0.2 },
  longName: { paddingHorizontal: 0, fontSize: 10, letterSpacing: -0.3 },
});
