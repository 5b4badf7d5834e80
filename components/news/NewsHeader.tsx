import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { TopicLink } from '@/components/chirps/TopicLink';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import type { NewsCluster } from '@/domain/news/news';
import { routes } from '@/domain/routes';
import { fullTime } from '@/lib/format/time';
import { loadArticle } from '@/lib/news/story';
import { useLoad } from '@/lib/store/usePages';

import { NewsFacts } from './NewsFacts';
import { NewsPicture } from './NewsPicture';

/** A story in its lead article's words, and what can be done with it. */
export function NewsHeader({ story }: { story: NewsCluster }): ReactElement {
  const { value: lead } = useLoad(useMemo(() => loadArticle(story.leadItemId), [story.leadItemId]));
  return (
    <View className="gap-3">
      <NewsPicture url={story.imageUrl} className="aspect-[3/1] max-h-48 w-full rounded-2xl" />
      <View className="-my-2.5 flex-row flex-wrap items-center gap-x-3">
        <View className="max-w-full py-3">
          <NewsFacts cluster={story} />
        </View>
        {story.topics.map((topic) => (
          <TopicLink key={topic} topic={topic} />
        ))}
      </View>
      <Txt selectable variant="title" role="heading" aria-level={2} directionOf={story.title}>
        {story.title}
      </Txt>
      <Txt variant="small" color="faint">
        <Txt variant="small" weight="strong">
          {story.domain}
        </Txt>
        {` · ${fullTime(lead?.publishedAt ?? story.firstAt)}`}
      </Txt>
      {story.summary ? (
        <Txt selectable color="soft" directionOf={story.summary}>
          {story.summary}
        </Txt>
      ) : null}
      <View className="flex-row flex-wrap gap-2.5">
        <Button title="Open source" href={story.url} className="grow" />
        <Button
          title="Chirp about this"
          look="quiet"
          href={routes.compose({ news: story.leadItemId })}
          className="grow"
        />
      </View>
    </View>
  );
}
