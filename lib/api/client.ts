import { z, type ZodType } from 'zod';

import type {
  GetPhotoData,
  GetRouteData,
  ListFlaggedProceduresData,
  LocationRequest,
  LoginRequest,
  PasswordChangeRequest,
  PhotoRequest,
  ProcedureRequest,
  ReassignRequest,
} from './generated';
import * as schemas from './generated/zod.gen';
import { sendWithProgressTimeout } from './progress-timeout';
import { createAuthHeaders, createRequestSender, type ApiClientOptions } from './request';
import { flaggedProcedurePageSchema, procedureSchema, routeBundleSchema } from './response-schemas';

export type ApiClient = ReturnType<typeof createApiClient>;

export type PhotoMetadata = Omit<PhotoRequest, 'file'> & { procedureId: string };

export type PhotoSize = NonNullable<GetPhotoData['query']>['size'];

const emptyBodySchema = z.literal('').nullish();

function requireEchoedId<Body extends { id: string }>(
  schema: ZodType<Body>,
  id: string,
): ZodType<Body> {
  return schema.refine((body) => body.id === id);
}

function createPhotoForm(fields: Omit<PhotoRequest, 'file'>): FormData {
  const form = new FormData();

  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined) {
      form.append(name, String(value));
    }
  }

  return form;
}

export function createApiClient(options: ApiClientOptions) {
  const { sendPublicRequest, sendRequest, getUri } = createRequestSender(options);

  function sendPost<Body>(url: string, data: unknown, schema: ZodType<Body>, signal?: AbortSignal) {
    return sendRequest({ method: 'POST', url, data, signal }, schema);
  }

  return {
    getHealth: (signal?: AbortSignal) =>
      sendPublicRequest({ url: '/health', signal }, schemas.zHealth),

    login: (data: LoginRequest) =>
      sendPublicRequest({ method: 'POST', url: '/auth/login', data }, schemas.zSession),

    async logout(): Promise<void> {
      await sendPost('/auth/logout', undefined, emptyBodySchema);
    },

    async changePassword(request: PasswordChangeRequest): Promise<void> {
      await sendPost('/auth/password', request, emptyBodySchema);
    },

    getRoute: (params: GetRouteData['query'], signal?: AbortSignal) =>
      sendRequest({ url: '/routes', params, signal }, routeBundleSchema),

    getRouteStatus: (date: string, signal?: AbortSignal) =>
      sendRequest({ url: '/routes/status', params: { date }, signal }, schemas.zRouteStatusReport),

    createProcedure: (request: ProcedureRequest, signal?: AbortSignal) =>
      sendPost('/procedures', request, requireEchoedId(procedureSchema, request.id), signal),

    createLocation: (request: LocationRequest, signal?: AbortSignal) =>
      sendPost(
        '/locations',
        request,
        requireEchoedId(schemas.zLocationReceipt, request.id),
        signal,
      ),

    uploadPhoto(
      { procedureId, ...fields }: PhotoMetadata,
      appendFile: (form: FormData, fieldName: string) => void,
      signal?: AbortSignal,
    ) {
      const data = createPhotoForm(fields);
      appendFile(data, 'file');

      const url = `/procedures/${procedureId}/photos`;
      const headers = { 'Content-Type': 'multipart/form-data' };
      const schema = requireEchoedId(schemas.zPhotoReceipt, fields.id);

      return sendWithProgressTimeout(
        (config) => sendRequest({ ...config, method: 'POST', url, headers, data }, schema),
        signal,
      );
    },

    /** The image source of an uploaded photo. */
    getPhotoSource: (remoteUrl: string, size: PhotoSize) => ({
      uri: getUri({ url: remoteUrl, params: { size }, allowAbsoluteUrls: false }),
      headers: createAuthHeaders(options.getToken()),
    }),

    reassignVisit: (visitId: string, request: ReassignRequest) =>
      sendPost(`/visits/${encodeURIComponent(visitId)}/reassign`, request, schemas.zReassignment),

    getTeamSummary: (date: string, signal?: AbortSignal) =>
      sendRequest({ url: '/collectors/summary', params: { date }, signal }, schemas.zTeamSummary),

    listFlaggedProcedures: (params: ListFlaggedProceduresData['query'], signal?: AbortSignal) =>
      sendRequest({ url: '/procedures/flagged', params, signal }, flaggedProcedurePageSchema),

    reviewProcedure: (procedureId: string) =>
      sendPost(`/procedures/${encodeURIComponent(procedureId)}/review`, undefined, procedureSchema),
  };
}
