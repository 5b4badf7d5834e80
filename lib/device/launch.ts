/** For a first screen that has no list, or whose list is slow. */
const LONGEST_LAUNCH_MS = 1500;

let finish: () => void;
const launched = new Promise<void>((resolve) => (finish = resolve));

/** Says that the first screen has content on show. */
export function markLaunched(): void {
  // A frame and a task later, so that the content is painted before other work takes the thread.
  requestAnimationFrame(() => setTimeout(finish));
}

/** Resolves once work that the first screen doesn't need can run without delaying it. */
export function afterLaunch(): Promise<void> {
  const timer = setTimeout(finish, LONGEST_LAUNCH_MS);
  return launched.then(() => clearTimeout(timer));
}
