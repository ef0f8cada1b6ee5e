import type { ReactElement } from 'react';

import { DeleteAccountScreen } from '@/components/account/delete-account-screen';
import { ExportScreen } from '@/components/export/export-screen';
import { ImportRowSheet } from '@/components/imports/import-row-sheet';
import { ImportScreen } from '@/components/imports/import-screen';
import { RedeemReferralSheet } from '@/components/referral/redeem-referral-sheet';
import { PaywallScreen } from '@/components/subscription/paywall-screen';
import type { ImportReview, ReviewRow } from '@/lib/imports/import-review';

import { MODAL_OPTIONS, SHEET_OPTIONS, Stack } from '../stack';

export type AccountParamList = {
  Paywall: undefined;
  Import: { review: ImportReview } | undefined;
  ImportRow: { review: ImportReview; row: ReviewRow; rowIndex: number; reviewRouteKey: string };
  RedeemReferral: undefined;
  Export: undefined;
  DeleteAccount: undefined;
};

export function renderAccountScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Paywall" component={PaywallScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="Import" component={ImportScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="ImportRow" component={ImportRowSheet} options={SHEET_OPTIONS} />
      <Stack.Screen name="RedeemReferral" component={RedeemReferralSheet} options={SHEET_OPTIONS} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  );
}
