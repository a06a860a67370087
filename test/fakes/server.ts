import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { apiClient } from '../../src/api/client';
import { buildOwnUser } from '../support/builders';

export const NETWORK_FAILURE = { errorCode: 'ERR_NETWORK' };
export const TIMEOUT = { errorCode: 'ETIMEDOUT' };

export function buildErrorReply(status, code, fields = undefined) {
  return { status, data: { code, message: code, fields } };
}

export function buildPageReply(items, fields = {}) {
  return { data: { items, nextCursor: null, ...fields } };
}

/** A route handler whose replies the test sends, oldest request first. */
export function createDeferredRoute() {
  const resolvers = [];
  return {
    handler: () => new Promise(resolve => resolvers.push(resolve)),
    sendReply: reply => act(async () => resolvers.shift()(reply)),
  };
}

/**
 * Replaces the transport of the axios client. A route such as `GET /me` maps to a reply,
 * `{status?, data?, headers?}` or one of the failures above, or to a function that returns one.
 */
export function installFakeServer(initialRoutes = {}) {
  const routes = {
    'GET /me': { data: buildOwnUser() },
    'GET /notifications': buildPageReply([], { unreadCount: 0 }),
    'GET /spots': { data: { items: [], isCapped: false } },
    'POST /me/push-tokens': { status: 204 },
    ...initialRoutes,
  };
  const requests = [];

  apiClient.defaults.adapter = async config => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      params: config.params,
      headers: config.headers,
      signal: config.signal,
    };
    requests.push(request);

    const handler = routes[request.route] ?? buildErrorReply(404, 'not_found');
    const reply =
      typeof handler === 'function' ? await handler(request) : handler;
    if (reply.errorCode) {
      throw new AxiosError(reply.errorCode, reply.errorCode, config);
    }
    const response = { status: 200, headers: {}, config, ...reply };
    if (response.status >= 400) {
      throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, {}, response);
    }
    return response;
  };

  return {
    routes,
    getRequests: route => requests.filter(request => request.route === route),
  };
}
