import { Controller, Get } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { AppModule } from '../../src/app.module.js';
import { setUpApi } from '../support/api.js';
import { buildError } from '../support/requests.js';

const api = await setUpApi();

@Controller('undeclared')
class UndeclaredController {
  @Get()
  getSecret() {
    return 'secret';
  }
}

it('denies an endpoint that declares no roles', async () => {
  const user = await api.createSignedInUser({ role: 'supervisor' });
  const module = { ...AppModule.register(api.config), controllers: [UndeclaredController] };
  const app = await NestFactory.create(module, { logger: false });
  onTestFinished(() => app.close());
  const server = await app.listen(0, '127.0.0.1');

  const response = await supertest(server).get('/undeclared').auth(user.token, { type: 'bearer' });

  expect(response).toMatchObject(buildError(403, 'forbidden'));
});
