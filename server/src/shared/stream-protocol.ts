import { SECOND_MS } from './durations';

export const STREAM_PATH = '/stream';
export const STREAM_HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
/** WebSocket close code for a token that is invalid, expired or revoked. */
export const STREAM_UNAUTHORIZED_CLOSE_CODE = 4401;
