/** The provider's answer, which always repeats the request's `state`. */
const SIGN_IN_ANSWER = /^[^?]*\/sign-in\/?\?(.*&)?state=/;

/**
 * Android delivers the provider's answer as a link, to the router as well as to the sign-in screen that is waiting for
 * it. Following it would replace that screen's `next`, and so lose the link that the person came for.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return !initial && SIGN_IN_ANSWER.test(path) ? null : path;
}
