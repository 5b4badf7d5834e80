import { isWebLink } from '@/domain/text/webLink';

import type { LinkProps } from './linkProps';
import { goTo } from './navigation';

const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer' };

/** A real anchor, so that a link can be copied or opened in a new tab. A plain click stays inside the app. */
export function linkProps(href: string, beforeOpening?: () => void): LinkProps & { href?: string; hrefAttrs?: object } {
  if (isWebLink(href)) return { role: 'link', href, hrefAttrs: NEW_TAB, onPress: () => beforeOpening?.() };
  if (!href.startsWith('/')) return { role: 'link' };
  return {
    role: 'link',
    href,
    onPress(event) {
      const { metaKey, ctrlKey, shiftKey, altKey } = event.nativeEvent as unknown as MouseEvent;
      if (metaKey || ctrlKey || shiftKey || altKey) return;
      event.preventDefault();
      beforeOpening?.();
      goTo(href);
    },
  };
}
