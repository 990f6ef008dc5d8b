import { Logger } from '@nestjs/common';
import type { NextFunction, Response } from 'express';
import type { AuthenticatedRequest } from '../auth/access.decorators.js';

const logger = new Logger('Http');

/** Logs the route's pattern and never the URL, headers or body, which can hold private data. */
export function logRequest(
  request: AuthenticatedRequest,
  response: Response,
  next: NextFunction,
): void {
  const startTime = performance.now();

  response.on('finish', () => {
    logger.log('Request completed', {
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      durationMs: Math.round(performance.now() - startTime),
      userId: request.caller?.id,
    });
  });

  next();
}
