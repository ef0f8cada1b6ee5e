import { Temporal } from 'temporal-polyfill';
import { maskSecrets } from '../privacy/mask-secrets.js';
import type { MessageRequest } from './messages.dto.js';

export interface IncomingMessage {
  id: string;
  /** Its secrets are masked. */
  text: string;
  sentAt: Date;
  timeZone: string;
  /** The local date of `sentAt`. */
  today: string;
  /** The local `HH:mm` of `sentAt`. */
  localTime: string;
}

export function createIncomingMessage({
  id,
  text,
  timeZone,
  ...request
}: MessageRequest): IncomingMessage {
  const sentAt = new Date(request.sentAt);
  const local = Temporal.Instant.from(sentAt.toISOString()).toZonedDateTimeISO(timeZone);
  return {
    id,
    text: maskSecrets(text),
    sentAt,
    timeZone,
    today: local.toPlainDate().toString(),
    localTime: local.toPlainTime().toString({ smallestUnit: 'minute' }),
  };
}
