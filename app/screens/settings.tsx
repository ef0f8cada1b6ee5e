import type { ReactElement } from 'react';

import { SettingsScreen } from '@/components/settings/settings-screen';
import { SyncIssuesScreen } from '@/components/sync/sync-issues-screen';

import { Stack } from '../stack';

export type SettingsParamList = { Settings: undefined; SyncIssues: undefined };

export function renderSettingsScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SyncIssues" component={SyncIssuesScreen} />
    </Stack.Group>
  );
}
