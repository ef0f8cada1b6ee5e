import { Platform } from 'react-native';
import { registerApp } from '@/app/register-app';
import { deviceServices } from '@/lib/services/device/device-services';
import { getDevApiBaseUrl } from './api-address';
import { browserServices } from './browser/browser-services';

registerApp({
  ...deviceServices,
  ...(Platform.OS === 'web' && browserServices),
  apiBaseUrl: getDevApiBaseUrl(),
});
