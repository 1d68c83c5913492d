import type { components } from './schema';

type Problem = components['schemas']['Problem'];

/** The server answered with a problem document. */
export class ApiError extends Error {
  constructor(readonly problem: Problem) {
    super(`Request failed with status ${problem.status}, code ${problem.code}`);
  }

  get code(): string {
    return this.problem.code;
  }
}

/** No answer came from the Tendfold server: offline, a timeout, or a proxy's or hotspot's own page. */
export class NetworkError extends Error {
  constructor(cause?: unknown) {
    super('The server is unreachable', { cause });
  }
}

/** Converts the parsed body of a failed response. */
export function toRequestError(body: unknown): ApiError | NetworkError {
  const isProblem = typeof body === 'object' && body !== null && 'code' in body && 'status' in body;
  return isProblem ? new ApiError(body as Problem) : new NetworkError();
}

/** Whether repeating the same request can never succeed. 401 is excluded, because signing in again fixes it. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.problem.status < 500 && ![401, 408, 429].includes(error.problem.status)
  );
}
