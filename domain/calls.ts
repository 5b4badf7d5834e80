import type { AccountView } from './account/account';
import type { NoInput } from './schemas';

/**
 * The callable functions, by name. Each feature adds its own in `domain/<feature>/calls.ts` by declaration merging, so
 * the app's calls and the server's handlers are checked against one type, and the app loads no schema to make a call.
 */
export interface Calls {
  getAccount: { input: NoInput; output: AccountView | null };
}

export type CallName = keyof Calls;
export type CallInput<Name extends CallName> = Calls[Name]['input'];
export type CallOutput<Name extends CallName> = Calls[Name]['output'];

/** Calls a function as the signed-in person. Rejects with a `Refusal` when the answer is a final no. */
export type Caller = <Name extends CallName>(name: Name, input: CallInput<Name>) => Promise<CallOutput<Name>>;

/** The functions are deployed as one group, whose name prefixes theirs. */
export function deployedName(name: CallName): string {
  return `wrenwire-${name}`;
}
