import type { MailFact } from './mail-content';

type Schedule = { startsAt: number; endsAt: number; timeZone: string };

function formatYear(epochMs: number, timeZone: string): string {
  return new Date(epochMs).toLocaleDateString('en-US', { timeZone, year: 'numeric' });
}

function formatLocalTime(epochMs: number, timeZone: string, now: number) {
  const instant = new Date(epochMs);
  const date = instant.toLocaleDateString('en-US', {
    timeZone,
    weekday: 'long',
    month: 'short',
    day: 'numeric',
    year: formatYear(epochMs, timeZone) === formatYear(now, timeZone) ? undefined : 'numeric',
  });
  const [time, dayPeriod, zone] = instant
    .toLocaleTimeString('en-US', {
      timeZone,
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    })
    .split(/\s/);
  return { date, time, dayPeriod, zone };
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
