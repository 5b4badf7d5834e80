import { type ReactElement, useState } from 'react';

import { ReplyBox } from '@/components/ui/ReplyBox';
import type { Chirp } from '@/domain/chirps/chirp';
import { chirpTextProblem } from '@/domain/chirps/text';
import { MAX_CHARS } from '@/domain/limits';
import { routes } from '@/domain/routes';
import { countGraphemes } from '@/domain/text/graphemes';
import { EMPTY_DRAFT } from '@/lib/chirps/draft';
import { postChirp } from '@/lib/chirps/posting';
import { useDrafts } from '@/lib/chirps/useDrafts';
import { useUser } from '@/lib/people/useUser';
import { useAppDispatch } from '@/lib/store/hooks';
import { toastError } from '@/lib/store/toastsSlice';

/** It holds the same draft as Compose does for this parent. */
export function ThreadReplyBox({ parent, onSent }: { parent: Chirp; onSent(id: string): void }): ReactElement {
  const dispatch = useAppDispatch();
  const author = useUser(parent.authorId);
  const [drafts, saveDraft] = useDrafts();
  const [typed, setTyped] = useState<string>();
  const path = routes.compose({ replyTo: parent.id });
  const draft = drafts?.[path] ?? { ...EMPTY_DRAFT, replyToId: parent.id };
  const text = typed ?? draft.text;

  function change(newText: string): void {
    setTyped(newText);
    // Saving before the device has answered would write over the other drafts.
    if (drafts) saveDraft(path, { ...draft, text: newText });
  }

  function send(): void {
    const problem = chirpTextProblem(text);
    if (problem) return void dispatch(toastError(problem));
    onSent(dispatch(postChirp({ ...draft, text, isReport: draft.isReport && draft.town !== null })));
    change('');
  }

  return (
    <ReplyBox
      label="Your reply"
      placeholder={author ? `Reply to @${author.handle}` : 'Reply'}
      sendLabel="Send reply"
      value={text}
      count={countGraphemes(text)}
      max={MAX_CHARS.chirp}
      onChangeText={change}
      onSend={send}
    />
  );
}
