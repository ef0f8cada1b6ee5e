import type { ReactElement } from 'react';

import { offerOutcome, purchaseOutcome } from '../fakeBilling';
import { SettingControl } from './setting-control';

export function BillingSection(): ReactElement {
  return (
    <>
      <SettingControl label="Store offers" setting={offerOutcome} />
      <SettingControl label="Purchase" setting={purchaseOutcome} />
    </>
  );
}
