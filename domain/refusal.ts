/** The callable protocol's codes for a request that is wrong or not allowed. */
export type RefusalCode =
  | 'invalid-argument'
  | 'permission-denied'
  | 'not-found'
  | 'already-exists'
  | 'failed-precondition'
  | 'resource-exhausted';

/** A refusal as plain data, for documents and the store. */
export interface RefusalReason {
  code: RefusalCode;
  /** A sentence fit to show to the person. */
  message: string;
  /** When the same request could succeed, for rate limits. */
  retryAt: number | null;
}

/** A final "no": repeating the request will not help. Every other error is treated as passing, and may be retried. */
export class Refusal extends Error implements RefusalReason {
  readonly code: RefusalCode;
  readonly retryAt: number | null;

  constructor(code: RefusalCode, message: string, retryAt: number | null = null) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.retryAt = retryAt;
  }

  toReason(): RefusalReason {
    return { code: this.code, message: this.message, retryAt: this.retryAt };
  }
}

/** What to tell the person about any failure. */
export function describeFailure(error: unknown): string {
  return error instanceof Refusal ? error.message : 'Couldn’t reach Wrenwire. Check your connection and try again.';
}
