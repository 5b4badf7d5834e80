import { type ReactElement, useMemo, useState } from 'react';

import { LoadFailure } from '@/components/shell/LoadFailure';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { routes } from '@/domain/routes';
import { hashtagsIn } from '@/domain/text/spans';
import { TOPICS } from '@/domain/topics';
import { type ChirpDraft, EMPTY_DRAFT } from '@/lib/chirps/draft';
import { loadNewsRef } from '@/lib/chirps/newsRef';
import { postChirp } from '@/lib/chirps/posting';
import { selectQueuedChirp } from '@/lib/chirps/selectors';
import { useDrafts } from '@/lib/chirps/useDrafts';
import { goBack } from '@/lib/device/navigation';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { toast } from '@/lib/store/toastsSlice';
import { useLoad } from '@/lib/store/usePages';

import { ComposeForm, composeTitle } from './ComposeForm';
import { OtherDrafts } from './OtherDrafts';

export type ComposeParams = NonNullable<Parameters<typeof routes.compose>[0]>;

/** A link can hold anything, so only a real hashtag or topic is taken from it. */
function draftFromLink({ replyTo, tag = '', topic }: ComposeParams): ChirpDraft {
  const [hashtag] = hashtagsIn(`#${tag}`);
  return {
    ...EMPTY_DRAFT,
    text: hashtag ? `#${hashtag} ` : '',
    topics: TOPICS.filter((known) => known === topic),
    replyToId: replyTo || null,
  };
}

/** Gathers what the form starts from: a saved draft, a refused Chirp, or what the link names. */
export function ComposeScreen({ replyTo, news, report, unsent, tag, topic }: ComposeParams): ReactElement {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectIsOnline);
  const [drafts, saveDraft] = useDrafts();
  const article = useLoad(useMemo(() => loadNewsRef(news), [news]));
  const queued = useAppSelector((state) => (unsent ? selectQueuedChirp(state, unsent) : undefined));
  const refused = queued?.state === 'refused' ? queued : undefined;

  const path = routes.compose({ replyTo, news, unsent, tag, topic });
  const fresh = article.value !== undefined && { ...draftFromLink({ replyTo, tag, topic }), newsRef: article.value };
  const found = drafts && (drafts[path] ?? refused?.payload ?? fresh);
  // Held from the first time, since emptying the text removes the draft that it may have come from.
  const [start, setStart] = useState<ChirpDraft>();
  if (found && !start) setStart(found);
  const title = composeTitle(start ? start.replyToId : replyTo);

  function post(draft: ChirpDraft): void {
    dispatch(postChirp(draft, refused?.id));
    saveDraft(path, null);
    if (!online) dispatch(toast('Saved to post when you reconnect'));
    goBack(draft.replyToId ? routes.chirp(draft.replyToId) : routes.feed);
  }

  return (
    <Page title={title}>
      {start && drafts ? (
        <ComposeForm
          start={report ? { ...start, isReport: true } : start}
          onChange={(draft) => saveDraft(path, draft)}
          onPost={post}
        >
          {news && article.value === null ? (
            <Notice tone="warning" message="That article is no longer available." />
          ) : null}
          {path === routes.compose() && <OtherDrafts drafts={drafts} except={path} />}
        </ComposeForm>
      ) : (
        <>
          <PageHeader title={title} />
          {article.error ? <LoadFailure message={article.error} onRetry={article.retry} /> : <RowsSkeleton rows={1} />}
        </>
      )}
    </Page>
  );
}
