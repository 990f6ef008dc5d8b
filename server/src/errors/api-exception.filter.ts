import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { redactError } from '../logging/redact-error.js';
import { ApiException } from './api-exception.js';

const MAX_REPORTED_ISSUE_COUNT = 10;

const validationPipeResponseSchema = z.object({ message: z.array(z.string()) });
const multerFileSizeErrorSchema = z.object({ code: z.literal('LIMIT_FILE_SIZE') });

/** Gives every failure the `{ code, message }` body, and logs the unexpected ones. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger('Http');

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();

    // An upload that the phone aborts on a poor signal is not a fault of the server.
    if (!(error instanceof HttpException) && !response.req.readableAborted) {
      this.logger.error('Request failed', { error: redactError(error) });
    }

    const exception = convertToApiException(error);
    response.status(exception.getStatus()).json(exception.getResponse());
  }
}

function convertToApiException(error: unknown): ApiException {
  if (error instanceof ApiException) {
    return error;
  }

  if (error instanceof HttpException && error.getStatus() < HttpStatus.INTERNAL_SERVER_ERROR) {
    return convertFrameworkException(error);
  }

  return new ApiException('internal_error');
}

/** Converts a refusal by the router, a body parser or the validation pipe. */
function convertFrameworkException(exception: HttpException): ApiException {
  if (multerFileSizeErrorSchema.safeParse(exception.cause).success) {
    return new ApiException('photo_too_large');
  }

  if (exception.getStatus() === HttpStatus.PAYLOAD_TOO_LARGE) {
    return new ApiException('payload_too_large');
  }

  if (exception.getStatus() === HttpStatus.NOT_FOUND) {
    return new ApiException('not_found');
  }

  const validation = validationPipeResponseSchema.safeParse(exception.getResponse());
  const issues = validation.data?.message ?? [exception.message];

  return new ApiException(
    'validation_failed',
    issues.slice(0, MAX_REPORTED_ISSUE_COUNT).join('; '),
  );
}
