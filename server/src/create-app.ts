import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import { AppModule } from './app.module.js';
import type { Config } from './config/config.js';
import { logRequest } from './logging/log-request.middleware.js';

// The largest valid body is a procedure with a full signature, about 115 KB.
const MAX_JSON_BODY_SIZE = '256kb';

// Longer than the usual 60 s of a proxy, which would otherwise reuse a socket as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Builds and initializes the HTTP application, which does not listen yet. */
export async function createApp(config: Config): Promise<NestExpressApplication> {
  const logger = new ConsoleLogger({ json: true, flattenParams: true, logLevels: ['warn'] });
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(config), {
    logger,
    bodyParser: false,
  });

  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.set('trust proxy', config.TRUST_PROXY);
  app.disable('etag');

  app.useSecurityHeaders();
  if (config.CORS_ORIGINS.length > 0) {
    app.enableCors({ origin: config.CORS_ORIGINS });
  }
  app.use(logRequest, forbidCaching);
  app.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE });

  // Only GET responses are large enough to gain from compression.
  app.getHttpAdapter().getInstance().get('/*path', compression());

  // The level is set last to skip Nest's start-up line for each module and route.
  await app.init();
  logger.setLogLevels([config.LOG_LEVEL]);

  return app;
}

/** Keeps borrower data out of proxies and out of the phone's unencrypted HTTP cache. */
function forbidCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
