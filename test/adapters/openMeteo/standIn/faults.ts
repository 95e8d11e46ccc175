import { RATE_LIMIT_REASONS, type RateLimit } from './rateLimiter';

export type Fault =
  | { kind: 'rate-limit'; limit: RateLimit }
  | { kind: 'server-error'; status?: number }
  /** The connection fails. The request is not charged. */
  | { kind: 'network-error' }
  /** The request is charged and never answered. */
  | { kind: 'timeout' }
  /** The headers arrive and the body never does. */
  | { kind: 'stalled-body' }
  /** Status 200, with half of the JSON followed by plain text. */
  | { kind: 'truncated-body' };

export type StandInResponse = {
  status: number;
  body: string;
  /** Anything but `complete` asks the caller of `respond` to fail in that way. */
  delivery: 'complete' | 'network-error' | 'timeout' | 'stalled-body';
};

export function createErrorResponse(status: number, reason: string): StandInResponse {
  return { status, body: JSON.stringify({ error: true, reason }), delivery: 'complete' };
}

export function createRateLimitResponse(limit: RateLimit): StandInResponse {
  return createErrorResponse(429, RATE_LIMIT_REASONS[limit]);
}

/** The faults that occur after the server has charged the request call `serveRequest`. */
export function applyFault(fault: Fault, serveRequest: () => StandInResponse): StandInResponse {
  switch (fault.kind) {
    case 'rate-limit':
      return createRateLimitResponse(fault.limit);
    case 'server-error':
      return createErrorResponse(fault.status ?? 503, 'The service is overloaded');
    case 'network-error':
      return { status: 0, body: '', delivery: fault.kind };
    case 'timeout':
    case 'stalled-body':
      return { ...serveRequest(), delivery: fault.kind };
    case 'truncated-body': {
      const response = serveRequest();
      if (response.status !== 200) return response;
      const firstHalf = response.body.slice(0, response.body.length / 2);
      const body = `${firstHalf}Unexpected error while streaming data: timeoutReached`;
      return { ...response, body };
    }
  }
}
