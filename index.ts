import { registerApp } from '@/app/register-app';
import { billingWithoutOffers } from '@/lib/services/billing';
import { deviceServices } from '@/lib/services/device/device-services';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

registerApp({ ...deviceServices, apiBaseUrl, billing: billingWithoutOffers });
