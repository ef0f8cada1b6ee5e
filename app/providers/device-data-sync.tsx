import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDataSource } from '@/hooks/use-data-source';
import { useSetServerAccount } from '@/hooks/use-server-account';
import { useServices } from '@/hooks/use-services';
import { useUserData } from '@/hooks/use-user-data';
import { getLocalNow } from '@/lib/dates/local-time';
import { syncHealthSamples } from '@/lib/health/health-samples';
import { verifyEntitlement } from '@/lib/subscription/verify-entitlement';

/** At launch and on resume, reads health samples and reports a renewed subscription to the server. */
export function DeviceDataSync(): null {
  const { billing, health } = useServices();
  const { api, recordStore } = useUserData();
  const setServerAccount = useSetServerAccount();
  const { checkAccess: checkHealthAccess } = useDataSource('health');
  const { checkAccess: checkLocationAccess } = useDataSource('location');

  useEffect(() => {
    async function syncHealth(): Promise<void> {
      if (health && (await checkHealthAccess())) {
        await syncHealthSamples(recordStore, health, getLocalNow().date);
      }
    }

    async function syncEntitlement(): Promise<void> {
      const entitlement = await billing.currentEntitlement();
      if (entitlement) {
        setServerAccount(await verifyEntitlement(api, entitlement));
      }
    }

    function syncDeviceData(): void {
      // Whatever fails is tried again on the next resume.
      void Promise.allSettled([syncHealth(), syncEntitlement(), checkLocationAccess()]);
    }

    syncDeviceData();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        syncDeviceData();
      }
    });
    return () => subscription.remove();
  }, [api, billing, checkHealthAccess, checkLocationAccess, health, recordStore, setServerAccount]);

  return null;
}
