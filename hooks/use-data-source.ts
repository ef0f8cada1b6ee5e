import { useCallback } from 'react';

import {
  DATA_SOURCE_STATUSES,
  type DataSourceName,
  type DataSourceStatus,
} from '@/lib/permissions/data-source-status';

import { useLocalValue } from './use-local-value';
import { useServices } from './use-services';

interface DataSourceState {
  status: DataSourceStatus;
  /** Asks for the permission, and returns whether the source is now on. */
  turnOn: () => Promise<boolean>;
  turnOff: () => Promise<void>;
  /** Returns whether the source may be read. A permission revoked in the system turns it off. */
  checkAccess: () => Promise<boolean>;
}

export function useDataSource(name: DataSourceName): DataSourceState {
  const source = useServices()[name];
  const [status = 'off', setStatus] = useLocalValue(DATA_SOURCE_STATUSES[name]);

  const checkAccess = useCallback(async (): Promise<boolean> => {
    if (!source || status !== 'on') {
      return false;
    }
    const isGranted = await source.hasPermission();
    if (!isGranted) {
      await setStatus('denied');
    }
    return isGranted;
  }, [setStatus, source, status]);

  async function turnOn(): Promise<boolean> {
    const isGranted = (await source?.requestPermission().catch(() => false)) ?? false;
    await setStatus(isGranted ? 'on' : 'denied');
    return isGranted;
  }

  return { status, turnOn, turnOff: () => setStatus('off'), checkAccess };
}
