import axios from 'axios';

import { type ApiClient, createApiClient } from '@/lib/api/client';
import type { LoginRequest } from '@/lib/api/generated';

// The default adapter would send these local requests through HTTP_PROXY.
const adapter = axios.getAdapter('fetch');

/** Signs in and returns the app's API client with that user's token. */
export async function openApiSession(
  baseUrl: string,
  { email, password }: LoginRequest,
): Promise<ApiClient> {
  const anonymousClient = createApiClient({ baseUrl, adapter, getToken: () => null });
  const { token } = await anonymousClient.login({ email, password });

  return createApiClient({ baseUrl, adapter, getToken: () => token });
}
