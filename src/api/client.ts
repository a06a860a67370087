import axios, { type AxiosError } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/limits';
import { ApiError, createResponseError } from './errors';

export interface ApiCredentials {
  token: string;
  /** Called when the server refuses `token`. */
  onUnauthorized(): void;
}

let credentials: ApiCredentials | null = null;

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function setApiCredentials(value: ApiCredentials | null): void {
  credentials = value;
}

export function getAuthorizationHeader(): string | undefined {
  return credentials ? `Bearer ${credentials.token}` : undefined;
}

/** A late 401 for an earlier token must not end the current sign-in. */
export function reportUnauthorized(authorizationHeader: unknown): void {
  if (authorizationHeader === getAuthorizationHeader()) {
    credentials?.onUnauthorized();
  }
}

function convertAxiosError(error: AxiosError): never {
  const { response, config, code, message } = error;
  if (code === 'ERR_CANCELED') {
    throw error;
  }
  if (!response) {
    throw new ApiError(null, {
      code: code === 'ETIMEDOUT' ? 'timeout' : 'network',
      message,
    });
  }
  if (response.status === 401) {
    reportUnauthorized(config?.headers.Authorization);
  }
  throw createResponseError(
    response.status,
    response.data,
    response.headers['retry-after'],
  );
}

// Synchronous, so that a request carries the token of the account that made it.
apiClient.interceptors.request.use(
  config => {
    config.headers.Authorization = getAuthorizationHeader();
    return config;
  },
  null,
  { synchronous: true },
);
apiClient.interceptors.response.use(null, convertAxiosError);
