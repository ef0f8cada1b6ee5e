export interface LocalDateTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

export function convertToLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  // `formatToParts` is unreliable in Hermes on iOS, so the digits are read from the text.
  const [day, month, year, hour, minute] = getFormatter(timeZone).format(instant).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function readAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

export function convertToInstant(local: LocalDateTime, timeZone: string): Date {
  const getOffsetMs = (epochMs: number): number =>
    readAsUtc(convertToLocalDateTime(new Date(epochMs), timeZone)) - epochMs;
  // The offset is read twice, since a clock change may lie between the estimate and the result.
  const estimateMs = readAsUtc(local) - getOffsetMs(readAsUtc(local));
  return new Date(readAsUtc(local) - getOffsetMs(estimateMs));
}
