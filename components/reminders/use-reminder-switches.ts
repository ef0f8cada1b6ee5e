import { useCallback } from 'react';

import { useLocalValue } from '@/hooks/use-local-value';
import { useServices } from '@/hooks/use-services';
import {
  DENIED_SWITCHES,
  INITIAL_SWITCHES,
  reminderSwitchesValue,
  type ReminderKind,
  type ReminderSwitches,
} from '@/lib/reminders/reminder-switches';

interface ReminderSwitchesState extends ReminderSwitches {
  isLoaded: boolean;
  /** Turning a kind on asks for the permission. */
  setKindEnabled: (kind: ReminderKind, isEnabled: boolean) => Promise<void>;
  /** Follows a change of the permission in the phone's settings. */
  checkPermission: () => Promise<void>;
}

export function useReminderSwitches(): ReminderSwitchesState {
  const { push } = useServices();
  const [switches, setSwitches] = useLocalValue(reminderSwitchesValue);
  const { enabledKinds, isDenied } = switches ?? INITIAL_SWITCHES;

  const checkPermission = useCallback(async (): Promise<void> => {
    const isGranted = await push.hasPermission();
    if (!isGranted && enabledKinds.length > 0) {
      await setSwitches(DENIED_SWITCHES);
    } else if (isGranted && isDenied) {
      await setSwitches(INITIAL_SWITCHES);
    }
  }, [enabledKinds, isDenied, push, setSwitches]);

  async function setKindEnabled(kind: ReminderKind, isEnabled: boolean): Promise<void> {
    const otherKinds = enabledKinds.filter((enabledKind) => enabledKind !== kind);
    if (!isEnabled) {
      await setSwitches({ enabledKinds: otherKinds, isDenied });
      return;
    }
    const isGranted = await push.requestPermission().catch(() => false);
    await setSwitches(
      isGranted ? { enabledKinds: [...otherKinds, kind], isDenied: false } : DENIED_SWITCHES,
    );
  }

  const isLoaded = switches !== undefined;
  return { enabledKinds, isDenied, isLoaded, setKindEnabled, checkPermission };
}
