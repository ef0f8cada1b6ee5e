import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from '@/lib/services/services';
import { App } from './app';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  // By default NetInfo polls a third party's address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  registerRootComponent(() => <App services={services} />);
}
