import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000';

/** The dev server runs on the machine that served this bundle. `?apiPort=` selects another one there. */
export function getDevApiBaseUrl(): string {
  const bundleUrl = new URL(
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  return `http://${bundleUrl.hostname}:${bundleUrl.searchParams.get('apiPort') ?? DEFAULT_PORT}`;
}
