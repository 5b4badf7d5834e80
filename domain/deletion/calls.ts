import type { NoInput } from '@/domain/schemas';

declare module '@/domain/calls' {
  interface Calls {
    /** Ends the account and its sign-in at once. The rest is erased in the background. */
    deleteAccount: { input: NoInput; output: null };
  }
}
