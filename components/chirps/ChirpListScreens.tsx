import { type ReactElement, useMemo } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { RefreshButton } from '@/components/shell/RefreshButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { routes } from '@/domain/routes';
import { hashtagsIn, normalizeHashtag } from '@/domain/text/spans';
import { topicLabel, TOPICS } from '@/domain/topics';
import { byHashtag, byTopic, type ChirpSource, useChirpList } from '@/lib/chirps/lists';
import { TOPIC_LOOK } from '@/lib/theme/topicLook';

import { ChirpList } from './ChirpList';

function ChirpListPage({ title, icon, source }: { title: string; icon: IconName; source: ChirpSource }): ReactElement {
  const list = useChirpList(source);
  const empty = (
    <EmptyState icon={icon} title="No Chirps yet" message={`Be the first to post about ${title}.`}>
      <Button small title="Write a Chirp" href={routes.compose()} />
    </EmptyState>
  );
  return (
    <Page title={title}>
      <PageHeader title={title} subtitle="Newest first">
        <RefreshButton pages={list.pages} />
      </PageHeader>
      <ChirpList {...list} empty={empty} />
    </Page>
  );
}

export function HashtagScreen({ typed }: { typed: string }): ReactElement {
  const [tag = ''] = hashtagsIn(`#${normalizeHashtag(typed)}`);
  const source = useMemo(() => byHashtag(tag), [tag]);
  return tag ? <ChirpListPage title={`#${tag}`} icon="pound" source={source} /> : <NotFoundScreen />;
}

export function TopicScreen({ typed }: { typed: string }): ReactElement {
  const topic = TOPICS.find((known) => known === typed.toLowerCase());
  const source = useMemo(() => topic && byTopic(topic), [topic]);
  if (!topic || !source) return <NotFoundScreen />;
  return <ChirpListPage title={topicLabel(topic)} icon={TOPIC_LOOK[topic].icon} source={source} />;
}
