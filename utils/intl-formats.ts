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

export const getDateTimeFormat = memoizeFormat(
  (options: Intl.DateTimeFormatOptions & { timeZone: string }) =>
    new Intl.DateTimeFormat(LOCALE, options),
);

export const getNumberFormat = memoizeFormat(
  (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(LOCALE, options),
);
