import { type ReactElement, useMemo } from 'react';

import { PagedList } from '@/components/shell/PagedList';
import { RefreshButton } from '@/components/shell/RefreshButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { loadArticles, selectStory } from '@/lib/news/story';
import { selectLens } from '@/lib/people/lens';
import { useAppSelector } from '@/lib/store/hooks';
import { usePages } from '@/lib/store/usePages';

import { ArticleRow } from './ArticleRow';
import { StoryHeader } from './StoryHeader';

const NO_OTHERS = (
  <Txt variant="row" color="soft" className="px-4 pb-8">
    No other outlet has carried this yet.
  </Txt>
);

const NO_STORY = (
  <EmptyState icon="newspaper-remove" title="Story not found" message="Its link may be wrong or out of date.">
    <Button small look="quiet" title="Go to Feed" href={routes.feed} />
  </EmptyState>
);

export function NewsScreen({ clusterId }: { clusterId: string }): ReactElement {
  const story = useAppSelector((state) => selectStory(state, clusterId));
  const lens = useAppSelector(selectLens);
  const pages = usePages(useMemo(() => loadArticles(clusterId), [clusterId]));
  const lead = pages.items.find(({ id }) => id === story?.leadItemId);
  const others = pages.items.filter((item) => item !== lead && lens({ text: item.title, publishers: [item.domain] }));

  return (
    <Page title={story?.title ?? 'News'}>
      <PageHeader title="News">
        <RefreshButton pages={pages} />
      </PageHeader>
      <PagedList
        pages={pages}
        items={others}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ArticleRow article={item} />}
        skeleton={<RowsSkeleton rows={3} lines={1} />}
        empty={story ? NO_OTHERS : NO_STORY}
        ListHeaderComponent={
          story && (
            <>
              <StoryHeader story={story} publishedAt={lead?.publishedAt ?? story.firstAt} />
              <SectionHeading title="More coverage" className="px-4 pb-3" />
            </>
          )
        }
      />
    </Page>
  );
}
