import { applyDecorators } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { API_ERRORS, type ApiErrorCode } from './api-exception.js';

const apiErrorSchema = z.object({ code: z.string(), message: z.string() }).meta({ id: 'ApiError' });

/** Documents an endpoint's error codes in OpenAPI, as one response per HTTP status. */
export function ApiErrors(...codes: ApiErrorCode[]) {
  const statuses = new Set(codes.map((code) => API_ERRORS[code].status));

  return applyDecorators(
    ...[...statuses].map((status) =>
      ApiResponse({
        status,
        description: codes.filter((code) => API_ERRORS[code].status === status).join(', '),
        standardSchema: apiErrorSchema,
      }),
    ),
  );
}
