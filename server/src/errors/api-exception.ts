import { HttpException } from '@nestjs/common';

export const API_ERRORS = {
  validation_failed: { status: 400, message: 'The request does not match its schema' },
  wrong_current_password: { status: 400, message: 'currentPassword is incorrect' },
  notes_required: { status: 400, message: 'notes is too short for this outcome' },
  promise_date_out_of_range: { status: 400, message: 'promiseDate is outside the allowed window' },
  invalid_photo: { status: 400, message: 'file must be a complete JPEG image' },
  wrong_credentials: { status: 401, message: 'email or password is incorrect' },
  unauthorized: { status: 401, message: 'The bearer token is missing, expired or revoked' },
  account_disabled: { status: 403, message: 'The account is disabled' },
  forbidden: { status: 403, message: "The user's role does not allow this request" },
  not_found: { status: 404, message: 'No endpoint has this method and path' },
  route_not_found: { status: 404, message: 'The collector has no route on this date' },
  visit_not_found: { status: 404, message: 'The user has no access to a visit with this id' },
  procedure_not_found: {
    status: 404,
    message: 'The user has no access to a procedure with this id',
  },
  photo_not_found: { status: 404, message: 'The user has no access to a photo with this id' },
  guarantee_not_found: { status: 404, message: "guaranteeId is not of the visit's credit" },
  collector_not_found: { status: 404, message: "collectorId is not in the supervisor's team" },
  id_conflict: { status: 409, message: 'id is already used by another record' },
  photo_limit_reached: { status: 409, message: 'The procedure has the maximum number of photos' },
  visit_already_visited: { status: 409, message: 'The visit already has a procedure' },
  visit_already_reassigned: { status: 409, message: 'The visit is already reassigned' },
  route_closed: { status: 409, message: 'The route is closed' },
  collector_inactive: { status: 409, message: 'collectorId is a disabled account' },
  same_collector: { status: 409, message: 'collectorId already has this visit' },
  payload_too_large: { status: 413, message: 'The request body exceeds the size limit' },
  photo_too_large: { status: 413, message: 'file exceeds 5 MB' },
  too_many_attempts: { status: 429, message: 'Too many incorrect passwords. Try again later' },
  internal_error: { status: 500, message: 'The server failed to process the request' },
  database_unavailable: { status: 503, message: 'The database is unavailable' },
};

export type ApiErrorCode = keyof typeof API_ERRORS;

export class ApiException extends HttpException {
  constructor(code: ApiErrorCode, message = API_ERRORS[code].message) {
    super({ code, message }, API_ERRORS[code].status);
  }
}
