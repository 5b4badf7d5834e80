import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Txt } from '@/components/ui/Txt';
import type { NewsCluster } from '@/domain/news/news';
import { routes } from '@/domain/routes';
import { topicLabel } from '@/domain/topics';
import { fullTime } from '@/lib/format/time';
import { TOPIC_LOOK } from '@/lib/theme/topicLook';

import { NewsFacts } from './NewsFacts';
import { NewsPicture } from './NewsPicture';

/** A story in its lead article's words, and what can be done with it. */
export function StoryHeader({ story }: { story: NewsCluster }): ReactElement {
  return (
    <View className="gap-3">
      <NewsPicture url={story.imageUrl} className="aspect-[5/2] max-h-56 w-full rounded-2xl" />
      <NewsFacts cluster={story} />
      <Txt selectable variant="title" role="heading" aria-level={2} directionOf={story.title}>
        {story.title}
      </Txt>
      <Txt variant="small" color="faint">
        <Txt variant="small" weight="strong">
          {story.domain}
        </Txt>
        {` · ${story.itemCount > 1 ? 'updated ' : ''}${fullTime(story.latestAt)}`}
      </Txt>
      {story.summary ? (
        <Txt selectable variant="control" weight="plain" color="soft" directionOf={story.summary}>
          {story.summary}
        </Txt>
      ) : null}
      {story.topics.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {story.topics.map((topic) => (
            <Chip key={topic} title={topicLabel(topic)} icon={TOPIC_LOOK[topic].icon} href={routes.topic(topic)} />
          ))}
        </View>
      )}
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
