import { LRUCache } from 'lru-cache';

import type { MailFact } from './mail-content';

type Schedule = { startsAt: number; endsAt: number; timeZone: string };

const MAX_CACHED_TIME_ZONE_COUNT = 20;

function createFormatters(timeZone: string) {
  const createFormatter = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat('en-US', { timeZone, ...options });
  return {
    year: createFormatter({ year: 'numeric' }),
    longDate: createFormatter({ weekday: 'long', month: 'short', day: 'numeric' }),
    shortDate: createFormatter({ weekday: 'short', month: 'short', day: 'numeric' }),
    time: createFormatter({ hour: 'numeric', minute: '2-digit', timeZoneName: 'short' }),
  };
}

// Creating a formatter costs far more than using one.
const formatterCache = new LRUCache<string, ReturnType<typeof createFormatters>>({
  max: MAX_CACHED_TIME_ZONE_COUNT,
  memoMethod: createFormatters,
});

function formatLocalTime(
  epochMs: number,
  timeZone: string,
  now: number,
  dateFormat: 'longDate' | 'shortDate' = 'longDate',
) {
  const formatters = formatterCache.memo(timeZone);
  const year = formatters.year.format(epochMs);
  const day = formatters[dateFormat].format(epochMs);
  const date = year === formatters.year.format(now) ? day : `${day}, ${year}`;
  const [time = '', dayPeriod = '', zone] = formatters.time.format(epochMs).split(/\s/);
  return { date, time, dayPeriod, zone };
}

/** "Thu, Jan 14 · 7 PM" */
export function formatStartTime({ startsAt, timeZone }: Schedule, now: number): string {
  const { date, time, dayPeriod } = formatLocalTime(startsAt, timeZone, now, 'shortDate');
  return `${date} · ${time.replace(':00', '')} ${dayPeriod}`;
}

/** Returns a row such as "Thursday, Jan 14" over "7:00 – 9:00 PM EST". */
export function createTimeFact({ startsAt, endsAt, timeZone }: Schedule, now: number): MailFact {
  const start = formatLocalTime(startsAt, timeZone, now);
  const end = formatLocalTime(endsAt, timeZone, now);
  // Intl's formatRange names one zone for both ends, even across a daylight saving transition.
  const changesZone = start.zone !== end.zone;
  const changesDate = start.date !== end.date;
  const needsDayPeriod = changesZone || changesDate || start.dayPeriod !== end.dayPeriod;
  const startParts = [start.time, needsDayPeriod && start.dayPeriod, changesZone && start.zone];
  const endParts = [changesDate && `${end.date},`, end.time, end.dayPeriod, end.zone];
  const detail = [...startParts, '–', ...endParts].filter(Boolean).join(' ');
  return { icon: 'time', title: start.date, detail };
}
