import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

type TabRoute = BottomTabBarProps['state']['routes'][number];

/** Emits `tabPress` as the default tab bar does, which `useScrollToTop` listens for. */
export function selectTab(navigation: BottomTabBarProps['navigation'], route: TabRoute): void {
  const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
  if (!event.defaultPrevented) {
    navigation.navigate(route.name, route.params);
  }
}
