import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';

export interface RecordedRequest {
  /** Such as `GET /seminars`. */
  route: string;
  params: Record<string, unknown> | undefined;
  body: unknown;
  accessToken: string | undefined;
}

class Failure {
  constructor(
    readonly status: number | null,
    readonly body?: unknown,
  ) {}
}

/** A reply with an error status, such as `fail(409, 'duplicate_booking', { bookingId })`. */
export function fail(status: number, code?: string, details = {}) {
  return new Failure(status, { code, ...details });
}

export function failValidation(field: string, code: string) {
  return fail(422, 'validation_failed', {
    fieldErrors: [{ field, code, message: code }],
  });
}

/** A reply that never arrives: a timeout or a broken connection. */
export const noResponse = new Failure(null);

/** A reply that the test delivers later, through `resolve`. */
export function createDeferredReply() {
  let resolve: (reply: unknown) => void = () => {};
  const promise = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

function recordRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: config.params,
    body: config.data && JSON.parse(config.data),
    accessToken: config.headers.Authorization?.toString().replace(
      'Bearer ',
      '',
    ),
  };
}

/** A scripted axios adapter. A route without a reply answers 404. */
export function createFakeServer() {
  const repliesByRoute = new Map<string, unknown>();
  const requests: RecordedRequest[] = [];
  let isDown = false;

  async function getReply(request: RecordedRequest) {
    if (isDown) {
      return noResponse;
    }
    if (!repliesByRoute.has(request.route)) {
      return fail(404, 'not_found');
    }
    const reply = repliesByRoute.get(request.route);
    return typeof reply === 'function' ? reply(request) : reply;
  }

  const adapter: AxiosAdapter = async config => {
    const request = recordRequest(config);
    requests.push(request);
    const reply = await getReply(request);
    const response = { config, headers: {}, statusText: '' };
    if (!(reply instanceof Failure)) {
      return { ...response, status: 200, data: JSON.stringify(reply ?? null) };
    }
    const { status, body } = reply;
    throw new AxiosError(
      `${request.route} failed with status ${status}`,
      undefined,
      config,
      undefined,
      status ? { ...response, status, data: body } : undefined,
    );
  };

  return {
    adapter,
    requests,
    /** A reply is a body, a failure, a promise of either, or a function of the request that returns one. */
    reply(replies: Record<string, unknown>) {
      Object.entries(replies).forEach(([route, reply]) =>
        repliesByRoute.set(route, reply),
      );
    },
    listRequests: (route: string) =>
      requests.filter(request => request.route === route),
    setDown(nextIsDown: boolean) {
      isDown = nextIsDown;
    },
  };
}
