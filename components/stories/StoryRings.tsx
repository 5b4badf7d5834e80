import { memo, type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { routes } from '@/domain/routes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { useUser } from '@/lib/people/useUser';
import { useAppSelector } from '@/lib/store/hooks';
import { useRingOrder, useRingState } from '@/lib/stories/rings';

import { Ring } from './Ring';

/** Two screens' worth at the widest. More are drawn as the row is scrolled. */
const RINGS_AT_A_TIME = 18;

const ADD = { label: 'Add to your Story', href: routes.newStory };

function OwnRing(): ReactElement {
  const uid = useAppSelector(selectViewerId);
  const empty = useRingState(uid) === 'none';
  const opens = empty ? ADD : { label: 'View your Story', href: routes.stories(uid) };
  return (
    <Box className="pl-2 pr-1">
      <Ring userId={uid} state={empty ? 'none' : 'unseen'} name="Your Story" {...opens} />
      {/* With no Story the ring itself adds one, and keyboards and screen readers need no second stop. */}
      <Tap
        {...ADD}
        aria-hidden={empty}
        tabIndex={empty ? -1 : 0}
        className="absolute right-0 top-10 h-11 w-11 rounded-full pl-2.5 pt-1"
      >
        <Box className="h-6 w-6 items-center justify-center rounded-full border-2 border-page bg-accent">
          <Icon name="plus" size={16} color="page" />
        </Box>
      </Tap>
    </Box>
  );
}

const FollowedRing = memo(function FollowedRing({ authorId }: { authorId: string }): ReactElement {
  const name = useUser(authorId)?.displayName ?? '…';
  const state = useRingState(authorId);
  return (
    <Ring
      userId={authorId}
      state={state}
      name={name}
      label={`${name}’s Story, ${state}`}
      href={routes.stories(authorId)}
    />
  );
});

/** The row at the top of the Feed. Its height is fixed, so nothing moves when the rings arrive after launch. */
export const StoryRings = memo(function StoryRings(): ReactElement {
  const authorIds = useRingOrder();
  const [count, setCount] = useState(RINGS_AT_A_TIME);
  return (
    <Box role="navigation" aria-label="Stories" className="h-[92px]">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          const nearEnd = contentSize.width - contentOffset.x < 2 * layoutMeasurement.width;
          if (nearEnd && count < authorIds.length) setCount(count + RINGS_AT_A_TIME);
        }}
      >
        <OwnRing />
        {authorIds.slice(0, count).map((authorId) => (
          <FollowedRing key={authorId} authorId={authorId} />
        ))}
      </ScrollView>
    </Box>
  );
});
