import { pino } from 'pino';

/** Returns a logger, and the array that receives its entries of level 50 and above. */
export function createErrorLog() {
  const errorEntries = [];
  const logger = pino({ level: 'error' }, { write: (line) => errorEntries.push(JSON.parse(line)) });
  return { logger, errorEntries };
}
