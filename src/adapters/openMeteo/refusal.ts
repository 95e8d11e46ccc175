export type RefusalCause =
  | 'timeout'
  | 'unreachable'
  | 'network-error'
  | 'response-too-large'
  | 'rate-limited'
  | 'server-error'
  | 'request-rejected'
  | 'invalid-json'
  | 'error-response'
  | 'location-count-mismatch'
  | 'location-id-mismatch'
  | 'invalid-location'
  | 'empty-location';

/** The reason why a response, or one location's part of it, yields no conditions. */
export type Refusal = { kind: 'refused'; cause: RefusalCause; detail: string };

export function createRefusal(cause: RefusalCause, detail: string): Refusal {
  return { kind: 'refused', cause, detail };
}
