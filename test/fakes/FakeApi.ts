import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { FakeApiRecords } from './FakeApiRecords';
import {
  buildPage,
  buildRoutes,
  type FakeError,
  FakeErrorResponse,
  type FakeHandler,
  type FakeRequest,
} from './FakeApiRoutes';

export type { FakeRequest };

/** An in-memory server behind an axios adapter. A route is a method and a path: `GET /tags/:id`. */
export class FakeApi extends FakeApiRecords {
  isReachable = true;
  responseHeaders: Record<string, string> = {};
  private readonly requests: FakeRequest[] = [];
  private readonly defaultHandlers = buildRoutes(this);
  private readonly preparedHandlers: Record<string, FakeHandler> = {};
  private readonly releaseByRoute = new Map<string, Promise<void>>();
  private readonly droppedResponseRoutes = new Set<string>();

  /** `response` is the body, or a function of the request that returns it. */
  setResponse(route: string, response: FakeHandler | object | string | undefined) {
    this.preparedHandlers[route] =
      typeof response === 'function' ? (response as FakeHandler) : () => response;
  }

  setError(route: string, error: FakeError) {
    this.setResponse(route, () => Promise.reject(new FakeErrorResponse(error)));
  }

  clearResponse(route: string) {
    delete this.preparedHandlers[route];
  }

  /** The next request of `route` is processed, but the app gets a network error. */
  dropNextResponse(route: string) {
    this.droppedResponseRoutes.add(route);
  }

  /** The requests of `route` stay in flight until the returned function is called. */
  holdRequests(route: string): () => void {
    let resolveRelease = () => {};
    this.releaseByRoute.set(route, new Promise(resolve => (resolveRelease = resolve)));
    return resolveRelease;
  }

  /** Returns the requests that the app attempted, whether or not they arrived. */
  getRequests(route?: string): FakeRequest[] {
    return this.requests.filter(request => route === undefined || matchRoute(route, request));
  }

  readonly adapter: AxiosAdapter = async config => {
    const request = parseRequest(config);
    this.requests.push(request);
    await this.waitForRelease(request, config);
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!this.isReachable || config.signal?.aborted) {
      throw networkError;
    }
    const { status, body } = await this.handleRequest(request);
    const droppedRoute = [...this.droppedResponseRoutes].find(route => matchRoute(route, request));
    if (droppedRoute) {
      this.droppedResponseRoutes.delete(droppedRoute);
      throw networkError;
    }
    const response = {
      config,
      data: JSON.stringify(body) ?? '',
      headers: this.responseHeaders,
      status,
      statusText: '',
    };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    return response;
  };

  private async waitForRelease(request: FakeRequest, { signal }: InternalAxiosRequestConfig) {
    for (const [route, release] of this.releaseByRoute) {
      if (matchRoute(route, request)) {
        const abort = new Promise(resolve => signal?.addEventListener?.('abort', resolve));
        await Promise.race([release, abort]);
      }
    }
  }

  private async handleRequest(request: FakeRequest) {
    try {
      const body = await this.callHandler(request);
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (error instanceof FakeErrorResponse) {
        return error;
      }
      throw error;
    }
  }

  private callHandler(request: FakeRequest): unknown {
    if (request.token !== null && !this.userIdByToken.has(request.token)) {
      throw new FakeErrorResponse({ status: 401, code: 'not_authenticated' });
    }
    const handlers = { ...this.defaultHandlers, ...this.preparedHandlers };
    // An exact path comes first, so that `/tags/feed` is not taken for `/tags/:id`.
    const routes = [
      `${request.method} ${request.path}`,
      ...Object.keys(this.preparedHandlers),
      ...Object.keys(this.defaultHandlers),
    ];
    for (const route of routes) {
      const match = route in handlers && matchRoute(route, request);
      if (match) {
        return handlers[route](request, match[1]);
      }
    }
    return request.method === 'GET' ? buildPage([]) : undefined;
  }
}

function matchRoute(route: string, { method, path }: FakeRequest) {
  return new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(`${method} ${path}`);
}

function parseRequest({
  data,
  headers,
  method = 'get',
  url = '',
}: InternalAxiosRequestConfig): FakeRequest {
  const { pathname, searchParams } = new URL(url);
  return {
    method: method.toUpperCase(),
    path: pathname,
    query: Object.fromEntries(searchParams),
    body: typeof data === 'string' ? JSON.parse(data) : parseForm(data),
    token: headers.get('Authorization')?.toString().replace('Bearer ', '') ?? null,
  };
}

/** `form` is React Native's FormData. */
function parseForm(form?: { getParts(): { fieldName: string; string?: string }[] } | null) {
  return form
    ? Object.fromEntries(form.getParts().map(part => [part.fieldName, part.string ?? part]))
    : undefined;
}
