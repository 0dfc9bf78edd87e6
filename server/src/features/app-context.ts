import type { Logger } from 'pino';

import type { Database } from '../database/connection';
import type { TransactionRunner } from '../database/transaction-runner';
import type { Clock } from '../lib/clock';
import type { Mailer } from '../lib/mailer';
import type { SocketRegistry } from '../lib/socket-registry';
import type { CandidateIndex } from './discover/candidate-index';
import type { ListingQuota } from './discover/listing-quota';
import type { RoundState } from './live-events/round-state';
import type { ConversationSummary } from './messages/conversation-list';
import type { MessageView } from './messages/message-records';
import type { NotificationView } from './notifications/notification-view';

export type StreamMessage =
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | { type: 'notification'; notification: NotificationView }
  | { type: 'waitlistMoved'; eventId: string; waitlistPos: number; waitlistCount: number }
  | { type: 'profileUpdated'; userId: string }
  | { type: 'conversationUpdated'; conversation: ConversationSummary; message?: MessageView }
  | { type: 'conversationEnded'; userId: string }
  | { type: 'eventUpdated'; eventId: string; round?: RoundState };

export type StoreUrls = { appStore?: string; playStore?: string };

/**
 * The dependencies of every feature. A function that writes expects its caller, a route or a job,
 * to have opened the transaction.
 */
export type AppContext = {
  database: Database;
  transactions: TransactionRunner;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
  sockets: SocketRegistry<StreamMessage>;
  candidateIndex: CandidateIndex;
  listingQuota: ListingQuota;
  /** The origin of links in pages, QR codes and mail, without a trailing slash. */
  publicUrl: string;
  storeUrls: StoreUrls;
  hmacSecret: string;
  supportEmail: string;
  photoDirectory: string;
};
