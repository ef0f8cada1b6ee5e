import type { ReactElement } from 'react';

import { Stack } from '../stack';

export type SettingsParamList = { Settings: undefined; SyncIssues: undefined };

export function renderSettingsScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
