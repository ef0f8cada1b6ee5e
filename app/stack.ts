import {
  createStackNavigator,
  TransitionPresets,
  type StackNavigationOptions,
} from '@react-navigation/stack';

import type { RootStackParamList } from './routes';

export const Stack = createStackNavigator<RootStackParamList>();

type RootStack = typeof Stack;

// Gives `useNavigation()` the route types everywhere, without an import from this directory.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

/** A full-screen modal. Its screen uses `<Header dismiss="close">`. */
export const MODAL_OPTIONS: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  presentation: 'modal',
};

/** A sheet over the dimmed previous screen. Its screen's root is `<Sheet>` or `<BottomPanel>`. */
export const SHEET_OPTIONS: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  presentation: 'transparentModal',
  cardOverlayEnabled: true,
  gestureEnabled: true,
  cardStyleInterpolator: ({ current, layouts }) => ({
    cardStyle: {
      transform: [
        {
          translateY: current.progress.interpolate({
            inputRange: [0, 1],
            outputRange: [layouts.screen.height, 0],
            extrapolate: 'clamp',
          }),
        },
      ],
    },
    overlayStyle: {
      opacity: current.progress.interpolate({ inputRange: [0, 1], outputRange: [0, 0.45] }),
    },
  }),
};
