import type { Caller, CallInput, CallName, CallOutput } from '@/domain/calls';
import { SECOND_MS } from '@/domain/time';
import type { FirebaseConnection } from '@/lib/firebase/connection';

const FIRST_PAGE = { section: 'forYou' } as const;
/** A Feed that opens later than this was not the first screen, and asks for itself. */
const FRESH_FOR_MS = 3 * SECOND_MS;

/** Asks for the feed's first page now, while the account loads and the screens are built. The Feed's own call gets the answer. */
export function withFeedHeadStart(firebase: FirebaseConnection): FirebaseConnection {
  // It follows the account's request, which the screens wait for first. If it fails, the Feed asks for itself.
  let early: Promise<unknown> | null = firebase.identity
    .token()
    .then(() => new Promise((resolve) => setTimeout(resolve)))
    .then(() => firebase.call('readFeed', FIRST_PAGE))
    .catch(() => null);
  void early.then(() => setTimeout(() => (early = null), FRESH_FOR_MS));

  const call: Caller = async <Name extends CallName>(name: Name, input: CallInput<Name>) => {
    if (!early || name !== 'readFeed' || JSON.stringify(input) !== JSON.stringify(FIRST_PAGE))
      return firebase.call(name, input);
    const answer = early as Promise<CallOutput<Name> | null>;
    early = null;
    return (await answer) ?? firebase.call(name, input);
  };
  return { ...firebase, call };
}
