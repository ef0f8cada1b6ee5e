import type { Database } from '@/lib/database/local-database';
import { defineLocalValue } from '@/lib/database/local-values';
import { TaskQueue } from '@/lib/database/task-queue';
import { convertToLocalDateTime } from '@/lib/dates/time-zones';
import type { LocalNotice, Push } from '@/lib/services/push';

import { EMPTY_HISTORY, planNotices, type PlanInput } from './plan-notices';
import { loadReminderFacts } from './reminder-facts';

const historyValue = defineLocalValue('reminders.history', EMPTY_HISTORY);

export interface RefreshOptions extends Omit<PlanInput, 'facts' | 'history'> {
  mainCurrency: string;
}

/** Makes the system's pending notices equal to the plan. */
export class NoticeScheduler {
  private readonly queue = new TaskQueue();
  /** The JSON of what was scheduled since launch, so that an unchanged notice is left alone. */
  private readonly scheduledContents = new Map<string, string>();

  constructor(
    private readonly database: Database,
    private readonly push: Push,
    /** Whether the session has ended. A run in progress then schedules nothing more. */
    private readonly isStopped: () => boolean,
  ) {}

  refreshNotices(options: RefreshOptions): Promise<void> {
    return this.queue.run(async () => {
      const today = convertToLocalDateTime(options.now, options.timeZone).date;
      const facts = await loadReminderFacts(this.database, { ...options, today });
      const history = await historyValue.read(this.database);
      const plan = planNotices({ ...options, facts, history });
      // Stored first, since a missed alert is better than a repeated one.
      await historyValue.write(this.database, plan.history);
      await this.applyNotices(plan.notices);
    });
  }

  private async applyNotices(notices: readonly LocalNotice[]): Promise<void> {
    const pendingIds = await this.push.listPendingIds();
    for (const id of pendingIds) {
      if (!notices.some((notice) => notice.id === id)) {
        await this.push.cancel(id);
      }
    }
    for (const notice of notices) {
      const content = JSON.stringify(notice);
      const isCurrent =
        pendingIds.includes(notice.id) && this.scheduledContents.get(notice.id) === content;
      if (!isCurrent && !this.isStopped()) {
        await this.push.schedule(notice);
        this.scheduledContents.set(notice.id, content);
      }
    }
  }
}
