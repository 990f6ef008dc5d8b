import { ZodError } from 'zod';

import type { ApiError, Health, UserRole } from '@/lib/api/generated';

import { authenticateToken, changePassword, logIn, logOut } from './auth';
import type { FakeData } from './data';
import { HttpError, type Call, type FakeRequest, type FakeResponse } from './endpoint';
import { createLocation, createPhoto, createProcedure } from './field-work';
import { getRouteBundle, getStatusReport } from './routes';
import { getFlaggedPage, getTeamSummary, reassignVisit, reviewProcedure } from './supervision';

const UUID_PATTERN = /[\da-f-]{36}/;

const ENDPOINTS: Record<
  string,
  { role?: UserRole; status: number; handle: (call: Call) => unknown }
> = {
  'POST /auth/logout': { status: 204, handle: logOut },
  'POST /auth/password': { status: 204, handle: changePassword },
  'GET /routes': { status: 200, handle: getRouteBundle },
  'GET /routes/status': { role: 'collector', status: 200, handle: getStatusReport },
  'POST /procedures': { role: 'collector', status: 201, handle: createProcedure },
  'POST /procedures/{id}/photos': { role: 'collector', status: 201, handle: createPhoto },
  'POST /locations': { role: 'collector', status: 201, handle: createLocation },
  'POST /visits/{id}/reassign': { role: 'supervisor', status: 200, handle: reassignVisit },
  'GET /collectors/summary': { role: 'supervisor', status: 200, handle: getTeamSummary },
  'GET /procedures/flagged': { role: 'supervisor', status: 200, handle: getFlaggedPage },
  'POST /procedures/{id}/review': { role: 'supervisor', status: 200, handle: reviewProcedure },
};

function createResponse(status: number, body: unknown): FakeResponse {
  return { status, text: body === undefined ? '' : JSON.stringify(body) };
}

export function createErrorResponse({ status, code, message }: HttpError): FakeResponse {
  return createResponse(status, { code, message } satisfies ApiError);
}

function dispatchRequest(data: FakeData, request: FakeRequest): FakeResponse {
  const endpointName = `${request.method} ${request.path.replace(UUID_PATTERN, '{id}')}`;

  if (endpointName === 'GET /health') {
    return createResponse(200, { status: 'ok' } satisfies Health);
  }

  if (endpointName === 'POST /auth/login') {
    return createResponse(200, logIn(data, request.body));
  }

  const endpoint = ENDPOINTS[endpointName];

  if (!endpoint) {
    throw new HttpError(404, 'not_found');
  }

  const account = authenticateToken(data, request.token);

  if (endpoint.role && endpoint.role !== account.user.role) {
    throw new HttpError(403, 'forbidden');
  }

  const pathId = UUID_PATTERN.exec(request.path)?.[0];

  return createResponse(endpoint.status, endpoint.handle({ ...request, data, account, pathId }));
}

export function handleRequest(data: FakeData, request: FakeRequest): FakeResponse {
  try {
    return dispatchRequest(data, request);
  } catch (error) {
    if (error instanceof ZodError) {
      return createErrorResponse(new HttpError(400, 'validation_failed'));
    }

    if (error instanceof HttpError) {
      return createErrorResponse(error);
    }

    throw error;
  }
}
