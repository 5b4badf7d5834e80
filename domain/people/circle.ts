/** `circles/{uid}`: kept by the server from follows and blocks, so that one read answers both. Only its person reads it. */
export interface Circle {
  following: string[];
  /** Blocked in either direction. */
  blocked: string[];
}

export const EMPTY_CIRCLE: Circle = { following: [], blocked: [] };
