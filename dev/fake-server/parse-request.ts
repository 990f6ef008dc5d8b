import { zPhotoRequest } from '@/lib/api/generated/zod.gen';

import type { FakeRequest } from './endpoint';

interface RawRequest {
  method: string;
  url: string;
  authorization: unknown;
  body: string | { getAll(name: string): unknown[] } | undefined;
}

function parseBody(body: RawRequest['body']): unknown {
  if (!body) {
    return undefined;
  }

  if (typeof body === 'string') {
    return JSON.parse(body);
  }

  return Object.fromEntries(
    Object.keys(zPhotoRequest.shape).map((name) => [name, body.getAll(name)[0]]),
  );
}

export function parseRequest({ method, url, authorization, body }: RawRequest): FakeRequest {
  const { pathname, searchParams } = new URL(url, 'http://localhost');

  return {
    method: method.toUpperCase(),
    path: pathname,
    query: Object.fromEntries(searchParams),
    token: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
    body: parseBody(body),
  };
}
