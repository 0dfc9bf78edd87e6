/** Every response has this header, in epoch milliseconds. Date is too coarse for a countdown. */
export const SERVER_TIME_HEADER = 'housewarm-time';
