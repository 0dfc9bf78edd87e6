import { TIME_ZONE_ALIASES } from '@/constants/time-zone-aliases';

// All user-facing text is English, so dates and numbers are too.
const LOCALE = 'en-US';

/** Constructing an Intl formatter costs far more than using one, so each is built once. */
function memoizeFormat<Options, Format>(createFormat: (options: Options) => Format) {
  const formats = new Map<string, Format>();
  return (options: Options): Format => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}

/**
 * Hermes throws for a timeZone that the system does not list, as iOS does for Asia/Kolkata. The
 * zone's alias is used then, or else the phone's own zone.
 */
function createDateTimeFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(LOCALE, options);
  } catch (error) {
    if (!options.timeZone) throw error;
    return createDateTimeFormat({ ...options, timeZone: TIME_ZONE_ALIASES[options.timeZone] });
  }
}

export const getDateTimeFormat = memoizeFormat(
  (options: Intl.DateTimeFormatOptions & { timeZone: string }) => createDateTimeFormat(options),
);

/** False for a timeZone that getDateTimeFormat replaces with the phone's own. */
export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat(LOCALE, { timeZone });
    return true;
  } catch {
    const alias = TIME_ZONE_ALIASES[timeZone];
    return alias !== undefined && isTimeZoneSupported(alias);
  }
}

export const getNumberFormat = memoizeFormat(
  (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(LOCALE, options),
);
