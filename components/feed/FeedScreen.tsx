import { type ReactElement, useMemo, useState } from 'react';

import { SuggestedPeople } from '@/components/people/SuggestedPeople';
import { StoryRings } from '@/components/stories/StoryRings';
import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { FeedSection } from '@/domain/feed/row';
import { routes } from '@/domain/routes';
import { useFeed } from '@/lib/feed/useFeed';
import { useSuggesting } from '@/lib/feed/useSuggesting';
import { useShellWidth } from '@/lib/theme/useShellWidth';

import { FeedHeader } from './FeedHeader';
import { FeedList } from './FeedList';
import { NewChirpButton } from './NewChirpButton';

const SECTIONS = [
  { value: 'forYou', title: 'For you' },
  { value: 'following', title: 'Following' },
] as const;

const EMPTY: Record<FeedSection, ReactElement> = {
  forYou: (
    <EmptyState icon="bird" title="All quiet on the wire" message="Nothing has been posted in the last two days.">
      <Button small title="Write a Chirp" href={routes.compose()} />
    </EmptyState>
  ),
  following: (
    <EmptyState
      icon="account-multiple-plus-outline"
      title="Nothing here yet"
      message="Chirps and reposts from the people you follow appear here, newest first."
    >
      <Button small look="quiet" title="Find people" href={routes.search()} />
    </EmptyState>
  ),
};

function Sections({ phone }: { phone: boolean }): ReactElement {
  const [section, setSection] = useState<FeedSection>('forYou');
  const feed = useFeed(section);
  const suggesting = useSuggesting(section, feed.pages);

  const top = useMemo(
    () => (
      <Box className="border-b border-line">
        <StoryRings />
        <SegmentedControl<FeedSection>
          label="Feed"
          options={SECTIONS}
          value={section}
          onChange={setSection}
          className="mx-4 mb-2.5 mt-2"
        />
        {suggesting && <SuggestedPeople />}
      </Box>
    ),
    [section, suggesting],
  );

  return (
    <>
      <FeedHeader pages={feed.pages} phone={phone} />
      <FeedList feed={feed} top={top} empty={EMPTY[section]} />
    </>
  );
}

export function FeedScreen(): ReactElement {
  const phone = useShellWidth() === 'phone';
  return (
    <Page tab title="Feed">
      <Sections phone={phone} />
      {phone && <NewChirpButton />}
    </Page>
  );
}
