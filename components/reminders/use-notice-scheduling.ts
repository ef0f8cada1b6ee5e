import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useToday } from '@/hooks/use-local-clock';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useUserData } from '@/hooks/use-user-data';
import { getDeviceTimeZone } from '@/lib/dates/local-time';
import { NoticeScheduler } from '@/lib/reminders/notice-scheduler';

import { useReminderSwitches } from './use-reminder-switches';

const COMMIT_DEBOUNCE_MS = 400;

/** Plans the notices again when records, settings, switches or the day change, and on resume. */
export function useNoticeScheduling(): void {
  const { push } = useServices();
  const { sessionStore } = useSession();
  const { database } = useUserData();
  const { locale, mainCurrency } = useSettings();
  const { enabledKinds, isLoaded, checkPermission } = useReminderSwitches();
  const today = useToday();
  // Part of a download would make old records look like new events.
  const isDownloading = useSyncStatus().downloadProgress !== null;
  const isReady = isLoaded && !isDownloading;

  const scheduler = useMemo(() => {
    const hasSessionEnded = (): boolean => sessionStore.getState().userData?.database !== database;
    return new NoticeScheduler(database.reader, push, hasSessionEnded);
  }, [database, push, sessionStore]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshNotices(): void {
      const clock = { now: new Date(), timeZone: getDeviceTimeZone() };
      // Whatever fails is tried again on the next change or resume.
      void Promise.allSettled([
        checkPermission(),
        scheduler.refreshNotices({ ...clock, enabledKinds, locale, mainCurrency }),
      ]);
    }

    refreshNotices();
    // Leaving the app also refreshes, since the debounce timer does not run in the background.
    const subscription = AppState.addEventListener('change', refreshNotices);
    const unsubscribeFromCommits = database.subscribe((scope) => {
      if (scope === 'records') {
        clearTimeout(timer);
        timer = setTimeout(refreshNotices, COMMIT_DEBOUNCE_MS);
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
      unsubscribeFromCommits();
    };
  }, [checkPermission, database, enabledKinds, isReady, locale, mainCurrency, scheduler, today]);
}
