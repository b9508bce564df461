import {
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
  create,
  isAxiosError,
} from "axios";

import { ApiError, ConnectionError } from "./api-error";
import type { ErrorBody } from "./api-types";

/** The version of the record schemas that this build knows. The server refuses older ones. */
export const SCHEMA_VERSION = 1;

const DEFAULT_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  httpAdapter?: AxiosAdapter;
  /** Aborts every running and later request of the client. */
  signal?: AbortSignal;
}

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  "method" | "url" | "params" | "data" | "timeout" | "responseType"
> {
  sessionToken?: string;
}

export interface ApiClient {
  /** Resolves to the response body; rejects with an `ApiError` or a `ConnectionError`. */
  sendRequest<Body>(request: ApiRequest): Promise<Body>;
}

export function createApiClient({ baseUrl, httpAdapter, signal }: ApiClientOptions): ApiClient {
  const httpClient = create({
    baseURL: baseUrl,
    adapter: httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: { "X-Schema-Version": SCHEMA_VERSION },
  });

  return {
    async sendRequest<Body>({ sessionToken, ...config }: ApiRequest) {
      const headers = sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
      try {
        const response = await httpClient.request<Body>({ ...config, headers, signal });
        return response.data;
      } catch (error) {
        throw convertError(error);
      }
    },
  };
}

function convertError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  // A body that was cut off leaves a response with a success status on the error.
  if (!error.response || error.response.status < 400) {
    return new ConnectionError(error.message);
  }
  const body = readErrorBody(error.response);
  return new ApiError(error.response.status, body?.code, body?.message ?? error.message);
}

function readErrorBody({ config, data }: AxiosResponse): Partial<ErrorBody> | null {
  if (!config.responseType) {
    return data;
  }
  // A request for text or bytes receives its error in that form. A proxy's error page is not JSON.
  const isText = config.responseType === "text";
  try {
    return JSON.parse(isText ? data : new TextDecoder().decode(new Uint8Array(data)));
  } catch {
    return null;
  }
}
