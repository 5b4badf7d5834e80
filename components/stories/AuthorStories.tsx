import { type ReactElement, useEffect, useEffectEvent, useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { LoadFailure } from '@/components/shell/LoadFailure';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { distinct } from '@/domain/collections';
import type { ServedStory } from '@/domain/stories/story';
import { useKeys } from '@/lib/device/keys';
import { useScreenReader } from '@/lib/device/screenReader';
import { type Loaded, useLoad } from '@/lib/store/usePages';
import { loadStories } from '@/lib/stories/stories';
import { useStorySequence } from '@/lib/stories/useStorySequence';

import { StoryBars } from './StoryBars';
import { StoryFooter } from './StoryFooter';
import { StoryFrame, StoryTop } from './StoryFrame';
import { StoryGestures } from './StoryGestures';
import { StoryHeader } from './StoryHeader';
import { StorySlide } from './StorySlide';
import type { ViewerControls } from './useViewerControls';

interface AuthorStoriesProps {
  authorId: string;
  /** The next author is drawn out of sight, so that their first Story is ready. */
  active: boolean;
  controls: ViewerControls;
  pull: SharedValue<number>;
  /** Missing for the first author, whose first Story starts again instead. */
  onPreviousAuthor?(): void;
  onNextAuthor(): void;
  onClose(): void;
}

function NoStory({ loaded: { value, error, retry } }: { loaded: Loaded<ServedStory[]> }): ReactElement {
  if (error) return <LoadFailure message={error} onRetry={retry} />;
  if (!value) return <Spinner large color="white" label="Loading the Story" />;
  return (
    <EmptyState
      icon="timer-sand-complete"
      title="No Story to show"
      message="It may have ended. Stories last 24 hours, and only followers can see them."
    />
  );
}

export function AuthorStories(props: AuthorStoriesProps): ReactElement {
  const { authorId, active, controls, pull, onPreviousAuthor, onNextAuthor, onClose } = props;
  const loaded = useLoad(useMemo(() => loadStories(authorId), [authorId]));
  const { stories, index, rewinds, moveTo } = useStorySequence(loaded.value);
  const [previous, story, next] = index < 0 ? [] : [stories[index - 1], stories[index], stories[index + 1]];
  const progress = useSharedValue(0);
  const screenReader = useScreenReader();

  function forward(): void {
    if (next) moveTo(next);
    else onNextAuthor();
  }

  function back(): void {
    if (previous) moveTo(previous);
    else if (onPreviousAuthor) onPreviousAuthor();
    else if (story) moveTo(story);
  }

  const inFront = active && !controls.away;
  const ranOut = inFront && !story && Boolean(loaded.value?.length);
  const leave = useEffectEvent(onNextAuthor);
  useEffect(() => {
    if (ranOut) leave();
  }, [ranOut]);

  useKeys(
    {
      ArrowLeft: back,
      ArrowRight: forward,
      Escape: onClose,
      ' ': () => controls.setPaused(!controls.paused),
      m: () => controls.setMuted(!controls.muted),
    },
    inFront,
  );

  return (
    <StoryFrame
      footer={active && story && <StoryFooter story={story} />}
      beside={[
        active && <IconButton icon="chevron-left" label="Back" look="framed" onPress={back} />,
        active && <IconButton icon="chevron-right" label="Forward" look="framed" onPress={forward} />,
      ]}
    >
      {active && (
        <StoryGestures pull={pull} onHold={controls.setHeld} onClose={onClose} onBack={back} onForward={forward} />
      )}
      {distinct([story, active ? next : null]).map((each) => (
        <StorySlide
          key={`${each.url} ${rewinds}`}
          story={each}
          current={active && each === story}
          controls={controls}
          progress={progress}
          // Moving on by itself would cut a screen reader off in mid-sentence.
          onEnd={() => !screenReader && forward()}
          onRetry={loaded.refresh}
        />
      ))}
      {active && !story && !ranOut && <NoStory loaded={loaded} />}
      {active && (
        <StoryTop>
          {story && <StoryBars count={stories.length} index={index} progress={progress} />}
          <StoryHeader authorId={authorId} story={story} controls={controls} onClose={onClose} />
        </StoryTop>
      )}
    </StoryFrame>
  );
}
