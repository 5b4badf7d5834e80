import { router, useNavigationContainerRef, useUnstableGlobalHref } from 'expo-router';
import { useLayoutEffect } from 'react';

import { routes } from '@/domain/routes';

const DOUBLE_TAP_MS = 400;
const TAB_PATHS: readonly string[] = [routes.feed, routes.reels, routes.chats, routes.notifications, routes.ownProfile];

let last = { href: '', at: 0 };
let addressNow = (): string => '';

/** The router adds the parameters of the link that opened the app to the address of every later screen. */
function withOnly(params: object, href: string): string {
  const [path = '', query = ''] = href.split('?');
  const own = query.split('&').filter((pair) => Object.hasOwn(params, pair.replace(/=.*/, '')));
  return own.length > 0 ? `${path}?${own.join('&')}` : path;
}

/** Tells `goTo` which screen is showing, which the router says only to components. */
export function AddressTracker(): null {
  const href = useUnstableGlobalHref();
  const navigation = useNavigationContainerRef();
  useLayoutEffect(() => {
    // Asked when it is needed, since the navigators can't be reached while React is committing.
    addressNow = () => {
      const route = navigation.isReady() && (navigation.getCurrentRoute() as { params?: object } | undefined);
      return route ? withOnly(route.params ?? {}, href) : href;
    };
    // A tap that comes after going back is no double tap.
    return () => {
      if (last.href === href) last = { href: '', at: 0 };
    };
  }, [href, navigation]);
  return null;
}

/** Opens a screen. A tab is returned to rather than stacked, and no screen is stacked on itself. */
export function goTo(href: string): void {
  const here = addressNow();
  if (href === here) return;
  if (TAB_PATHS.includes(href)) {
    // The tabs can themselves be dismissed when they lie over a screen that was opened from a link.
    const onTabs = TAB_PATHS.includes(here.replace(/\?.*/, ''));
    if (!onTabs && router.canDismiss()) router.dismissTo(href);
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
