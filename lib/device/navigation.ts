import { router } from 'expo-router';

import { routes } from '@/domain/routes';

const DOUBLE_TAP_MS = 400;
const TAB_PATHS: readonly string[] = [routes.feed, routes.reels, routes.chats, routes.notifications, routes.ownProfile];

let last = { href: '', at: 0 };

/** Opens a screen. A tab is returned to rather than stacked, and a double tap opens one screen. */
export function goTo(href: string): void {
  if (TAB_PATHS.includes(href)) {
    if (router.canDismiss()) router.dismissTo(href);
    else router.navigate(href);
  } else if (href !== last.href || Date.now() - last.at > DOUBLE_TAP_MS) {
    router.push(href);
  }
  last = { href, at: Date.now() };
}

/** A screen opened from a link has nothing behind it, and goes to `fallback`. */
export function goBack(fallback: string = routes.feed): void {
  last = { href: '', at: 0 };
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
