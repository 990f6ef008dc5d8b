import { Body, Controller, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { CurrentCaller, Public, Roles } from './access.decorators.js';
import {
  type LoginRequest,
  loginRequestSchema,
  type PasswordChangeRequest,
  passwordChangeRequestSchema,
  type Session,
  sessionSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import type { Caller } from './caller.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('login')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  @ApiErrors('validation_failed', 'wrong_credentials', 'account_disabled', 'too_many_attempts')
  logIn(
    @Body({ schema: loginRequestSchema }) request: LoginRequest,
    @Ip() ipAddress: string,
  ): Promise<Session> {
    return this.auth.logIn(request, ipAddress);
  }

  @Post('logout')
  @Roles('collector', 'supervisor')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  logOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.sessions.revokeSession(caller);
  }

  @Post('password')
  @Roles('collector', 'supervisor')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  @ApiErrors('validation_failed', 'wrong_current_password', 'too_many_attempts')
  changePassword(
    @CurrentCaller() caller: Caller,
    @Body({ schema: passwordChangeRequestSchema }) request: PasswordChangeRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.auth.changePassword(caller, request, ipAddress);
  }
}
