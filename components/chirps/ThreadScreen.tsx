import { chirpSubject } from '@/domain/chirps/subject';
import { selectBlocksLens } from '@/lib/people/lens';
import { MuteGate } from '@/components/mutes/MuteGate';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { LoadFailure } from '@/components/shell/LoadFailure';
import { PagedList } from '@/components/shell/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ListHandle } from '@/components/ui/list/props';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { Chirp } from '@/domain/chirps/chirp';
import { routes } from '@/domain/routes';
import { loadChirp } from '@/lib/chirps/loading';
import { selectIsListedChirp, selectOriginalChirp } from '@/lib/chirps/selectors';
import { useReplies } from '@/lib/chirps/thread';
import { useAppSelector } from '@/lib/store/hooks';
import { useLoad } from '@/lib/store/usePages';

import { ChirpPlaceholder } from './ChirpPlaceholder';
import { ChirpRow } from './ChirpRow';
import { FocusedChirp } from './FocusedChirp';
import { ThreadAncestors } from './ThreadAncestors';
import { ThreadReplyBox } from './ThreadReplyBox';

const NONE_TO_SHOW = (
  <EmptyState icon="chat-outline" title="No replies to show" message="Blocks and mutes hide replies too." />
);

const renderReply = ({ item }: { item: string }): ReactElement => <ChirpRow chirpId={item} inThread="reply" />;

function Thread({ chirp }: { chirp: Chirp }): ReactElement {
  const { pages, ids } = useReplies(chirp.id);
  const open = useAppSelector((state) => selectIsListedChirp(state, chirp.id, selectBlocksLens(state)));
  const inFront = useIsFocused();

  const list = useRef<ListHandle>(null);
  const [sentId, setSentId] = useState('');
  const reveal = useEffectEvent((id: string) => {
    if (ids.includes(id)) void list.current?.scrollToIndex({ index: ids.indexOf(id), viewPosition: 0.5 });
  });
  useEffect(() => reveal(sentId), [sentId]);

  const header = (
    <>
      {chirp.replyToId ? <ThreadAncestors parentId={chirp.replyToId} /> : null}
      {open ? (
        <FocusedChirp chirp={chirp} />
      ) : (
        <View className="border-b border-line px-4 py-3">
          <ChirpPlaceholder chirp={chirp} />
        </View>
      )}
    </>
  );
  return (
    <>
      <PagedList
        ref={list}
        pages={pages}
        items={ids}
        renderItem={renderReply}
        keyExtractor={(id) => id}
        ListHeaderComponent={header}
        skeleton={<RowsSkeleton rows={Math.min(chirp.replyCount, 4)} />}
        empty={
          pages.items.length > 0 ? (
            NONE_TO_SHOW
          ) : (
            <EmptyState icon="chat-outline" title="No replies yet" message={open ? 'Be the first to reply.' : ''} />
          )
        }
      />
      {/* Compose may have changed the draft while it was in front, so the box then reads it anew. */}
      {open && <ThreadReplyBox key={String(inFront)} parent={chirp} onSent={setSentId} />}
    </>
  );
}

/** A Chirp, with what it answers above it and its replies below. A repost's id opens its original. */
export function ThreadScreen({ chirpId }: { chirpId: string }): ReactElement {
  const { value: exists, error, retry } = useLoad(useMemo(() => loadChirp(chirpId), [chirpId]));
  const chirp = useAppSelector((state) => selectOriginalChirp(state, chirpId));

  function content(): ReactElement {
    if (chirp) {
      return (
        <MuteGate key={chirp.id} subject={chirpSubject(chirp)}>
          <Thread chirp={chirp} />
        </MuteGate>
      );
    }
    if (error) return <LoadFailure message={error} onRetry={retry} />;
    if (exists === undefined) return <RowsSkeleton rows={3} />;
    return (
      <EmptyState icon="feather" title="This Chirp doesn’t exist" message="Check the link, or go back.">
        <Button small look="quiet" title="Go to Feed" href={routes.feed} />
      </EmptyState>
    );
  }

  return (
    <Page title="Chirp">
      <PageHeader title="Chirp" />
      {content()}
    </Page>
  );
}
