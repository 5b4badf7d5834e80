import { useRetoldStory } from '@/lib/mutes/useRetoldStory';
import { memo, type ReactElement } from 'react';

import { Age } from '@/components/shell/Age';
import { Box } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { counted } from '@/lib/format/count';
import { useBreakingStory } from '@/lib/news/useBreakingStory';

import { BreakingPill } from './BreakingPill';

export const BreakingBanner = memo(function BreakingBanner(): ReactElement | null {
  const breaking = useBreakingStory();
  const story = useRetoldStory(breaking?.story);
  if (!breaking || !story) return null;
  return (
    <Box
      role="status"
      aria-live="polite"
      testID="breaking-banner"
      className="mx-4 mb-2 flex-row items-center rounded-2xl border border-bad/40 bg-bad/10"
    >
      <Tap href={routes.news(story.id)} className="flex-1 gap-1 rounded-2xl py-2.5 pl-3">
        <Box className="flex-row flex-wrap items-center gap-x-2">
          <BreakingPill cluster={story} />
          <Age
            variant="meta"
            color="soft"
            prefix={`${counted(story.publishers.length, 'source')} · `}
            time={story.latestAt}
          />
        </Box>
        <Txt variant="row" weight="strong" numberOfLines={2} directionOf={story.title}>
          {story.title}
        </Txt>
      </Tap>
      <IconButton icon="close" label="Dismiss breaking news" color="soft" size={20} onPress={breaking.dismiss} />
    </Box>
  );
});
