import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';

import type { ThreadRow } from '@/lib/chat/thread';

/** Within this many points of the newest message, the list counts as being at it. */
const NEAR_END = 48;

interface FollowEnd {
  atEnd: boolean;
  toEnd(): void;
  listProps: Pick<FlashListProps<ThreadRow>, 'onScroll' | 'onLayout' | 'onContentSizeChange'> & {
    ref: RefObject<FlashListRef<ThreadRow> | null>;
  };
}

/**
 * Keeps the newest message in view as messages arrive and the keyboard opens, until the person scrolls up. Sending
 * something, which changes `lastSentId`, brings them back.
 */
export function useFollowEnd(lastSentId: string | undefined): FollowEnd {
  const ref = useRef<FlashListRef<ThreadRow>>(null);
  const place = useRef({ following: true, offset: 0 });
  const [atEnd, setAtEnd] = useState(true);

  const follow = useCallback(() => {
    if (place.current.following) ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  const toEnd = useCallback(() => {
    place.current.following = true;
    setAtEnd(true);
    follow();
  }, [follow]);

  useEffect(() => {
    if (lastSentId) toEnd();
  }, [lastSentId, toEnd]);

  return {
    atEnd,
    toEnd,
    listProps: {
      ref,
      onLayout: follow,
      onContentSizeChange: follow,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const nearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END;
        // The end also moves away when the content grows, which is not the person's doing.
        const following = nearEnd || (place.current.following && contentOffset.y >= place.current.offset);
        place.current = { following, offset: contentOffset.y };
        setAtEnd(following);
      },
    },
  };
}
