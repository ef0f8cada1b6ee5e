import type { LocalNotice, NoticeTarget, Push } from '@/lib/services/push';

import { createStandInSetting } from './stand-in-setting';

export const pushPermission = createStandInSetting(['granted', 'denied']);

interface FakeNotices {
  pending: readonly LocalNotice[];
  delivered: readonly LocalNotice[];
}

let notices: FakeNotices = { pending: [], delivered: [] };
const changeListeners = new Set<() => void>();
const tapListeners = new Set<(target: NoticeTarget) => void>();

function updateNotices(changes: Partial<FakeNotices>): void {
  notices = { ...notices, ...changes };
  changeListeners.forEach((listener) => listener());
}

function excludeNotice(list: readonly LocalNotice[], id: string): LocalNotice[] {
  return list.filter((notice) => notice.id !== id);
}

export function getFakeNotices(): FakeNotices {
  return notices;
}

export function subscribeToFakeNotices(listener: () => void): () => void {
  changeListeners.add(listener);
  return () => changeListeners.delete(listener);
}

export function fireNotice(notice: LocalNotice): void {
  updateNotices({
    pending: excludeNotice(notices.pending, notice.id),
    delivered: [...excludeNotice(notices.delivered, notice.id), notice],
  });
}

export function tapNotice({ id, target }: LocalNotice): void {
  updateNotices({ delivered: excludeNotice(notices.delivered, id) });
  tapListeners.forEach((listener) => listener(target));
}

/** Keeps notices in memory. A dated one fires only from the control panel. */
export const fakePush: Push = {
  requestPermission: () => fakePush.hasPermission(),
  hasPermission: async () => pushPermission.getValue() === 'granted',
  async schedule(notice) {
    if (notice.fireAt === null) {
      fireNotice(notice);
    } else {
      updateNotices({ pending: [...excludeNotice(notices.pending, notice.id), notice] });
    }
  },
  cancel: async (id) => updateNotices({ pending: excludeNotice(notices.pending, id) }),
  listPendingIds: async () => notices.pending.map(({ id }) => id),
  clear: async () => updateNotices({ pending: [], delivered: [] }),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
