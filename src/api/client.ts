import axios, { type AxiosInstance, AxiosError, isAxiosError } from 'axios';
import { createContext, use } from 'react';

import { recordFailure, recordReply } from './connection';

/** The server answers within 5 s. The rest allows for a weak signal. */
const REQUEST_TIMEOUT_MS = 15_000;

/** Statuses that a proxy sends when it cannot reach the server. */
const GATEWAY_STATUSES = [502, 504];

export type ApiClientOptions = {
  baseUrl: string;
  /** Supplies the session token. The public client has none, so checking conditions never sends it. */
  getToken?: () => string | null;
  /** Called with the token that the server refused. */
  onUnauthorized?: (token: string) => void;
};

/** The HTTP status of a failed request, or undefined when no reply arrived. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function createApiClient({ baseUrl, getToken, onUnauthorized }: ApiClientOptions): AxiosInstance {
  // `indexes: null` serializes an array as beachIds=a&beachIds=b.
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });

  const sendTimes = new WeakMap<object, number>();

  client.interceptors.request.use((request) => {
    sendTimes.set(request, Date.now());
    const token = getToken?.();
    if (token) request.headers.setAuthorization(`Bearer ${token}`, false);
    return request;
  });

  client.interceptors.response.use(
    (response) => {
      recordReply();
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error) || !error.config || error.code === AxiosError.ERR_CANCELED) throw error;
      const status = getErrorStatus(error);
      if (status !== undefined && !GATEWAY_STATUSES.includes(status)) recordReply();
      else recordFailure(sendTimes.get(error.config) ?? Date.now());

      const authorization = error.config.headers.Authorization;
      if (status === 401 && typeof authorization === 'string') {
        onUnauthorized?.(authorization.replace('Bearer ', ''));
      }
      throw error;
    },
  );
  return client;
}

export const ApiContext = createContext<AxiosInstance | null>(null);

/** The client for public routes. */
export function useApi(): AxiosInstance {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi requires an ApiContext provider.');
  return api;
}
