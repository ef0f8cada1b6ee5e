import type { LocalNotice, NoticeTarget } from '@/lib/services/push';

/** A `Push` whose state a test reads and sets. */
export function createTestPush() {
  const pending = new Map<string, LocalNotice>();
  const tapListeners = new Set<(target: NoticeTarget) => void>();
  const push = {
    isGranted: true,
    launchTarget: null as NoticeTarget | null,
    delivered: [] as LocalNotice[],
    listPending: () => [...pending.values()],
    tapNotice: (target: NoticeTarget) => tapListeners.forEach((listener) => listener(target)),
    requestPermission: async (): Promise<boolean> => push.isGranted,
    hasPermission: async (): Promise<boolean> => push.isGranted,
    schedule: jest.fn(async (notice: LocalNotice): Promise<void> => {
      if (notice.fireAt === null) {
        push.delivered.push(notice);
      } else {
        pending.set(notice.id, notice);
      }
    }),
    cancel: async (id: string) => void pending.delete(id),
    listPendingIds: async () => [...pending.keys()],
    clear: async () => pending.clear(),
    subscribeToTaps(listener: (target: NoticeTarget) => void) {
      tapListeners.add(listener);
      if (push.launchTarget) {
        listener(push.launchTarget);
        push.launchTarget = null;
      }
      return () => void tapListeners.delete(listener);
    },
  };
  return push;
}
