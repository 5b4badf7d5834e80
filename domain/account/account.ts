import type { Circle } from '@/domain/people/circle';
import type { User } from '@/domain/people/user';

/** `accounts/{uid}`: the server's word on an account, checked on every use because a token outlives its revoking. */
export interface Standing {
  state: 'active' | 'suspended' | 'deleted';
  /** Writes are refused until then, after a generous rate limit was passed. */
  pausedUntil: number | null;
}

/** What the app needs to know of the signed-in person. There is none until onboarding ends. */
export interface AccountView {
  user: User;
  standing: Standing;
  circle: Circle;
}
