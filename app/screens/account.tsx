import type { ReactElement } from 'react';

import { Stack } from '../stack';

export type AccountParamList = {
  Paywall: undefined;
  Import: undefined;
  RedeemReferral: undefined;
  Export: undefined;
  DeleteAccount: undefined;
};

export function renderAccountScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
