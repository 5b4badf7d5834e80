import type { GestureResponderEvent } from 'react-native';

import { goTo } from './navigation';
import { openWebLink } from './openWebLink';

export interface LinkProps {
  role: 'link';
  onPress?(event: GestureResponderEvent): void;
}

/** Makes a Pressable or Text a link to an app path, or to a page outside the app. */
export function linkProps(href: string, beforeOpening?: () => void): LinkProps {
  return {
    role: 'link',
    onPress() {
      beforeOpening?.();
      if (href.startsWith('/')) goTo(href);
      else openWebLink(href);
    },
  };
}
