import axios, { type AxiosError, type AxiosInstance } from 'axios';

import type { LoginRequest, PhotoRequest, Session } from '@/lib/api/generated';

function throwRequestError({ config, message, response }: AxiosError): never {
  throw new Error(`${config?.url}: ${message} ${JSON.stringify(response?.data ?? '')}`);
}

/** Signs in and returns a client that sends that user's token. */
export async function openApiSession(
  apiUrl: string,
  { email, password }: LoginRequest,
): Promise<AxiosInstance> {
  const client = axios.create({ baseURL: apiUrl, proxy: false });
  client.interceptors.response.use(null, throwRequestError);

  const { data: session } = await client.post<Session>('/auth/login', { email, password });
  client.defaults.headers.common.Authorization = `Bearer ${session.token}`;

  return client;
}

export async function postPhoto(
  client: AxiosInstance,
  procedureId: string,
  photo: PhotoRequest,
): Promise<void> {
  await client.post(`/procedures/${procedureId}/photos`, axios.toFormData(photo, new FormData()));
}
