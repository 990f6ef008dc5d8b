import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiException } from '../errors/api-exception.js';
import { Access, type AuthenticatedRequest } from './access.decorators.js';
import { SessionsService } from './sessions.service.js';

/** Runs before every endpoint. One with neither @Public nor @Roles is denied to everyone. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.get(Access, context.getHandler()) ?? [];
    if (access === 'public') {
      return true;
    }

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token === undefined) {
      throw new ApiException('unauthorized');
    }

    request.caller = await this.sessions.authenticateToken(token);
    if (!access.includes(request.caller.role)) {
      throw new ApiException('forbidden');
    }

    return true;
  }
}
