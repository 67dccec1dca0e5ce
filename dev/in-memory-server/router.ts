import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

/** Throw it from a handler to answer with an API error. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: Record<string, unknown>;

  constructor(status: number, code: string, details: Record<string, unknown> = {}) {
    super(`HTTP ${status} ${code}`);
    this.status = status;
    this.body = { code, message: this.message, ...details };
  }
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface ServerRequest<Body = unknown> {
  method: Method;
  /** Without `/api/v1`. */
  path: string;
  /** The values of the pattern's `{name}` segments. */
  params: Record<string, string>;
  query: Record<string, string | undefined>;
  body: Body;
  token: string | undefined;
}

/** Returns the response body, or nothing for 204. */
export type Handler<Request> = (request: Request) => unknown;

interface Route {
  method: Method;
  pattern: RegExp;
  handler: Handler<ServerRequest>;
}

function parseRequest(config: InternalAxiosRequestConfig): ServerRequest {
  const query = Object.entries<unknown>(config.params ?? {}).filter(
    ([, value]) => value !== null && value !== undefined,
  );
  return {
    method: config.method?.toUpperCase() as Method,
    path: config.url ?? '',
    params: {},
    query: Object.fromEntries(query.map(([name, value]) => [name, String(value)])),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

/** Dispatches axios requests to handlers, without a network. */
export class Router {
  /** Every request that reached the server, oldest first. */
  readonly requests: ServerRequest[] = [];
  /** When false, every request fails without an answer. */
  isReachable = true;
  private readonly routes: Route[] = [];

  /** A later route replaces an earlier one. Returns a function that removes the route. */
  addPublicRoute<Body>(
    method: Method,
    path: string,
    handler: Handler<ServerRequest<Body>>,
  ): () => void {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const route = { method, pattern, handler: handler as Handler<ServerRequest> };
    this.routes.unshift(route);
    return () => void this.routes.splice(this.routes.indexOf(route), 1);
  }

  /** Answers the route with an error until the returned function is called. */
  failRoute(method: Method, path: string, error: HttpError): () => void {
    return this.addPublicRoute(method, path, () => Promise.reject(error));
  }

  httpAdapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { config, headers: {}, statusText: '' };
    try {
      const body = await this.dispatch(parseRequest(config));
      return {
        ...response,
        status: body === undefined ? 204 : 200,
        data: JSON.stringify(body) ?? '',
      };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const errorResponse = { ...response, status: error.status, data: error.body };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, errorResponse);
    }
  };

  private dispatch(request: ServerRequest): unknown {
    this.requests.push(request);
    const route = this.routes.find(
      ({ method, pattern }) => method === request.method && pattern.test(request.path),
    );
    if (!route) throw new HttpError(404, 'not_found');
    return route.handler({ ...request, params: { ...route.pattern.exec(request.path)?.groups } });
  }
}
