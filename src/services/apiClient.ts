import {errorResponseSchema, type Route} from '@bambalina/core/api/route';
import {
  routes,
  type RouteName,
  type RouteResponse,
  type Routes,
} from '@bambalina/core/api/routes';
import {
  MAX_UPLOAD_BYTES,
  UPLOAD_TOO_LARGE_MESSAGE,
} from '@bambalina/core/api/upload';
import type {Language} from '@bambalina/core/text/language';
import axios, {type AxiosResponse} from 'axios';
import type {z} from 'zod';
import type {Connectivity, PickedFile} from '../device/Device';
import {OfflineError, RefusalError, UnreachableError} from './apiErrors';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export type RouteInput<Name extends RouteName> = {
  [
    Part in keyof Routes[Name] & ('params' | 'query' | 'body' | 'options')
  ]: z.input<Routes[Name][Part]>;
} & (Routes[Name] extends {upload: true} ? {file: PickedFile} : unknown);

interface CallOptions {
  /** Replaces the current session's token. */
  token?: string;
  signal?: AbortSignal;
}

interface UntypedInput extends CallOptions {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  file?: PickedFile;
  options?: unknown;
}

export interface ApiClient {
  call<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name> & CallOptions,
  ): Promise<RouteResponse<Name>>;
}

interface ApiClientOptions {
  apiUrl: string;
  language: Language;
  connectivity: Connectivity;
  getToken: () => string | null;
  onUnauthorized: (token: string) => Promise<void>;
}

function buildPath(
  pattern: string,
  params: Record<string, string> = {},
): string {
  return pattern.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}

function buildFormData({file, options}: UntypedInput): FormData | undefined {
  const formData = file?.toFormData();
  if (options !== undefined) {
    formData?.append('options', JSON.stringify(options));
  }
  return formData;
}

function toResponseError({status, data, headers}: AxiosResponse): Error {
  const refusal = errorResponseSchema.safeParse(data);
  return status >= 400 && refusal.success
    ? new RefusalError(
        status,
        refusal.data.code,
        refusal.data.message,
        Number(headers['retry-after']) || 0,
      )
    : new UnreachableError(
        `Response with status ${status} does not match the route's schema.`,
      );
}

function hasExpectedContentType(
  route: Route,
  {headers}: AxiosResponse,
): boolean {
  const [mediaType = ''] = (
    route.responseContentType ?? 'application/json'
  ).split(';');
  return String(headers['content-type']).startsWith(mediaType);
}

export function createApiClient({
  apiUrl,
  language,
  connectivity,
  getToken,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    headers: {'Accept-Language': language},
    validateStatus: () => true,
  });

  async function call(name: RouteName, input: UntypedInput): Promise<unknown> {
    if (!connectivity.isOnline()) {
      throw new OfflineError(`Cannot call ${name} without a connection.`);
    }
    // The server's own refusal, without spending the upload to receive it.
    if ((input.file?.byteCount ?? 0) > MAX_UPLOAD_BYTES) {
      throw new RefusalError(
        413,
        'file_too_large',
        UPLOAD_TOO_LARGE_MESSAGE[language],
      );
    }
    const route: Route = routes[name];
    const token = input.token ?? getToken();
    const response = await http
      .request({
        method: route.method,
        url: buildPath(route.path, input.params),
        params: input.query,
        data:
          buildFormData(input) ??
          input.body ??
          (route.method === 'GET' ? undefined : {}),
        headers: {
          ...(token && {Authorization: `Bearer ${token}`}),
          ...(input.file && {'Content-Type': 'multipart/form-data'}),
        },
        timeout: input.file ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        signal: input.signal,
      })
      .catch((error: Error) => {
        throw new UnreachableError(`${name} failed: ${error.message}`);
      });

    if (response.status === 200 && hasExpectedContentType(route, response)) {
      const result = route.response.safeParse(response.data);
      if (result.success) {
        return result.data;
      }
    }
    const error = toResponseError(response);
    if (error instanceof RefusalError && error.status === 401 && token) {
      await onUnauthorized(token);
    }
    throw error;
  }

  // The route table ties each name to its input and response types.
  return {call: call as ApiClient['call']};
}
