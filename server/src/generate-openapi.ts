import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SERVER_DIRECTORY } from './config/config.js';
import { createOpenApiDocument } from './openapi/openapi-document.js';

const document = await createOpenApiDocument();

await writeFile(join(SERVER_DIRECTORY, 'openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
