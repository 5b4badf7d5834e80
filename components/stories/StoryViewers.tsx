import { type ReactElement, useMemo } from 'react';

import { PersonRow } from '@/components/people/PersonRow';
import { Age } from '@/components/shell/Age';
import { PagedList } from '@/components/shell/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { closeSheet } from '@/components/ui/sheets';
import { routes } from '@/domain/routes';
import type { StoryView } from '@/domain/stories/story';
import { goTo } from '@/lib/device/navigation';
import { selectBlocksLens } from '@/lib/people/lens';
import { useUser } from '@/lib/people/useUser';
import { useAppSelector } from '@/lib/store/hooks';
import { usePages } from '@/lib/store/usePages';
import { viewsLoader } from '@/lib/stories/stories';

function ViewerRow({ view: { viewerId, viewedAt } }: { view: StoryView }): ReactElement {
  const viewer = useUser(viewerId);
  function openProfile(): void {
    if (!viewer || viewer.deleted) return;
    closeSheet();
    goTo(routes.profile(viewer.handle));
  }
  return <PersonRow userId={viewerId} end={<Age time={viewedAt} />} onPress={openProfile} />;
}

export function StoryViewers({ storyId }: { storyId: string }): ReactElement {
  const pages = usePages(useMemo(() => viewsLoader(storyId), [storyId]));
  const lens = useAppSelector(selectBlocksLens);
  return (
    <PagedList
      pages={pages}
      items={pages.items.filter(({ viewerId }) => lens({ authorId: viewerId }))}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ViewerRow view={item} />}
      empty={
        <EmptyState
          icon="eye-outline"
          title="No views yet"
          message="Followers who watch this Story are listed here. Only you can see the list."
        />
      }
    />
  );
}
