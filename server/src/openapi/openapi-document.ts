import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import { z } from 'zod';
import { AppModule } from '../app.module.js';
import { parseConfig } from '../config/config.js';

export async function createOpenApiDocument(): Promise<OpenAPIObject> {
  // Preview mode instantiates no provider, so nothing connects to this address.
  const config = parseConfig({ DATABASE_URL: 'postgres://localhost/unused' });
  const app = await NestFactory.create(AppModule.register(config), {
    preview: true,
    logger: ['error'],
  });

  const baseDocument = new DocumentBuilder()
    .setTitle('Aldaba API')
    .setVersion('1.0.0')
    .addSecurity('bearer', { type: 'http', scheme: 'bearer' })
    .build();

  return SwaggerModule.createDocument(app, baseDocument, {
    operationIdFactory: (_controllerName, methodName) => methodName,
    standardSchemaConverter: convertSchema,
  });
}

function convertSchema(source: unknown) {
  if (!(source instanceof z.ZodType)) {
    return undefined;
  }

  const { definitions, ...schema } = z.toJSONSchema(source, {
    target: 'openapi-3.0',
    // Output mode forbids additional properties, so a new field would break installed apps.
    io: 'input',
    override: ({ jsonSchema }) => {
      // zod repeats each format, as a long pattern or as a keyword that OpenAPI 3.0 lacks.
      if (jsonSchema.format !== undefined) {
        delete jsonSchema.pattern;
        delete jsonSchema.contentEncoding;
      }
    },
  });

  return { schema, components: definitions ?? {} };
}
