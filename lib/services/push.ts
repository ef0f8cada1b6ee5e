import { z } from 'zod';

/** The screen that a tap opens. It is read back from the system, possibly by a later app version. */
export const noticeTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('goal'), goalId: z.string() }),
  z.object({ screen: z.literal('person'), personId: z.string() }),
  z.object({ screen: z.literal('budget') }),
  z.object({ screen: z.literal('chat') }),
]);

export type NoticeTarget = z.infer<typeof noticeTargetSchema>;

export interface LocalNotice {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. Null delivers the notice at once. */
  fireAt: number | null;
  target: NoticeTarget;
}

/** Local notifications. There is no push vendor. */
export interface Push {
  /** Shows the system's prompt when it still can, and returns whether notices are allowed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces a pending notice with the same id. */
  schedule(notice: LocalNotice): Promise<void>;
  cancel(id: string): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Cancels the pending notices and dismisses the delivered ones. */
  clear(): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (target: NoticeTarget) => void): () => void;
}
