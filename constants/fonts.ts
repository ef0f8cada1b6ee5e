/** The argument for expo-font's `useFonts`. Each key is a value of `fontFamilies` in the theme. */
export const FONT_ASSETS = {
  'Inter-Regular': require('@/assets/fonts/inter-regular.ttf'),
  'Inter-Medium': require('@/assets/fonts/inter-medium.ttf'),
  'Inter-SemiBold': require('@/assets/fonts/inter-semibold.ttf'),
  'Inter-Bold': require('@/assets/fonts/inter-bold.ttf'),
};
