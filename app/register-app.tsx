import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type ReactNode } from 'react';

import type { Services } from '@/lib/services/services';

import { App } from './app';

export function registerApp(
  services: Services,
  Wrapper: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  void preventAutoHideAsync();
  // By default NetInfo polls a third party's address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  registerRootComponent(() => (
    <Wrapper>
      <App services={services} />
    </Wrapper>
  ));
}
