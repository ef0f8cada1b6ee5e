import {
  DevicePreferencesContext,
  type DevicePreferencesState,
} from '@/lib/preferences/device-preferences';

import { useRequiredContext } from './use-required-context';

export function useDevicePreferences(): DevicePreferencesState {
  return useRequiredContext(DevicePreferencesContext, 'PreferencesProvider');
}
