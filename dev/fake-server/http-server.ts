import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { arrayBuffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FakeRequest } from './endpoint';
import type { FakeServer } from './fake-server';
import type { Fault } from './faults';
import { parseRequest } from './parse-request';

const FAULT_PATH_PREFIX = '/fault/';

const FAULTS_BY_NAME = new Map<string, Fault | null>([
  ['none', null],
  ['delay', { delayMs: 5000 }],
  ['drop', 'drop'],
  ['lose_response', 'lose_response'],
  ['hang', 'hang'],
  ['captive_portal', 'captive_portal'],
  ['400', 400],
  ['401', 401],
  ['403', 403],
  ['500', 500],
]);

async function readRequest(message: IncomingMessage): Promise<FakeRequest> {
  const { authorization, 'content-type': contentType = '' } = message.headers;
  const content = new Response(await arrayBuffer(message), {
    headers: { 'Content-Type': contentType },
  });
  const body = contentType.startsWith('multipart/')
    ? await content.formData()
    : await content.text();

  return parseRequest({
    method: message.method ?? 'GET',
    url: message.url ?? '/',
    authorization,
    body,
  });
}

function setFaultByName(fakeServer: FakeServer, name: string, response: ServerResponse): void {
  const fault = FAULTS_BY_NAME.get(name);

  if (fault === undefined) {
    const names = [...FAULTS_BY_NAME.keys()].join(', ');
    response.writeHead(400).end(`fault must be one of ${names}, received ${name}\n`);
    return;
  }

  fakeServer.setFault(fault);
  response.writeHead(204).end();
}

async function serveRequest(
  fakeServer: FakeServer,
  message: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const request = await readRequest(message);

  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');

  if (request.method === 'OPTIONS') {
    response.writeHead(204).end();
    return;
  }

  if (request.method === 'PUT' && request.path.startsWith(FAULT_PATH_PREFIX)) {
    setFaultByName(fakeServer, request.path.slice(FAULT_PATH_PREFIX.length), response);
    return;
  }

  const delivery = fakeServer.receiveRequest(request);

  if (delivery === 'drop') {
    response.destroy();
  } else if (delivery !== 'hang') {
    await sleep(delivery.delayMs);
    response
      .writeHead(delivery.response.status, { 'Content-Type': 'application/json' })
      .end(delivery.response.text);
  }
}

/** Serves `fakeServer` on `port`. `PUT /fault/<name>` sets its fault. */
export async function startFakeHttpServer(fakeServer: FakeServer, port: number): Promise<Server> {
  const server = createServer((message, response) => {
    serveRequest(fakeServer, message, response).catch((error: unknown) => {
      response.writeHead(500).end(String(error));
    });
  });

  await once(server.listen(port), 'listening');

  return server;
}
