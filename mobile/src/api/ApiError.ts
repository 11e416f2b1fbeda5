import { errorCodeValues, type ErrorCode, type FieldError, type Problem } from './schema';

/** The server's error codes, plus the two failures in which no response arrives. */
export type ApiErrorCode = ErrorCode | 'no_connection' | 'timeout';

interface ApiErrorDetails {
  status?: number;
  detail?: string;
  fieldErrors?: FieldError[];
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** The error of every failed API request. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or undefined when no response arrived. */
  readonly status: number | undefined;
  readonly fieldErrors: FieldError[];
  readonly retryAfterSeconds: number | undefined;
  /** For `rate_limited`, when the limit ends on the device clock. */
  readonly rateLimitEndMs: number | undefined;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    super(details.detail ? `${code}: ${details.detail}` : code, { cause: details.cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status;
    this.fieldErrors = details.fieldErrors ?? [];
    this.retryAfterSeconds = details.retryAfterSeconds;
    if (code === 'rate_limited' && details.retryAfterSeconds !== undefined) {
      this.rateLimitEndMs = Date.now() + details.retryAfterSeconds * 1000;
    }
  }

  /** Whether the same request can succeed later: no response, 408, 429 or 5xx. */
  get isTransient(): boolean {
    if (this.status === undefined) {
      return this.code === 'no_connection' || this.code === 'timeout';
    }
    return this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** Returns the code to translate for any thrown value. */
export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function createProblemError(problem: Problem): ApiError {
  // A newer server can send a code for which this build has no translation.
  const code = errorCodeValues.includes(problem.code) ? problem.code : 'internal_error';
  return new ApiError(code, {
    status: problem.status,
    detail: problem.detail,
    fieldErrors: problem.field_errors,
    retryAfterSeconds: problem.retry_after_seconds,
  });
}

/** Converts an error response. A body without problem details comes from a proxy. */
export function parseErrorResponse(status: number, body: string): ApiError {
  const problem = parseProblem(body);
  return problem ? createProblemError(problem) : new ApiError('service_unavailable', { status });
}

function parseProblem(body: string): Problem | undefined {
  try {
    const problem = JSON.parse(body) as Problem | null;
    return problem?.code ? problem : undefined;
  } catch {
    return undefined;
  }
}
