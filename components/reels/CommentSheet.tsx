import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { PagedList } from '@/components/shell/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ReplyBox } from '@/components/ui/ReplyBox';
import { MAX_CHARS } from '@/domain/limits';
import { type Reel, reelSubject } from '@/domain/reels/reel';
import { countGraphemes } from '@/domain/text/graphemes';
import { selectLens } from '@/lib/people/lens';
import { commentsOn, postComment, selectComments } from '@/lib/reels/comments';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { usePages } from '@/lib/store/usePages';
import { useSavedValue } from '@/lib/store/useSavedValue';

import { CommentRow } from './CommentRow';

/** A new comment goes on top, where it should come into view rather than hide above the first row. */
const SHOW_NEW_ROWS = { disabled: true };

export function CommentSheet({ reel, onReelGone }: { reel: Reel; onReelGone(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const pages = usePages(useMemo(() => commentsOn(reel.id), [reel.id]));
  const comments = useAppSelector((state) => selectComments(state, reel.id, pages.items));
  const [draft, saveDraft] = useSavedValue<string>(`commentDraft:${reel.id}`);
  const text = draft ?? '';

  // A block or mute made from a comment's menu can take away the Reel itself.
  const passesLens = useAppSelector((state) => selectLens(state)(reelSubject(reel)));
  const [passedAtFirst] = useState(passesLens);
  useEffect(() => {
    if (passedAtFirst && !passesLens) onReelGone();
  }, [onReelGone, passedAtFirst, passesLens]);

  return (
    <>
      <PagedList
        pages={pages}
        items={comments}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        renderItem={({ item }) => <CommentRow comment={item} reelAuthorId={reel.authorId} />}
        empty={<EmptyState icon="comment-outline" title="No comments yet" message="Be the first to say something." />}
      />
      <ReplyBox
        label="Add a comment"
        placeholder="Add a comment…"
        value={text}
        count={countGraphemes(text)}
        max={MAX_CHARS.comment}
        onChangeText={(typed) => saveDraft(typed || null)}
        onSend={() => {
          dispatch(postComment(reel.id, text));
          saveDraft(null);
        }}
      />
    </>
  );
}
