import type { FakeAccount, FakeData } from './data';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string | undefined>;
  token: string | null;
  /** The parsed JSON body, or the fields of a multipart body. */
  body: unknown;
}

export interface FakeResponse {
  status: number;
  /** The body as it is transmitted. */
  text: string;
}

/** What the handler of an authenticated endpoint receives. */
export interface Call extends FakeRequest {
  data: FakeData;
  account: FakeAccount;
  /** The id in the path, if the endpoint has one. */
  pathId: string | undefined;
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`Fake server responded with ${code}`);
  }
}

/** Responds with 404 `<name>_not_found` when no row has `id`. */
export function getRow<Row extends { id: string }>(
  rows: Row[],
  id: string | undefined,
  name: string,
): Row {
  const row = rows.find((candidate) => candidate.id === id);

  if (!row) {
    throw new HttpError(404, `${name}_not_found`);
  }

  return row;
}
