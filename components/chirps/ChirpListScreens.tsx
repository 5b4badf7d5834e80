import { IconButton } from '@/components/ui/IconButton';
import { openMenu } from '@/components/ui/sheets';
import { useAppDispatch } from '@/lib/store/hooks';
import { muteAction } from '@/components/mutes/muteAction';
import { MuteGate } from '@/components/mutes/MuteGate';
import { type ReactElement, type ReactNode, useMemo } from 'react';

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

interface TitledListProps {
  title: string;
  icon: IconName;
  source: ChirpSource;
  /** Opens a Chirp that would be in this list. */
  composeHref: string;
  menu?: ReactNode;
}

function TitledList({ title, icon, source, composeHref, menu }: TitledListProps): ReactElement {
  const list = useChirpList(source);
  const empty = (
    <EmptyState icon={icon} title="No Chirps yet" message={`Be the first to post about ${title}.`}>
      <Button small title="Write a Chirp" href={composeHref} />
    </EmptyState>
  );
  return (
    <>
      <PageHeader title={title} subtitle="Newest first">
        <RefreshButton pages={list.pages} />
        {menu}
      </PageHeader>
      <ChirpList {...list} empty={empty} />
    </>
  );
}

export function HashtagScreen({ typed }: { typed: string }): ReactElement {
  const [tag = ''] = hashtagsIn(`#${normalizeHashtag(typed)}`);
  const source = useMemo(() => byHashtag(tag), [tag]);
  const dispatch = useAppDispatch();
  if (!tag) return <NotFoundScreen />;

  const title = `#${tag}`;
  const showMenu = (): void => openMenu(title, [dispatch(muteAction({ text: title }))]);
  const menu = <IconButton icon="dots-horizontal" label="More about this hashtag" onPress={showMenu} />;
  return (
    <Page title={title}>
      <MuteGate
        key={tag}
        subject={{ text: title }}
        title="You muted this hashtag"
        header={<PageHeader title={title}>{menu}</PageHeader>}
      >
        <TitledList title={title} icon="pound" source={source} composeHref={routes.compose({ tag })} menu={menu} />
      </MuteGate>
    </Page>
  );
}

export function TopicScreen({ typed }: { typed: string }): ReactElement {
  const topic = TOPICS.find((known) => known === typed.toLowerCase());
  const source = useMemo(() => topic && byTopic(topic), [topic]);
  if (!topic || !source) return <NotFoundScreen />;
  return (
    <Page title={topicLabel(topic)}>
      <TitledList
        title={topicLabel(topic)}
        icon={TOPIC_LOOK[topic].icon}
        source={source}
        composeHref={routes.compose({ topic })}
      />
    </Page>
  );
}
