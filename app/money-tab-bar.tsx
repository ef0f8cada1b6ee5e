import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { selectTab } from './select-tab';

export function MoneyTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {state.routes.map((route, index) => {
        const label = descriptors[route.key]?.options.title ?? route.name;
        const isFocused = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isFocused}
            onPress={() => selectTab(navigation, route)}
            style={styles.tab}
          >
            <Text
              weight={isFocused ? 'semibold' : 'medium'}
              tone={isFocused ? 'accent' : 'secondary'}
            >
              {label}
            </Text>
            {isFocused && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  tab: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accent,
  },
}));
