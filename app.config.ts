import type { ConfigContext } from 'expo/config';

export default function getAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  if (!process.env.EXPO_PUBLIC_API_URL) {
    throw new Error('A release build needs EXPO_PUBLIC_API_URL, the address of the Deftera server');
  }
  return config;
}
