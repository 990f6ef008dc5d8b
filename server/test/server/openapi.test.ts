import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { SERVER_DIRECTORY } from '../../src/config/config.js';
import { createOpenApiDocument } from '../../src/openapi/openapi-document.js';

it('openapi.json matches the code (npm run openapi regenerates it)', async () => {
  const committedJson = await readFile(join(SERVER_DIRECTORY, 'openapi.json'), 'utf8');

  expect(JSON.parse(committedJson)).toEqual(await createOpenApiDocument());
});
