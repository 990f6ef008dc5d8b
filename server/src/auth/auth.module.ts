import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { PasswordThrottleService } from './password-throttle.service.js';
import { SessionsService } from './sessions.service.js';

@Module({
  controllers: [AuthController],
  providers: [
    AuthService,
    PasswordThrottleService,
    SessionsService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
})
export class AuthModule {}
