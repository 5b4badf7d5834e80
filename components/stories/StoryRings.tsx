import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';

import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { routes } from '@/domain/routes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { useUser } from '@/lib/people/useUser';
import { useAppSelector } from '@/lib/store/hooks';
import { useRingOrder, useRingState } from '@/lib/stories/rings';

import { Ring } from './Ring';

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

function FollowedRing({ authorId }: { authorId: string }): ReactElement {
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
}

/** The row at the top of the Feed. Its height is fixed, so nothing moves when the rings arrive after launch. */
export const StoryRings = memo(function StoryRings(): ReactElement {
  return (
    <Box role="navigation" aria-label="Stories" className="h-[92px]">
      <FlashList
        horizontal
        data={useRingOrder()}
        keyExtractor={(authorId) => authorId}
        renderItem={({ item }) => <FollowedRing authorId={item} />}
        ListHeaderComponent={OwnRing}
        showsHorizontalScrollIndicator={false}
        // Otherwise the row would scroll after a ring that moves to the back once it is seen.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Box>
  );
});
