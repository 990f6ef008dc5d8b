import { createApiClient, type ApiClient } from '@/lib/api/client';

/** A client whose every request gets a 200 with the body `data`. */
export function createStubbedClient(data: unknown): ApiClient {
  return createApiClient({
    baseUrl: 'https://api.test',
    getToken: () => 'token',
    adapter: async (config) => ({ status: 200, statusText: '', headers: {}, config, data }),
  });
}
