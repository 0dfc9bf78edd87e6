import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { type Config, getPhotoDirectory } from './config';
import type { Database } from './database/connection';
import { TransactionRunner } from './database/transaction-runner';
import type { AppContext } from './features/app-context';
import { CandidateIndex } from './features/discover/candidate-index';
import { ListingQuota } from './features/discover/listing-quota';
import type { Clock } from './lib/clock';
import type { Mailer } from './lib/mailer';
import { SocketRegistry } from './lib/socket-registry';
import { handleError, handleUnknownRoute } from './middleware/errors';
import { createRateLimiters } from './middleware/rate-limit';
import { createRequestLogger } from './middleware/request-logger';
import { createServerTimeMiddleware } from './middleware/server-time';
import { createAssociationRouter } from './pages/association-files';
import { createBrowserErrorHandler, createPageRouter } from './pages/create-page-router';
import { PAGE_ROUTES } from './pages/page-routes';
import { API_ROUTES } from './routes/api-routes';
import { createRouter } from './routes/create-router';

// Each compressed response holds a chunk, 16 kB by default, until a full garbage collection.
const COMPRESSION_CHUNK_BYTES = 4096;

export type AppDependencies = {
  config: Config;
  database: Database;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
};

export type App = { expressApp: Express; context: AppContext };

export function createApp({ config, database, mailer, clock, logger }: AppDependencies): App {
  const context: AppContext = {
    database,
    mailer,
    clock,
    logger,
    transactions: new TransactionRunner(database, logger),
    sockets: new SocketRegistry(),
    candidateIndex: new CandidateIndex(database),
    listingQuota: new ListingQuota(clock, config.rateLimits.listedProfile),
    publicUrl: config.publicUrl,
    storeUrls: config.storeUrls,
    hmacSecret: config.hmacSecret,
    supportEmail: config.supportEmail,
    photoDirectory: getPhotoDirectory(config.dataDirectory),
  };

  const rateLimiters = createRateLimiters(config.rateLimits);
  const expressApp = express();
  expressApp.set('trust proxy', config.trustedProxyCount);
  // Every API response and page has Cache-Control: no-store, so no client would send an ETag back.
  expressApp.set('etag', false);
  expressApp.use(createRequestLogger(logger), helmet(), createServerTimeMiddleware(clock));
  expressApp.use(compression({ chunkSize: COMPRESSION_CHUNK_BYTES }));
  expressApp.use(createRouter(API_ROUTES, context, rateLimiters));
  expressApp.use(createPageRouter(PAGE_ROUTES, context, rateLimiters));
  expressApp.use('/.well-known', createAssociationRouter(config.appIdentity));
  expressApp.use(handleUnknownRoute, createBrowserErrorHandler(context), handleError);
  return { expressApp, context };
}
