import { Platform } from 'react-native';

import { registerApp } from '@/app/register-app';
import { deviceServices } from '@/lib/services/device/device-services';
import type { Services } from '@/lib/services/services';

import { getDevApiBaseUrl } from './api-address';
import { browserServices } from './browser/browser-services';
import { ControlPanelOverlay } from './control-panel/control-panel-overlay';
import { fakeHealthSource, fakeLocationSource } from './fake-data-sources';
import { fakeBilling } from './fakeBilling';

const services: Services = {
  ...deviceServices,
  ...(Platform.OS === 'web' && browserServices),
  apiBaseUrl: getDevApiBaseUrl(),
  billing: fakeBilling,
  health: fakeHealthSource,
  location: fakeLocationSource,
};

registerApp(services, ControlPanelOverlay);
