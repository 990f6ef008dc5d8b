import { applyDecorators, createParamDecorator } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { Request } from 'express';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import type { UserRole } from './auth.schemas.js';
import type { Caller } from './caller.js';

export interface AuthenticatedRequest extends Request {
  /** Set by AccessGuard on every endpoint that declares roles. */
  caller?: Caller;
}

export const Access = Reflector.createDecorator<'public' | UserRole[]>();

export function Public() {
  return Access('public');
}

export function Roles(...roles: UserRole[]) {
  return applyDecorators(
    Access(roles),
    ApiBearerAuth(),
    ApiErrors('unauthorized', 'account_disabled', 'forbidden'),
  );
}

export const CurrentCaller = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().caller,
);
