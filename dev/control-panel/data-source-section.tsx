import type { ReactElement } from 'react';

import { healthPermission, locationPermission } from '../fake-data-sources';
import { SettingControl } from './setting-control';

export function DataSourceSection(): ReactElement {
  return (
    <>
      <SettingControl label="Health permission" setting={healthPermission} />
      <SettingControl label="Location permission" setting={locationPermission} />
    </>
  );
}
