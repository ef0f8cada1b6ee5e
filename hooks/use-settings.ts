import type { Settings } from '@/lib/database/schema';
import { SettingsContext } from '@/lib/session/user-data';

import { useRequiredContext } from './use-required-context';

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'UserDataProvider');
}
