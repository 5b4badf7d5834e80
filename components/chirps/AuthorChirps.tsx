import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { routes } from '@/domain/routes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { byAuthor, useChirpList } from '@/lib/chirps/lists';
import { useAppSelector } from '@/lib/store/hooks';

import { ChirpList } from './ChirpList';

interface AuthorChirpsProps {
  userId: string;
  /** Their replies, in place of their Chirps and reposts. */
  replies?: boolean;
  header?: ReactElement;
}

function NoChirps({ own, replies }: { own: boolean; replies: boolean }): ReactElement {
  if (replies) {
    const message = own ? 'Open any Chirp to join the conversation.' : 'When they join a conversation, it shows here.';
    return <EmptyState icon="chat-outline" title="No replies yet" message={message} />;
  }
  const message = own ? 'Tell people what’s happening around you.' : 'When they post, it shows here.';
  return (
    <EmptyState icon="feather" title="No Chirps yet" message={message}>
      {own && <Button small title="Write a Chirp" href={routes.compose()} />}
    </EmptyState>
  );
}

/** A profile's Chirps tab or Replies tab. */
export function AuthorChirps({ userId, replies = false, header }: AuthorChirpsProps): ReactElement {
  const own = useAppSelector(selectViewerId) === userId;
  const list = useChirpList(useMemo(() => byAuthor(userId, replies), [replies, userId]));
  return <ChirpList {...list} header={header} empty={<NoChirps own={own} replies={replies} />} />;
}
