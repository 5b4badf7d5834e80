import { getLinkingURL } from 'expo-linking';

/** Whether the app was opened by its icon rather than by a link to some screen. */
export function opensOnFeed(): boolean {
  return !getLinkingURL();
}
